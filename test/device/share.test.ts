import ActionSheetManager from 'react-native/Libraries/ActionSheetIOS/NativeActionSheetManager';
import ShareModule from 'react-native/Libraries/Share/NativeShareModule';

import { testOnAndroid, testOnIos } from '@/test/support/platformTests';
import { shareText } from '@/utils/device/share';

// React Native's Share runs on fakes of the two native modules beneath it.
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: { showShareActionSheetWithOptions: jest.fn() },
}));
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  // ShareModule.kt resolves as soon as the chooser has started.
  default: { share: jest.fn(async () => ({ action: 'sharedAction' })) },
}));

const showShareSheet = ActionSheetManager.showShareActionSheetWithOptions;

testOnIos('a completed share is reported as shared', async () => {
  showShareSheet.mockImplementation((_options, _onError, onClose) => onClose(true, 'com.apple.UIKit.activity.Mail'));
  expect(await shareText('Tokyo to Kyoto')).toBe('shared');
});

testOnIos('a dismissed share sheet is reported as cancelled', async () => {
  showShareSheet.mockImplementation((_options, _onError, onClose) => onClose(false, null));
  expect(await shareText('Tokyo to Kyoto')).toBe('cancelled');
});

testOnIos('a failure of the chosen app rejects', async () => {
  showShareSheet.mockImplementation((_options, onError) => onError(new Error('Activity failed')));
  await expect(shareText('Tokyo to Kyoto')).rejects.toThrow('Activity failed');
});

testOnAndroid('the text goes to the chooser, which counts as shared', async () => {
  expect(await shareText('Tokyo to Kyoto')).toBe('shared');
  expect(ShareModule.share.mock.lastCall[0]).toMatchObject({ message: 'Tokyo to Kyoto' });
});
