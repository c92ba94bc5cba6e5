import { useLocalSearchParams } from 'expo-router';

import type { LegPrefill } from '@/components/legs/legPrefill';
import { createLazyScreen } from '@/components/navigation/createLazyScreen';

const NewLegScreen = createLazyScreen('NewLegScreen');

export default function NewLegRoute() {
  const { tripId, ...prefill } = useLocalSearchParams<{ tripId: string } & LegPrefill>();
  return <NewLegScreen tripId={tripId} prefill={prefill} />;
}
