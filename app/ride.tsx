import { useLocalSearchParams } from 'expo-router';

import { createLazyScreen } from '@/components/navigation/createLazyScreen';

const RideScreen = createLazyScreen('RideScreen');

export default function RideRoute() {
  return <RideScreen params={useLocalSearchParams()} />;
}
