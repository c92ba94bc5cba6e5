import type { SpeechService } from '@/utils/ports';

// Calls the browser directly: expo-speech reports a stop as an error, and never resolves when there are no voices.

const VOICE_LIST_TIMEOUT_MS = 2000;
const STOP_ERROR_CODES = ['canceled', 'interrupted'];

/** Excludes remote voices, which need a connection and send the text to the browser's vendor. */
function findJapaneseVoice(): SpeechSynthesisVoice | undefined {
  return speechSynthesis.getVoices().find((voice) => voice.localService && /^ja([-_]|$)/.test(voice.lang));
}

function waitForVoiceList(): Promise<unknown> {
  return new Promise((resolve) => {
    speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
    setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
  });
}

export const speech: SpeechService = {
  async hasJapaneseVoice() {
    if (!window.speechSynthesis) return false;
    if (speechSynthesis.getVoices().length === 0) await waitForVoiceList();
    return findJapaneseVoice() !== undefined;
  },
  speakJapanese: (text) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = 'ja-JP';
      utterance.voice = findJapaneseVoice() ?? null;
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) => {
        if (STOP_ERROR_CODES.includes(error)) resolve();
        else reject(new Error(`Speech synthesis failed with code "${error}"`));
      };
      speechSynthesis.speak(utterance);
    }),
  stopSpeaking: () => window.speechSynthesis?.cancel(),
};
