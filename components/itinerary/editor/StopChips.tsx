import { t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { formatStopName } from '@/components/itinerary/stopText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { COMMON_PLACE_IDS } from '@/constants/commonStops';
import { useEngine } from '@/hooks/useEngine';
import type { Itinerary, Stop } from '@/models/itinerary/types';
import { getLocalName } from '@/utils/i18n';

interface StopChipsProps {
  itinerary: Itinerary;
  /** Says what the last tap did. */
  status: ReactNode;
  onAdd: (newStop: Stop) => void;
  onSearch: () => void;
}

export function StopChips({ itinerary, status, onAdd, onSearch }: StopChipsProps) {
  const engine = useEngine();
  const lastStay = itinerary.stays.at(-1);
  const base = lastStay && formatStopName(engine, lastStay.base);
  return (
    <Section title={t`Tap your stops in order`} hint={base ? t`Where next from ${base}?` : t`Start where you land.`}>
      <Row gap="xs" isWrapping>
        {COMMON_PLACE_IDS.map((placeId) => {
          const place = engine.findPlace(placeId)!;
          const name = getLocalName(place);
          return (
            <ChoiceChip
              key={placeId}
              label={name}
              aria-label={t`Add ${name}`}
              onPress={() => onAdd(engine.createPlaceStop(place))}
              isGrowing
            />
          );
        })}
        <ChoiceChip
          icon={Search}
          label={t`Search`}
          aria-label={t`Search for another stop`}
          onPress={onSearch}
          isGrowing
        />
      </Row>
      {status}
    </Section>
  );
}
