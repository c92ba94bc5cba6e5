import { SavedDataGuard } from '@/components/storage/SavedDataGuard';
import { TripListScreen } from '@/components/trips/TripListScreen';
import { useLocale } from '@/hooks/useLocale';

export default function TripsRoute() {
  useLocale();
  return (
    <SavedDataGuard isRoot>
      <TripListScreen />
    </SavedDataGuard>
  );
}
