import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { RouteFilter } from '@/components/segments/RouteFilter';
import { SeatField } from '@/components/segments/SeatField';
import { SegmentCard } from '@/components/segments/SegmentCard';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { formatClosure } from '@/components/wording/closureText';
import { explainIcCard } from '@/components/wording/termText';
import { space } from '@/constants/theme';
import type { Seat } from '@/constants/tripOptions';
import { useDeferredMount } from '@/hooks/useDeferredMount';
import type { LegRoutes } from '@/hooks/useLegRoutes';
import type { RouteFilterOption } from '@/hooks/useSegmentSearch';
import type { Segment } from '@/models/segments/types';
import { getLocalName } from '@/utils/i18n';
import { formatFare } from '@/utils/money';
import { joinSentences } from '@/utils/sentences';

import { formatMainRideName } from './legSummaryText';

interface RouteFieldsProps {
  routes: LegRoutes;
  passIds: readonly string[];
  /** Null selects the first route. */
  onSegmentChange: (segmentId: string | null) => void;
  onSeatChange: (seat: Seat) => void;
}

/** Says what became of a chosen way that does not fit the form's stations or date. */
export function RouteChangeNotice({ routes }: { routes: LegRoutes }) {
  if (routes.segment?.closure) return <Notice tone="caution" message={formatClosure(routes.segment.closure)} />;
  if (routes.isChosenRouteGone) {
    return <Notice tone="caution" message={t`The way you chose is no longer offered. Check the one selected below.`} />;
  }
  if (!routes.earlierTrain) return null;
  const train = getLocalName(routes.earlierTrain);
  return routes.isEarlierTrainKept ? (
    <Notice message={t`You still take the ${train}.`} />
  ) : (
    <Notice tone="caution" message={t`The ${train} does not fit this journey. Check the way selected below.`} />
  );
}

/** Names the selected way above the Save button, where it is in view however small the screen. */
export function SelectedSegment({ segment }: { segment: Segment }) {
  const fare = formatFare(segment.totalYen, segment.estimateReasons.length > 0);
  return (
    <AppText variant="label" isCentered>
      {`${fare} · ${formatMainRideName(segment.steps)}`}
    </AppText>
  );
}

/** The ways to go, with the seat choice inside the selected one. */
export function RouteFields({ routes, passIds, onSegmentChange, onSeatChange }: RouteFieldsProps) {
  // The form's other fields leave room for one card, so the rest are mounted after the first frame.
  const choices = useDeferredMount() ? routes.choices : routes.choices.slice(0, 1);

  function changeFilter(option: RouteFilterOption) {
    routes.filter.onChange(option);
    onSegmentChange(null);
  }

  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping style={styles.header}>
        <Heading>{t`Ways to go`}</Heading>
        <RouteFilter {...routes.filter} onChange={changeFilter} />
      </Row>
      <Column role="radiogroup" aria-label={t`Ways to go`} gap="sm">
        {choices.map(({ segment, tags }) => {
          const isSelected = segment.id === routes.segment?.id;
          return (
            <SegmentCard
              key={segment.id}
              segment={segment}
              chosenEnds={routes.query ?? segment}
              passIds={passIds}
              tags={tags}
              isSelected={isSelected}
              onPress={() => onSegmentChange(segment.id)}
              footer={
                isSelected &&
                segment.seat && (
                  <Column isFlexible style={styles.seatField}>
                    <SeatField
                      label={t`Seat`}
                      seats={segment.seats}
                      note={
                        segment.seats.includes('unreserved')
                          ? undefined
                          : t`There are no unreserved seats on this day’s train.`
                      }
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
      <AppText variant="caption" isMuted>
        {joinSentences(t`Fares are for one adult.`, explainIcCard())}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  seatField: { paddingVertical: space.md },
});
