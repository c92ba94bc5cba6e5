import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function UnreadableDataScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen title="Tabifare" isRoot>
      <EmptyState
        icon={TriangleAlert}
        title="Your trips could not be opened"
        message="This device’s storage did not answer. Nothing has been changed or deleted. If trying again does not help, restart the device."
      >
        <Button label="Retry" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
