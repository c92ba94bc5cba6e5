import { plural, t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';

import { createLazyScreen } from '@/components/navigation/createLazyScreen';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, space } from '@/constants/theme';
import { type ParagraphSize, useCardTextHeight } from '@/hooks/useCardTextHeight';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLocale } from '@/hooks/useLocale';
import type { TripWithLegs } from '@/models/store/types';
import type { Trip } from '@/models/trips/records';
import { addIsoDays, formatDate, type IsoDate } from '@/utils/dates';
import { countTripDays } from '@/utils/tripDates';

import { TripPricingBoundary } from './TripPricingBoundary';

interface TripCardProps extends TripWithLegs {
  onOpenMenu: (trip: Trip) => void;
}

/** A long answer's route, plan name, total, verdict and note. */
const ANSWER_PARAGRAPHS: readonly ParagraphSize[] = [
  { variant: 'caption', widthEm: 36 },
  { variant: 'bodyStrong', widthEm: 36 },
  { variant: 'heading', widthEm: 11 },
  { variant: 'label', widthEm: 21 },
  { variant: 'caption', widthEm: 17 },
];

/** The route's bars, the verdict badge's padding, and the gaps. */
const ANSWER_SPACING_HEIGHT = 36;

function PendingAnswer() {
  return <Badge label={t`Adding up fares…`} />;
}

const TripAnswer = createLazyScreen('TripAnswer', <PendingAnswer />);

/** Has its height from the first frame, so that the cards below do not move as the answer arrives. */
function AnswerArea({ trip, legs }: TripWithLegs) {
  const minHeight = useCardTextHeight(ANSWER_PARAGRAPHS) + ANSWER_SPACING_HEIGHT;
  return (
    <Column gap="sm" style={[styles.answer, { minHeight }]}>
      <TripPricingBoundary trip={trip}>
        <TripAnswer trip={trip} legs={legs} />
      </TripPricingBoundary>
    </Column>
  );
}

/** Formats `dayCount` days from `startDate`: "5 Mar to 11 Mar 2027". */
function formatTripDates(startDate: IsoDate, dayCount: number): string {
  if (dayCount === 1) return formatDate(startDate, 'dayMonthYear');
  const firstDay = formatDate(startDate, 'rangeStart');
  const lastDay = formatDate(addIsoDays(startDate, dayCount - 1), 'rangeEnd');
  return t`${firstDay} to ${lastDay}`;
}

export const TripCard = memo(function TripCard({ trip, legs, onOpenMenu }: TripCardProps) {
  useLocale();
  const router = useRouter();
  const dayCount = countTripDays(trip, legs);
  const legCount = legs.length;
  const { name } = trip;
  const nameVariant = useIsLargeText() ? 'bodyStrong' : 'title';
  const isLongPressRef = useRef(false);

  function openMenuByLongPress() {
    isLongPressRef.current = true;
    onOpenMenu(trip);
  }

  /** A browser turns the end of a long press into a click, which would land on the menu that has just opened. */
  function endTouch(event: GestureResponderEvent) {
    if (isLongPressRef.current && event.cancelable) event.preventDefault();
    isLongPressRef.current = false;
  }

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => router.navigate({ pathname: '/trips/[tripId]', params: { tripId: trip.id } })}
        onLongPress={openMenuByLongPress}
        onTouchEnd={endTouch}
        style={styles.summary}
      >
        <Column gap="xxs">
          <AppText variant={nameVariant} style={styles.name}>
            {name}
          </AppText>
          <Row justify="space-between" isWrapping style={styles.details}>
            <AppText variant="caption" isMuted>
              {formatTripDates(trip.startDate, dayCount)}
            </AppText>
            <AppText
              variant="caption"
              isMuted
            >{`${plural(dayCount, { one: '# day', other: '# days' })} · ${plural(legCount, { one: '# leg', other: '# legs' })}`}</AppText>
          </Row>
        </Column>
        {legCount > 0 ? <AnswerArea trip={trip} legs={legs} /> : <Badge label={t`No verdict yet`} />}
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={t`Options for ${name}`}
        onPress={() => onOpenMenu(trip)}
        style={styles.menuButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: space.md },
  // The loading placeholders inside can unmount during a press, and a touch that began on one would never end.
  summary: { gap: space.md, padding: space.lg, pointerEvents: 'box-only' },
  name: { paddingRight: MIN_TOUCH_SIZE - space.lg },
  details: { rowGap: 0 },
  answer: { justifyContent: 'space-between' },
  menuButton: { position: 'absolute', top: space.xs, right: 0 },
});
