import { t } from '@lingui/core/macro';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { describeRefusal } from '@/hooks/refusalText';
import { useConfirmSave } from '@/hooks/useConfirmSave';
import { useShowToast } from '@/hooks/useShowToast';
import { useTrack } from '@/hooks/useTrack';
import { useTripActions } from '@/hooks/useTripActions';
import type { Trip } from '@/models/trips/records';

import { DeleteTripDialog } from './DeleteTripDialog';
import { RenameTripSheet } from './RenameTripSheet';

interface TripMenuProps {
  /** Null while the menu is closed. The dialogs that it opens outlive it. */
  trip: Trip | null;
  onClose: () => void;
}

export function TripMenu({ trip, onClose }: TripMenuProps) {
  const tripActions = useTripActions();
  const showToast = useShowToast();
  const confirmSave = useConfirmSave();
  const track = useTrack();
  const [dialog, setDialog] = useState<{ kind: 'rename' | 'delete'; trip: Trip } | null>(null);

  function duplicateTrip(tripId: string) {
    const result = tripActions.duplicateTrip(tripId);
    if (result.kind === 'refused') return showToast(describeRefusal(result));
    track({ name: 'trip_created', origin: 'duplicate' });
    void confirmSave(t`Copy added at the top`);
  }

  if (dialog?.kind === 'rename') return <RenameTripSheet trip={dialog.trip} onClose={() => setDialog(null)} />;
  if (dialog?.kind === 'delete') return <DeleteTripDialog trip={dialog.trip} onClose={() => setDialog(null)} />;
  if (!trip) return null;
  return (
    <ActionSheet
      title={trip.name}
      onClose={onClose}
      actions={[
        { label: t`Rename`, icon: Pencil, onPress: () => setDialog({ kind: 'rename', trip }) },
        { label: t`Duplicate`, icon: Copy, onPress: () => duplicateTrip(trip.id) },
        { label: t`Delete`, icon: Trash, isDestructive: true, onPress: () => setDialog({ kind: 'delete', trip }) },
      ]}
    />
  );
}
