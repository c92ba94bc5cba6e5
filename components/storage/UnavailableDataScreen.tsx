import { t } from '@lingui/core/macro';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useLocale } from '@/hooks/useLocale';
import { useStoreState } from '@/hooks/useStoreState';
import { resetFailedImports } from '@/utils/lazyModule';

import { NoDataScreen } from './NoDataScreen';

function describeUnreadableData() {
  return {
    icon: TriangleAlert,
    title: t`Your trips could not be opened`,
    message:
      Platform.OS === 'web'
        ? t`Tabifare could not reach this browser’s storage. Nothing has been deleted. Allow this site to save data, then retry.`
        : t`Tabifare could not reach this phone’s storage. Nothing has been deleted. If this keeps happening, restart the phone.`,
  };
}

function describeNewerData() {
  return {
    icon: CircleArrowUp,
    title: t`Update Tabifare to open your trips`,
    message:
      Platform.OS === 'web'
        ? t`A newer version saved them, and they are safe. Go online, close every Tabifare tab and open it again.`
        : t`A newer version saved them, and they are safe. Update Tabifare in your app store.`,
  };
}

interface UnavailableDataScreenProps {
  cause: 'opening' | 'unreadable' | 'newer';
  isRoot?: boolean;
}

/** Offers no reset, because the stored data may be intact. */
export function UnavailableDataScreen({ cause, isRoot }: UnavailableDataScreenProps) {
  useLocale();
  const { reopenStore } = useStoreState();

  function retryOpening() {
    resetFailedImports();
    reopenStore();
  }

  return (
    <NoDataScreen isRoot={isRoot}>
      {cause === 'opening' ? (
        <LoadingState message={t`Opening your trips`} />
      ) : (
        <EmptyState {...(cause === 'newer' ? describeNewerData() : describeUnreadableData())}>
          <Button label={t`Retry`} onPress={retryOpening} />
        </EmptyState>
      )}
    </NoDataScreen>
  );
}
