import { t } from '@lingui/core/macro';
import { Suspense } from 'react';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/Layout';
import { useEngine } from '@/hooks/useEngine';
import { useOwnStationIds } from '@/hooks/useOwnStationIds';
import { getLocalName } from '@/utils/i18n';
import type { SlotValue } from '@/utils/phraseSlots';

interface OwnStationChipsProps {
  value?: SlotValue;
  onChange: (value: SlotValue) => void;
}

function StationChips({ stationIds, value, onChange }: OwnStationChipsProps & { stationIds: string[] }) {
  const { findStation } = useEngine();
  return (
    <Row role="radiogroup" aria-label={t`Your stations`} isWrapping>
      {stationIds
        .flatMap((stationId) => findStation(stationId) ?? [])
        .map((station) => (
          <ChoiceChip
            key={station.id}
            label={getLocalName(station)}
            isSelected={typeof value === 'object' && value.nameJa === station.nameJa}
            onPress={() => onChange(station)}
          />
        ))}
    </Row>
  );
}

/** Offers the stations of the traveller's own journeys. The rest of the screen does not wait for them to load. */
export function OwnStationChips(props: OwnStationChipsProps) {
  const stationIds = useOwnStationIds();
  return <Suspense>{stationIds.length > 0 && <StationChips stationIds={stationIds} {...props} />}</Suspense>;
}
