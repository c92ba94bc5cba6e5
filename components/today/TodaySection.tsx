import { plural, t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { formatTripDay } from '@/components/legs/legText';
import { createLazyScreen } from '@/components/navigation/createLazyScreen';
import { TripPricingBoundary } from '@/components/trips/TripPricingBoundary';
import { type ParagraphSize, useCardTextHeight } from '@/hooks/useCardTextHeight';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useLegs } from '@/hooks/useLegs';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import type { Trip } from '@/models/trips/records';
import { countDaysBetween } from '@/utils/dates';
import { getTravelDates } from '@/utils/tripDates';

import { CardFrame } from './CardFrame';
import { PendingDayRow, PendingItemRow } from './PendingRows';

const TodayRows = createLazyScreen('TodayRows', <PendingDayRow />);
const NextItemRows = createLazyScreen('NextItemRows', <PendingItemRow />);

/** A long item's title and facts, and the two lines of the checklist's link. */
const NEXT_ITEM_PARAGRAPHS: readonly ParagraphSize[] = [
  { variant: 'label', widthEm: 21 },
  { variant: 'caption', widthEm: 42 },
  { variant: 'bodyStrong', widthEm: 6 },
  { variant: 'caption', widthEm: 14 },
];

/** The padding of the two rows, and the divider between them. */
const NEXT_ITEM_SPACING_HEIGHT = 41;

function TodayCard({ trip }: { trip: Trip }) {
  const legs = useLegs(trip.id);
  const today = useToday();
  // Reserved from the first frame, so that the trip cards do not move when the item arrives.
  const minHeight = useCardTextHeight(NEXT_ITEM_PARAGRAPHS) + NEXT_ITEM_SPACING_HEIGHT;
  const dayCount = countDaysBetween(today, getTravelDates(trip, legs).firstDate);
  const { name } = trip;
  if (dayCount <= 0) {
    return (
      <CardFrame title={t`Today`} caption={`${formatTripDay(trip, today)} · ${name}`}>
        <TodayRows trip={trip} legs={legs} />
      </CardFrame>
    );
  }
  return (
    <CardFrame
      title={t`Next to do`}
      caption={plural(dayCount, { 1: `${name} starts tomorrow`, other: `${name} starts in # days` })}
    >
      <View style={{ minHeight }}>
        <NextItemRows trip={trip} legs={legs} />
      </View>
    </CardFrame>
  );
}

/** The card above the Trips list, for the trip that is under way or next to come. */
export const TodaySection = memo(function TodaySection() {
  useLocale();
  const trip = useCurrentTrip();
  if (!trip) return null;
  return (
    <TripPricingBoundary trip={trip} fallback={null}>
      <TodayCard key={trip.id} trip={trip} />
    </TripPricingBoundary>
  );
});
