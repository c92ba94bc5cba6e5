import { useLocalSearchParams } from 'expo-router';

import type { LegPrefill } from '@/components/legs/legPrefill';
import { createLazyScreen } from '@/components/navigation/createLazyScreen';

const NewTripScreen = createLazyScreen('NewTripScreen');

export default function NewTripRoute() {
  return <NewTripScreen legPrefill={useLocalSearchParams<LegPrefill>()} />;
}
