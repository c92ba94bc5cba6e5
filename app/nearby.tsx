import { useLocalSearchParams } from 'expo-router';

import { NearbyScreen } from '@/components/stations/lazyScreens';

export default function NearbyRoute() {
  const { to } = useLocalSearchParams<{ to?: string }>();
  return <NearbyScreen toStationId={to} />;
}
