import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

const EXPLANATIONS = {
  unreadable: {
    icon: TriangleAlert,
    title: 'Your trips could not be opened',
    message:
      'Tabifare could not reach this device’s storage. Nothing has been deleted. If this keeps happening, restart the device or, in a browser, allow this site to save data.',
  },
  newer: {
    icon: CircleArrowUp,
    title: 'Update Tabifare to open your trips',
    message:
      'A newer version saved them, and they are safe. Update the app or, in a browser, go online, close every Tabifare tab and open it again.',
  },
};

interface UnavailableDataScreenProps {
  cause: keyof typeof EXPLANATIONS;
  onRetry: () => void;
}

/** Offers no reset, because the stored data may be intact. */
export function UnavailableDataScreen({ cause, onRetry }: UnavailableDataScreenProps) {
  return (
    <Screen title="Tabifare" isRoot>
      <EmptyState {...EXPLANATIONS[cause]}>
        <Button label="Retry" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
