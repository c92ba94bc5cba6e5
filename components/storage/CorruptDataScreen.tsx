import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useExportFile } from '@/hooks/useExportFile';
import { useServices } from '@/hooks/useServices';
import { resetSavedData } from '@/models/store/damagedData';

interface CorruptDataScreenProps {
  damagedText: string;
  onReopen: () => void;
}

export function CorruptDataScreen({ damagedText, onReopen }: CorruptDataScreenProps) {
  const { storage } = useServices();
  const exportFile = useExportFile();
  const [isConfirming, setIsConfirming] = useState(false);
  // After a failed reset the next one skips the copy, so that full storage cannot lock the user out.
  const [hasResetFailed, setHasResetFailed] = useState(false);

  function resetData() {
    setIsConfirming(false);
    resetSavedData(storage, damagedText, { keepsCopy: !hasResetFailed }).then(onReopen, () => setHasResetFailed(true));
  }

  return (
    <Screen title="Tabifare" isRoot>
      <EmptyState
        icon={TriangleAlert}
        title="Your saved data is damaged"
        message="Tabifare cannot read your trips. Export the data to keep what is left of them, then reset to start again. Fares and phrases are not affected."
      >
        <Button label="Export the damaged data" onPress={() => exportFile('damaged-data', damagedText)} />
        <Button variant="secondary" label="Retry" onPress={onReopen} />
        {hasResetFailed && (
          <Notice
            tone="negative"
            title="Nothing was reset"
            message="A copy could not be kept, as storage may be full. Export the damaged data first."
          />
        )}
        <Button
          variant="danger"
          label={hasResetFailed ? 'Reset without a copy' : 'Reset my data'}
          onPress={() => setIsConfirming(true)}
        />
      </EmptyState>
      {isConfirming && (
        <ConfirmDialog
          title="Reset your data?"
          message={
            hasResetFailed
              ? 'You will start with no trips, stars or settings. The damaged data will be deleted for good.'
              : 'You will start with no trips, stars or settings. A copy of the damaged data stays in Settings.'
          }
          confirmLabel="Reset"
          onConfirm={resetData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
