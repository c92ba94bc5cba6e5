import { useLocalSearchParams } from 'expo-router';

import { RideScreen } from '@/components/checker/lazyScreens';

export default function RideRoute() {
  return <RideScreen params={useLocalSearchParams()} />;
}
