import { useLocalSearchParams } from 'expo-router';

import { createLazyScreen } from '@/components/navigation/createLazyScreen';

const PhraseScreen = createLazyScreen('PhraseScreen');

export default function PhraseRoute() {
  const { phraseId } = useLocalSearchParams<{ phraseId: string }>();
  return <PhraseScreen phraseId={phraseId} />;
}
