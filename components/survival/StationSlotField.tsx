import Search from 'lucide-react-native/icons/search';
import { Suspense } from 'react';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { useEngine } from '@/hooks/useEngine';
import { useOwnStationIds } from '@/hooks/useOwnStationIds';
import type { BilingualName } from '@/models/content/survival/types';

export type SlotStation = BilingualName & { id: string };

interface StationChoiceProps {
  station: SlotStation | undefined;
  onChange: (station: SlotStation) => void;
}

function OwnStationChips({ stationIds, station, onChange }: StationChoiceProps & { stationIds: string[] }) {
  const { findStation } = useEngine();
  return (
    <Row role="radiogroup" aria-label="Your stations" isWrapping>
      {stationIds
        .flatMap((stationId) => findStation(stationId) ?? [])
        .map((ownStation) => (
          <ChoiceChip
            key={ownStation.id}
            label={ownStation.nameEn}
            isSelected={ownStation.id === station?.id}
            onPress={() => onChange(ownStation)}
          />
        ))}
    </Row>
  );
}

/** Offers the stations of the traveller's own journeys, and a search for any other. */
export function StationSlotField({ onSearch, ...choiceProps }: StationChoiceProps & { onSearch: () => void }) {
  const stationIds = useOwnStationIds();
  return (
    <Field label="Which station?">
      <Column gap="sm" align="flex-start">
        <Suspense>{stationIds.length > 0 && <OwnStationChips stationIds={stationIds} {...choiceProps} />}</Suspense>
        <ChoiceChip icon={Search} label="Search stations" onPress={onSearch} />
      </Column>
    </Field>
  );
}
