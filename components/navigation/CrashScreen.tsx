import { t } from '@lingui/core/macro';
import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { resetFailedImports } from '@/utils/lazyModule';

/** Replaces one screen that threw while rendering. The store and the other screens stay mounted. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useLocale();

  function retryScreen() {
    resetFailedImports();
    void retry();
  }

  function showTrips() {
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  }

  return (
    <Screen title={t({ message: 'Something went wrong', context: 'The app has crashed' })}>
      <EmptyState
        icon={TriangleAlert}
        title={t`This screen could not be shown`}
        message={t`Your saved trips are not affected.`}
      >
        <Button label={t`Try again`} onPress={retryScreen} />
        <Button variant="secondary" label={t`Go to my trips`} onPress={showTrips} />
      </EmptyState>
    </Screen>
  );
}
