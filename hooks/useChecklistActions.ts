import { t } from '@lingui/core/macro';

import type { ChecklistItem } from '@/models/guidance/checklist/types';
import type { Leg } from '@/models/trips/records';

import type { Checklist } from './useChecklist';
import { useEngine } from './useEngine';
import { useReportEdit } from './useReportEdit';
import { useTripActions } from './useTripActions';

export function useChecklistActions(tripId: string) {
  const { tickItem, recordLegDetails } = useEngine();
  const { editTrip, updateTrip } = useTripActions();
  const reportEdit = useReportEdit();
  return {
    /** `offersUndo` is for a list from which a ticked item disappears. */
    setItemDone(item: ChecklistItem, isDone: boolean, offersUndo = false) {
      const result = editTrip(tripId, ({ trip }) => tickItem(trip, item, isDone));
      reportEdit(result, offersUndo ? t`Marked as done` : null);
    },
    setLargeSuitcase(hasLargeSuitcase: boolean) {
      reportEdit(updateTrip(tripId, { hasLargeSuitcase }), null);
    },
    setRidden(checklist: Checklist | null, { id }: Leg, isRidden: boolean) {
      const result = editTrip(tripId, (current) =>
        recordLegDetails(current, checklist, id, { isRidden: isRidden || undefined }),
      );
      reportEdit(result, isRidden ? t`Marked as ridden` : null);
    },
    reserveSeat({ id }: Leg) {
      const result = editTrip(tripId, ({ legs }) => ({
        legs: legs.map((leg) => (leg.id === id ? { ...leg, seat: 'reserved' } : leg)),
      }));
      reportEdit(result, t`This leg now has reserved seats`);
    },
  };
}
