import { useLocalSearchParams } from 'expo-router';

import { createLazyScreen } from '@/components/navigation/createLazyScreen';

const EditLegScreen = createLazyScreen('EditLegScreen');

export default function EditLegRoute() {
  const { tripId, legId } = useLocalSearchParams<{ tripId: string; legId: string }>();
  return <EditLegScreen tripId={tripId} legId={legId} />;
}
