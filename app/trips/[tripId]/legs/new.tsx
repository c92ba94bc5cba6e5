import { useLocalSearchParams } from 'expo-router';

import { NewLegScreen } from '@/components/legs/lazyScreens';
import type { LegPrefill } from '@/components/legs/legPrefill';

export default function NewLegRoute() {
  const { tripId, ...prefill } = useLocalSearchParams<{ tripId: string } & LegPrefill>();
  return <NewLegScreen tripId={tripId} prefill={prefill} />;
}
