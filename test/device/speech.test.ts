import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Platform } from 'react-native';

import { speech } from '@/utils/device/speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn() }));

test.each([
  ['ja-JP', true],
  ['ja', true],
  ['jam-JM', false],
  ['en-US', false],
])('a voice for %s is Japanese: %s', async (language, expected) => {
  getAvailableVoicesAsync.mockResolvedValue([{ language }]);
  expect(await speech.hasJapaneseVoice()).toBe(expected);
});

test('an engine that cannot list voices has no Japanese voice', async () => {
  getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));
  expect(await speech.hasJapaneseVoice()).toBe(false);
});

test('the language is in the form that the platform parses', () => {
  void speech.speakJapanese('すみません');
  const language = Platform.select({ ios: 'ja-JP', android: 'ja' });
  expect(speak).toHaveBeenLastCalledWith('すみません', expect.objectContaining({ language }));
});

test.each(['onDone', 'onStopped'])('speaking resolves after %s', async (callbackName) => {
  speak.mockImplementationOnce((_text, options) => options[callbackName]());
  await expect(speech.speakJapanese('すみません')).resolves.toBeUndefined();
});

test('speaking rejects after onError', async () => {
  speak.mockImplementationOnce((_text, options) => options.onError(new Error('Engine failed')));
  await expect(speech.speakJapanese('すみません')).rejects.toThrow('Engine failed');
});
