import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns a function that reads Japanese aloud, or null on a device without a Japanese voice. Unmounting stops it. */
export function useJapaneseSpeech(): ((text: string) => Promise<void>) | null {
  const { speech } = useServices();
  const [hasVoice, setHasVoice] = useState(false);

  useEffect(() => {
    speech.hasJapaneseVoice().then(setHasVoice, () => setHasVoice(false));
    return () => speech.stopSpeaking();
  }, [speech]);

  function speakText(text: string) {
    // The system queues utterances, so a repeated tap would otherwise play the phrase twice.
    speech.stopSpeaking();
    return speech.speakJapanese(text);
  }

  return hasVoice ? speakText : null;
}
