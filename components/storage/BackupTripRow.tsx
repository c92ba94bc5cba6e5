import { plural } from '@lingui/core/macro';
import Route from 'lucide-react-native/icons/route';

import { ListRow } from '@/components/ui/ListRow';
import type { BackupTrip } from '@/models/store/types';
import { formatDate } from '@/utils/dates';

/** A trip that an import or a recovery will add. */
export function BackupTripRow({ trip }: { trip: BackupTrip }) {
  const day = formatDate(trip.startDate, 'dayMonthYear');
  const legCount = trip.legs.length;
  const subtitle = plural(legCount, { one: `${day} · # leg`, other: `${day} · # legs` });
  return <ListRow icon={Route} title={trip.name} subtitle={subtitle} />;
}
