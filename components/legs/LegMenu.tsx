import { t } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { LegBookingSheet } from '@/components/today/LegBookingSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useChecklist } from '@/hooks/useChecklist';
import { useChecklistActions } from '@/hooks/useChecklistActions';
import { useEngine } from '@/hooks/useEngine';
import type { LegActions } from '@/hooks/useLegActions';
import { useLegs } from '@/hooks/useLegs';
import { findStepTarget } from '@/models/store/legOrder';
import type { Leg, Trip } from '@/models/trips/records';
import { formatDate, type IsoDate } from '@/utils/dates';

import { formatLegName } from './legText';

interface LegMenuProps {
  trip: Trip;
  /** Null while the menu is closed. The sheet that it opens outlives it. */
  leg: Leg | null;
  actions: LegActions;
  onClose: () => void;
}

interface LegActionSheetProps extends LegMenuProps {
  leg: Leg;
  onEditBooking: () => void;
}

/** `newDate` is null for a move within the day. */
function formatMove(step: -1 | 1, newDate: IsoDate | null): string {
  if (newDate === null) return step === -1 ? t`Move up` : t`Move down`;
  const day = formatDate(newDate);
  return step === -1 ? t`Move up to ${day}` : t`Move down to ${day}`;
}

function LegActionSheet({ trip, leg, actions, onClose, onEditBooking }: LegActionSheetProps) {
  const engine = useEngine();
  const legs = useLegs(leg.tripId);
  const checklist = useChecklist(trip);
  const { setRidden } = useChecklistActions(trip.id);
  const index = legs.findIndex(({ id }) => id === leg.id);

  function createMoveAction(step: -1 | 1): SheetAction | [] {
    const target = findStepTarget({ trip, legs }, index, step);
    if (!target) return [];
    return {
      label: formatMove(step, target.date === leg.date ? null : target.date),
      icon: step === -1 ? ArrowUp : ArrowDown,
      onPress: () => actions.moveLeg(leg, target.toIndex, target.date),
    };
  }

  const menuActions: SheetAction[] = [
    { label: t`Edit`, icon: Pencil, onPress: () => actions.openLegEditor(leg) },
    { label: t`Time, seat and note`, icon: Clock, onPress: onEditBooking },
    {
      label: leg.isRidden ? t`Mark as not ridden` : t`Mark as ridden`,
      icon: Check,
      onPress: () => setRidden(checklist, leg, !leg.isRidden),
    },
    ...([-1, 1] as const).flatMap(createMoveAction),
    { label: t`Delete`, icon: Trash, isDestructive: true, onPress: () => actions.deleteLeg(leg.id) },
  ];
  return <ActionSheet title={formatLegName(engine, leg)} actions={menuActions} onClose={onClose} />;
}

/** A leg's actions, which include the visible alternatives to the drag and swipe gestures. */
export function LegMenu({ leg, ...props }: LegMenuProps) {
  const [editedLeg, setEditedLeg] = useState<Leg | null>(null);
  if (editedLeg) return <LegBookingSheet trip={props.trip} leg={editedLeg} onClose={() => setEditedLeg(null)} />;
  return leg && <LegActionSheet {...props} leg={leg} onEditBooking={() => setEditedLeg(leg)} />;
}
