import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import SignpostBig from 'lucide-react-native/icons/signpost-big';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface MissingScreenProps {
  title: string;
  message: string;
}

/** Shown when a link names something that does not exist. */
export function MissingScreen({ title, message }: MissingScreenProps) {
  const router = useRouter();
  return (
    <Screen title={t`Not found`}>
      <EmptyState icon={SignpostBig} title={title} message={message}>
        <Button label={t`Go to my trips`} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

export function MissingTripScreen() {
  return (
    <MissingScreen
      title={t`This trip is no longer here`}
      message={t`It was deleted, or it was saved on another device.`}
    />
  );
}
