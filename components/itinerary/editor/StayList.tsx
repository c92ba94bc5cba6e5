import { type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { SCROLL_PROPS } from '@/components/ui/scrollProps';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import type { ItineraryRow } from '@/models/itinerary/itineraryRows';
import type { Connection } from '@/models/itinerary/types';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import { getRequired } from '@/utils/collections';

import { ArrivalItem } from './ArrivalItem';
import { BaseItem } from './BaseItem';
import { DayItem } from './DayItem';
import type { Annotations, EditorControls } from './editorTypes';

interface StayListProps {
  controls: EditorControls;
  /** The evaluation of the itinerary's legs. */
  singleFares: EvaluatedPlan;
  annotations: Annotations | undefined;
  header: ReactNode;
  /** Shown below the stays. */
  children: ReactNode;
}

/** Each stay as a card of its days, with the travel between the cards. */
export function StayList({ controls, singleFares, annotations, header, children }: StayListProps) {
  const engine = useEngine();
  const { itinerary } = controls;
  const rows = useMemo(() => engine.listItineraryRows(itinerary), [engine, itinerary]);
  const evaluationsByLeg = new Map(singleFares.legs.map((evaluatedLeg) => [evaluatedLeg.leg, evaluatedLeg]));
  const listEvaluatedLegs = ({ legs }: Connection) => legs.map((leg) => getRequired(evaluationsByLeg, leg));

  function renderRow(row: ItineraryRow) {
    switch (row.kind) {
      case 'arrival':
        return <ArrivalItem row={row} legs={listEvaluatedLegs(row.connection)} controls={controls} />;
      case 'base':
        return <BaseItem row={row} controls={controls} annotations={annotations} />;
      case 'day':
        return (
          <DayItem
            row={row}
            legs={row.connections.flatMap(listEvaluatedLegs)}
            controls={controls}
            annotations={annotations}
          />
        );
    }
  }

  const nightCount = engine.countNights(itinerary.stays);
  return (
    <FlatList
      {...SCROLL_PROPS}
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {header}
        </Column>
      }
      ListFooterComponent={
        <Column gap="lg" style={styles.footer}>
          {annotations?.renderQuestions(controls, [], (dayIndex) => dayIndex >= nightCount)}
          {children}
        </Column>
      }
      initialNumToRender={12}
      windowSize={11}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  header: { paddingBottom: space.sm },
  footer: { paddingTop: space.lg },
});
