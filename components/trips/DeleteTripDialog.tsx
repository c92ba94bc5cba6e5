import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLegs } from '@/hooks/useLegs';
import { useShowToast } from '@/hooks/useShowToast';
import { useTripActions } from '@/hooks/useTripActions';
import type { Trip } from '@/models/trips/types';
import { formatCount } from '@/utils/text';

export function DeleteTripDialog({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const tripActions = useTripActions();
  const showToast = useShowToast();
  const legCount = useLegs(trip.id).length;
  const legText = legCount === 0 ? '' : ` and its ${formatCount(legCount, 'leg')}`;

  function deleteTrip() {
    onClose();
    tripActions.deleteTrip(trip.id);
    showToast('Trip deleted');
  }

  return (
    <ConfirmDialog
      title="Delete this trip?"
      message={`“${trip.name}”${legText} will be deleted. You cannot undo this.`}
      confirmLabel="Delete trip"
      onConfirm={deleteTrip}
      onCancel={onClose}
    />
  );
}
