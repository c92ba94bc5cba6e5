import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useDeferredChecklist } from '@/hooks/useChecklist';
import { useEngine } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { useTrip } from '@/hooks/useTrip';
import type { Leg, Trip } from '@/models/trips/records';

import { formatAdvanceFare, listBookingFlags } from './bookingText';

function TripBookingNotes({ trip, legId }: { trip: Trip; legId: string }) {
  const { listBookingItems, listFaresOnSale } = useEngine();
  const today = useToday();
  const { ink } = useTheme().tones.positive;
  const items = listBookingItems(useDeferredChecklist(trip)?.items ?? [], legId).filter(({ isPast }) => !isPast);
  if (items.length === 0) return null;
  const bookings = items.filter(({ isDone }) => !isDone).map(({ booking }) => booking);
  if (bookings.length === 0) return <Badge tone="positive" icon={Check} label={t`Booked`} />;

  const flags = [...new Set(bookings.flatMap(listBookingFlags))];
  if (items.some(({ hasChanged }) => hasChanged)) flags.unshift(t`Changed since you booked`);
  const [fare] = bookings.flatMap((booking) => listFaresOnSale(booking, today));
  return (
    <>
      {flags.length > 0 && (
        <Row isWrapping>
          {flags.map((flag) => (
            <Badge key={flag} tone="caution" icon={TriangleAlert} label={flag} />
          ))}
        </Row>
      )}
      {fare && (
        <AppText variant="caption" color={ink}>
          {formatAdvanceFare(fare)}
        </AppText>
      )}
    </>
  );
}

/** Says whether a leg is booked and, until it is, why to book early. */
export function BookingNotes({ leg }: { leg: Leg }) {
  const trip = useTrip(leg.tripId);
  return trip ? <TripBookingNotes trip={trip} legId={leg.id} /> : null;
}
