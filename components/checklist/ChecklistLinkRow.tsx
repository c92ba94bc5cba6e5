import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { ListRow } from '@/components/ui/ListRow';
import { useDeferredChecklist } from '@/hooks/useChecklist';
import { useEngine } from '@/hooks/useEngine';
import type { Trip } from '@/models/trips/records';

import { formatOpenCount } from './bookingText';

/** A row for a ListCard that opens the trip's checklist. Its height does not change when the count arrives. */
export function ChecklistLinkRow({ trip }: { trip: Trip }) {
  const router = useRouter();
  const { listOpenItems } = useEngine();
  const checklist = useDeferredChecklist(trip);
  return (
    <ListRow
      icon={ListChecks}
      title={t`Checklist`}
      subtitle={checklist ? formatOpenCount(listOpenItems(checklist.items).length) : t`Buy, collect and reserve`}
      onPress={() => router.navigate({ pathname: '/trips/[tripId]/checklist', params: { tripId: trip.id } })}
    />
  );
}
