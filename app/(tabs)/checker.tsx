import { useLocalSearchParams } from 'expo-router';

import { createLazyScreen } from '@/components/navigation/createLazyScreen';

const CheckerScreen = createLazyScreen('CheckerScreen');

export default function CheckerRoute() {
  const { from, to, fromPlaceId, toPlaceId } = useLocalSearchParams<{
    from?: string;
    to?: string;
    fromPlaceId?: string;
    toPlaceId?: string;
  }>();
  return (
    <CheckerScreen
      fromStationId={from || null}
      toStationId={to || null}
      fromPlaceId={fromPlaceId}
      toPlaceId={toPlaceId}
    />
  );
}
