import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

/** The frame of the screens that stand in for the saved data. It keeps the survival kit one tap away. */
export function NoDataScreen({ isRoot, children }: { isRoot?: boolean; children: ReactNode }) {
  const router = useRouter();
  const openKit = () => (router.canDismiss() ? router.dismissTo('/kit') : router.navigate('/kit'));
  return (
    <Screen
      title="Tabifare"
      isRoot={isRoot}
      footer={<Button variant="secondary" icon={LifeBuoy} label={t`Survival kit`} onPress={openKit} />}
    >
      {children}
    </Screen>
  );
}
