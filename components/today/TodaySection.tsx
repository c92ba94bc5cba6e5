import { TodayCard } from '@/components/checker/lazyScreens';
import { TripPricingBoundary } from '@/components/trips/TripPricingBoundary';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';

/** The card above the Trips list. Its code and the rail content load only when a trip is under way or still to come. */
export function TodaySection() {
  const trip = useCurrentTrip();
  if (!trip) return null;
  return (
    <TripPricingBoundary trip={trip} fallback={null}>
      <TodayCard key={trip.id} trip={trip} />
    </TripPricingBoundary>
  );
}
