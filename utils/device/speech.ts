import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechService } from '@/utils/ports';

// iOS expects a BCP 47 tag. Android passes the text to Locale(language), which does not parse a region.
const LANGUAGE = Platform.OS === 'android' ? 'ja' : 'ja-JP';

export const speech: SpeechService = {
  async hasJapaneseVoice() {
    // Android rejects when its speech engine cannot list voices.
    const voices = await getAvailableVoicesAsync().catch(() => []);
    return voices.some((voice) => /^ja(-|$)/.test(voice.language));
  },
  speakJapanese: (text) =>
    new Promise((resolve, reject) => {
      speak(text, {
        language: LANGUAGE,
        // On iOS the system then manages the audio session, and lowers other audio while speaking.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stopSpeaking: () => void stop(),
};
