import { SavedDataGuard } from '@/components/storage/SavedDataGuard';
import { TripListScreen } from '@/components/trips/TripListScreen';

export default function TripsRoute() {
  return (
    <SavedDataGuard isRoot>
      <TripListScreen />
    </SavedDataGuard>
  );
}
