import { Platform } from 'react-native';

import { failUtterance, finishUtterance, speechEngine } from '@/test/support/native/speech';
import { speech } from '@/utils/device/speech';

jest.mock('expo-speech/build/ExponentSpeech', () => jest.requireActual('@/test/support/native/speech'));

afterEach(() => speech.stopSpeaking());

test.each([
  [['en-US', 'ja-JP'], true],
  [['ja'], true],
  [['en-US', 'jam-JM'], false],
  [[], false],
])('the voices %j include a Japanese one: %s', async (languages, expected) => {
  speechEngine.languages = languages;
  expect(await speech.hasJapaneseVoice()).toBe(expected);
});

test('an engine that cannot list voices has no Japanese voice', async () => {
  speechEngine.languages = null;
  expect(await speech.hasJapaneseVoice()).toBe(false);
});

test('the language is in the form that the platform parses', () => {
  void speech.speakJapanese('すみません');
  const language = Platform.select({ ios: 'ja-JP', android: 'ja' });
  expect(speechEngine.queue).toMatchObject([{ text: 'すみません', language }]);
});

test('speaking resolves when the utterance ends', async () => {
  const playback = speech.speakJapanese('すみません');
  finishUtterance();
  await expect(playback).resolves.toBeUndefined();
});

test('speaking resolves when it is stopped', async () => {
  const playback = speech.speakJapanese('すみません');
  speech.stopSpeaking();
  await expect(playback).resolves.toBeUndefined();
});

test('speaking rejects when the engine fails', async () => {
  const playback = speech.speakJapanese('すみません');
  failUtterance();
  await expect(playback).rejects.toBeInstanceOf(Error);
});
