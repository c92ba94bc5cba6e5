import { EventEmitter } from 'node:events';

// expo-speech's native module, after SpeechModule.kt: utterances queue, and each ends with an event that has its id.

/** With `languages` null, listing the voices fails. */
export const speechEngine = { languages: [], queue: [] };

const nativeModule = Object.assign(new EventEmitter(), {
  async getVoices() {
    if (!speechEngine.languages) throw new Error('Unable to get voices');
    return speechEngine.languages.map((language) => ({ language }));
  },
  async speak(id, text, { language }) {
    speechEngine.queue.push({ id, text, language });
  },
  async stop() {
    while (speechEngine.queue.length > 0) endUtterance('Exponent.speakingStopped');
  },
});

function endUtterance(eventName) {
  nativeModule.emit(eventName, { id: speechEngine.queue.shift().id });
}

export const finishUtterance = () => endUtterance('Exponent.speakingDone');
export const failUtterance = () => endUtterance('Exponent.speakingError');

export default nativeModule;
