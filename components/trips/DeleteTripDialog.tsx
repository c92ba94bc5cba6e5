import { plural, t } from '@lingui/core/macro';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLegs } from '@/hooks/useLegs';
import { useReportEdit } from '@/hooks/useReportEdit';
import { useTripActions } from '@/hooks/useTripActions';
import type { Trip } from '@/models/trips/records';

export function DeleteTripDialog({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const tripActions = useTripActions();
  const reportEdit = useReportEdit();
  const legCount = useLegs(trip.id).length;
  const tripName = trip.name;

  function deleteTrip() {
    onClose();
    reportEdit(tripActions.deleteTrip(trip.id), t`Trip deleted`);
  }

  return (
    <ConfirmDialog
      title={t`Delete this trip?`}
      message={plural(legCount, {
        0: `“${tripName}” will be deleted.`,
        one: `“${tripName}” and its # leg will be deleted.`,
        other: `“${tripName}” and its # legs will be deleted.`,
      })}
      confirmLabel={t`Delete trip`}
      onConfirm={deleteTrip}
      onCancel={onClose}
    />
  );
}
