import { useLocalSearchParams } from 'expo-router';

import { CheckerScreen } from '@/components/checker/lazyScreens';

export default function CheckerRoute() {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  return <CheckerScreen fromStationId={from || null} toStationId={to || null} />;
}
