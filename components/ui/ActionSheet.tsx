import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { ListCard } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
}

export function ActionSheet({ title, actions, onClose, children }: ActionSheetProps) {
  const theme = useTheme();
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            color={action.isDestructive ? theme.tones.negative.ink : undefined}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
