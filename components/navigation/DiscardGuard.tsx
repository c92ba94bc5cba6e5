import { type NavigationAction, useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { usePreventUnload } from '@/hooks/usePreventUnload';

interface DiscardGuardProps {
  /** To leave after saving, set this to false in the same handler that calls the router. */
  hasUnsavedChanges: boolean;
}

/** Asks for confirmation before the screen that renders it is closed with unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  usePreventUnload(hasUnsavedChanges);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered on this screen has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
