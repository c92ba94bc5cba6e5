import { useLocalSearchParams } from 'expo-router';

import type { LegPrefill } from '@/components/legs/legPrefill';
import { NewTripScreen } from '@/components/trips/lazyScreens';

export default function NewTripRoute() {
  return <NewTripScreen legPrefill={useLocalSearchParams<LegPrefill>()} />;
}
