import { useLocalSearchParams } from 'expo-router';

import { createLazyScreen } from '@/components/navigation/createLazyScreen';

const NearbyScreen = createLazyScreen('NearbyScreen');

export default function NearbyRoute() {
  const { to } = useLocalSearchParams<{ to?: string }>();
  return <NearbyScreen toStationId={to} />;
}
