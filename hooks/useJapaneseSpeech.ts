import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Reads Japanese aloud until unmounted. `isVoiceMissing` is true when the last attempt found no Japanese voice. */
export function useJapaneseSpeech() {
  const { speech } = useServices();
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);

  useEffect(() => () => speech.stopSpeaking(), [speech]);

  async function speakText(text: string) {
    // Checked on every attempt, because the traveller may have just installed a voice.
    const hasVoice = await speech.hasJapaneseVoice();
    setIsVoiceMissing(!hasVoice);
    if (!hasVoice) return;
    // The system queues utterances, so a repeated tap would otherwise play the phrase twice.
    speech.stopSpeaking();
    await speech.speakJapanese(text);
  }

  return { speakText, isVoiceMissing };
}
