import { useLocalSearchParams } from 'expo-router';

import { createLazyScreen } from '@/components/navigation/createLazyScreen';

const GuideScreen = createLazyScreen('GuideScreen');

export default function GuideRoute() {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  return <GuideScreen guideId={guideId} />;
}
