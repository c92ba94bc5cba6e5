import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { deviceServices } from '@/utils/device/deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

test('a refused clipboard write rejects', async () => {
  setStringAsync.mockResolvedValue(false);
  await expect(deviceServices.copyText('すみません')).rejects.toThrow('clipboard');
});

test.each([
  ['inactive', 1],
  ['background', 1],
  ['active', 0],
])('the app state %s calls the background listener %i time(s)', (appState, expectedCallCount) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  deviceServices.subscribeToBackground(listener);
  const [, handleChange] = addEventListener.mock.lastCall;
  handleChange(appState);
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('a wake lock released during activation is deactivated once it is active', async () => {
  jest.useFakeTimers();
  activateKeepAwakeAsync.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100)));
  const releaseLock = deviceServices.keepScreenAwake();
  releaseLock();
  await jest.advanceTimersByTimeAsync(99);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});
