import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import type { SpeechService } from '@/utils/ports';

export const speech: SpeechService = {
  async hasJapaneseVoice() {
    return (await getAvailableVoicesAsync()).some((voice) => /^ja([-_]|$)/i.test(voice.language));
  },
  speakJapanese: (text) =>
    new Promise((resolve, reject) => {
      speak(text, { language: 'ja-JP', onDone: () => resolve(), onStopped: () => resolve(), onError: reject });
    }),
  stopSpeaking: () => void stop(),
};
