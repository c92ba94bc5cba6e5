import { useLocalSearchParams } from 'expo-router';

import { EditLegScreen } from '@/components/legs/lazyScreens';

export default function EditLegRoute() {
  const { tripId, legId } = useLocalSearchParams<{ tripId: string; legId: string }>();
  return <EditLegScreen tripId={tripId} legId={legId} />;
}
