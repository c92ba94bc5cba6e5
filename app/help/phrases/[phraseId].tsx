import { useLocalSearchParams } from 'expo-router';

import { PhraseScreen } from '@/components/survival/lazyScreens';

export default function PhraseRoute() {
  const { phraseId } = useLocalSearchParams<{ phraseId: string }>();
  return <PhraseScreen phraseId={phraseId} />;
}
