import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Zap from 'lucide-react-native/icons/zap';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useSavedData } from '@/hooks/useSavedData';

import { TripList } from './TripList';
import { WelcomeCard } from './WelcomeCard';

export function TripListScreen() {
  const router = useRouter();
  const hasTrips = useSavedData(({ trips }) => trips.length > 0);

  const createTrip = () => router.navigate('/trips/new');
  const entryButtons = (
    <ButtonRow>
      <Button variant="secondary" label={t`Quick verdict`} icon={Zap} onPress={() => router.navigate('/quick')} />
      <Button label={t`Paste itinerary`} icon={ClipboardPaste} onPress={() => router.navigate('/paste')} />
    </ButtonRow>
  );

  if (!hasTrips) {
    return (
      <Screen title={t`Trips`} isRoot>
        <WelcomeCard>{entryButtons}</WelcomeCard>
        <EmptyState
          icon={Route}
          title={t`No trips yet`}
          message={t`Start with your itinerary above, or build a trip leg by leg.`}
        >
          <Button variant="secondary" label={t`Create trip`} icon={Plus} onPress={createTrip} />
        </EmptyState>
      </Screen>
    );
  }

  const createTripButton = <IconButton icon={Plus} label={t`Create trip`} onPress={createTrip} />;
  return (
    <Screen title={t`Trips`} isRoot hasOwnScroll actions={createTripButton} footer={entryButtons}>
      <TripList />
    </Screen>
  );
}
