import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { LegActions } from '@/hooks/useLegActions';
import { useLegs } from '@/hooks/useLegs';

import type { AssessedLeg } from './legListItems';
import { formatLegName } from './legText';

interface LegMenuProps {
  assessedLeg: AssessedLeg;
  actions: LegActions;
  onClose: () => void;
}

/** The visible alternative to the drag and swipe gestures. */
export function LegMenu({ assessedLeg, actions, onClose }: LegMenuProps) {
  const { leg } = assessedLeg;
  const legs = useLegs(leg.tripId);
  const index = legs.findIndex(({ id }) => id === leg.id);

  const menuActions: SheetAction[] = [{ label: 'Edit', icon: Pencil, onPress: () => actions.openLegEditor(leg) }];
  if (index > 0) {
    menuActions.push({ label: 'Move up', icon: ArrowUp, onPress: () => actions.moveLeg(leg, index - 1) });
  }
  if (index < legs.length - 1) {
    menuActions.push({ label: 'Move down', icon: ArrowDown, onPress: () => actions.moveLeg(leg, index + 1) });
  }
  menuActions.push({ label: 'Delete', icon: Trash, isDestructive: true, onPress: () => actions.deleteLeg(leg) });

  return <ActionSheet title={formatLegName(assessedLeg)} actions={menuActions} onClose={onClose} />;
}
