import { StyleSheet } from 'react-native';

import { RouteFilter } from '@/components/segments/RouteFilter';
import { SeatField } from '@/components/segments/SeatField';
import { SegmentCard } from '@/components/segments/SegmentCard';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { Column, Row } from '@/components/ui/Layout';
import { IC_CARD_EXPLANATION } from '@/constants/terms';
import { space } from '@/constants/theme';
import type { Seat } from '@/constants/tripOptions';
import type { LegRoutes } from '@/hooks/useLegRoutes';
import type { RouteFilterOption } from '@/hooks/useSegmentSearch';

interface RouteFieldsProps {
  routes: LegRoutes;
  /** Null selects the first route. */
  onSegmentChange: (segmentId: string | null) => void;
  onSeatChange: (seat: Seat) => void;
}

const ALL_RESERVED_NOTE = 'There are no unreserved seats on this day’s train.';

/** The ways to go, with the seat choice inside the selected one. */
export function RouteFields({ routes, onSegmentChange, onSeatChange }: RouteFieldsProps) {
  function changeFilter(option: RouteFilterOption) {
    routes.filter.onChange(option);
    onSegmentChange(null);
  }

  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping style={styles.header}>
        <Heading>Ways to go</Heading>
        <RouteFilter {...routes.filter} onChange={changeFilter} />
      </Row>
      <Column role="radiogroup" aria-label="Ways to go" gap="sm">
        {routes.choices.map(({ segment, tags }) => {
          const isSelected = segment === routes.segment;
          return (
            <SegmentCard
              key={segment.id}
              segment={segment}
              tags={tags}
              isSelected={isSelected}
              onPress={() => onSegmentChange(segment.id)}
              footer={
                isSelected &&
                segment.seat && (
                  <Column isFlexible style={styles.seatField}>
                    <SeatField
                      label="Seat"
                      seats={segment.seats}
                      note={segment.seats.includes('unreserved') ? undefined : ALL_RESERVED_NOTE}
                      value={segment.seat}
                      onChange={onSeatChange}
                    />
                  </Column>
                )
              }
            />
          );
        })}
      </Column>
      <AppText variant="caption" isMuted>{`Fares are for one adult. ${IC_CARD_EXPLANATION}`}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  seatField: { paddingVertical: space.md },
});
