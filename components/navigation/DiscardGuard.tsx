import { t } from '@lingui/core/macro';
import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { type BlockedExit, usePreventBrowserBack } from '@/hooks/usePreventBrowserBack';
import { usePreventUnload } from '@/hooks/usePreventUnload';

export function DiscardDialog({ onDiscard, onCancel }: { onDiscard: () => void; onCancel: () => void }) {
  return (
    <ConfirmDialog
      title={t`Discard your changes?`}
      message={t`What you entered has not been saved.`}
      cancelLabel={t`Keep editing`}
      confirmLabel={t`Discard`}
      onCancel={onCancel}
      onConfirm={onDiscard}
    />
  );
}

interface DiscardGuardProps {
  /** To leave after saving, set this to false in the same handler that calls the router. */
  hasUnsavedChanges: boolean;
}

/** Asks for confirmation before the screen that renders it is closed with unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedExit, setBlockedExit] = useState<BlockedExit | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedExit({ resume: () => navigation.dispatch(data.action) }));
  usePreventBrowserBack(hasUnsavedChanges, setBlockedExit);
  usePreventUnload(hasUnsavedChanges);

  if (!blockedExit) return null;
  return (
    <DiscardDialog
      onCancel={() => setBlockedExit(null)}
      onDiscard={() => {
        setBlockedExit(null);
        blockedExit.resume();
      }}
    />
  );
}
