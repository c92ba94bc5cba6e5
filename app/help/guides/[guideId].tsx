import { useLocalSearchParams } from 'expo-router';

import { GuideScreen } from '@/components/survival/lazyScreens';

export default function GuideRoute() {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  return <GuideScreen guideId={guideId} />;
}
