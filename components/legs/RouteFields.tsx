import { StyleSheet } from 'react-native';

import { RouteFilter } from '@/components/segments/RouteFilter';
import { SegmentCard } from '@/components/segments/SegmentCard';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { Column, Row } from '@/components/ui/Layout';
import { IC_CARD_EXPLANATION } from '@/constants/terms';
import type { Seat } from '@/constants/tripOptions';
import type { RouteFilterOption } from '@/hooks/useSegmentSearch';

import { SeatField } from './SeatField';
import type { LegRoutes } from './useLegRoutes';

interface RouteFieldsProps {
  routes: LegRoutes;
  /** Null selects the first route. */
  onSegmentChange: (segmentId: string | null) => void;
  onSeatChange: (seat: Seat) => void;
}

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
                segment.seat && <SeatField seats={segment.seats} value={segment.seat} onChange={onSeatChange} />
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
});
