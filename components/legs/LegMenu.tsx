import { t } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useEngine } from '@/hooks/useEngine';
import type { LegActions } from '@/hooks/useLegActions';
import { useLegs } from '@/hooks/useLegs';
import { useTrip } from '@/hooks/useTrip';
import { findStepTarget } from '@/models/store/legOrder';
import type { Leg } from '@/models/trips/records';
import { formatDate, type IsoDate } from '@/utils/dates';

import { formatLegName } from './legText';

interface LegMenuProps {
  leg: Leg;
  actions: LegActions;
  onClose: () => void;
}

/** `newDate` is null for a move within the day. */
function formatMove(step: -1 | 1, newDate: IsoDate | null): string {
  if (newDate === null) return step === -1 ? t`Move up` : t`Move down`;
  const day = formatDate(newDate);
  return step === -1 ? t`Move up to ${day}` : t`Move down to ${day}`;
}

/** The visible alternative to the drag and swipe gestures. */
export function LegMenu({ leg, actions, onClose }: LegMenuProps) {
  const engine = useEngine();
  const trip = useTrip(leg.tripId);
  const legs = useLegs(leg.tripId);
  const index = legs.findIndex(({ id }) => id === leg.id);

  function createMoveAction(step: -1 | 1): SheetAction | [] {
    const target = trip && findStepTarget({ trip, legs }, index, step);
    if (!target) return [];
    return {
      label: formatMove(step, target.date === leg.date ? null : target.date),
      icon: step === -1 ? ArrowUp : ArrowDown,
      onPress: () => actions.moveLeg(leg, target.toIndex, target.date),
    };
  }

  const menuActions: SheetAction[] = [
    { label: t`Edit`, icon: Pencil, onPress: () => actions.openLegEditor(leg) },
    ...([-1, 1] as const).flatMap(createMoveAction),
    { label: t`Delete`, icon: Trash, isDestructive: true, onPress: () => actions.deleteLeg(leg) },
  ];
  return <ActionSheet title={formatLegName(engine, leg)} actions={menuActions} onClose={onClose} />;
}
