import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { testOnAndroid, testOnIos } from '@/test/support/platformTests';
import { advanceTime } from '@/test/support/renderApp';
import { renderComponent } from '@/test/support/renderComponent';

const sheetWithField = (
  <Sheet title="Rename">
    <TextField label="Name" autoFocus />
  </Sheet>
);

testOnAndroid('a field in a modal is focused only after the modal’s window is shown', async () => {
  await renderComponent(sheetWithField);
  await advanceTime(1000);
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  await act(async () => screen.UNSAFE_getByType(Modal).props.onShow());
  await advanceTime(1000);
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

testOnIos('a field in a modal is focused by the system', async () => {
  await renderComponent(sheetWithField);
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

testOnIos('a number pad has the label for which React Native adds a button above it', async () => {
  await renderComponent(<TextField label="Fare" inputMode="numeric" />);
  expect(screen.getByLabelText('Fare')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});

test('scrolling a screen dismisses the keyboard', async () => {
  await renderComponent(<Screen title="Form" />);
  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardDismissMode).toBe('on-drag');
});

test('the home bar’s padding goes under the keyboard', async () => {
  const [windowHeight, keyboardHeight, homeBarHeight] = [844, 336, 34];
  await renderComponent(
    <SafeAreaInsetsContext value={{ top: 47, bottom: homeBarHeight, left: 0, right: 0 }}>
      <Screen title="Form" />
    </SafeAreaInsetsContext>,
  );
  const frame = screen.UNSAFE_root.find(({ type, props }) => type === 'View' && props.role === 'main');
  await act(() => frame.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: windowHeight } } }));

  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenY: windowHeight - keyboardHeight, height: keyboardHeight };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  expect(frame).toHaveStyle({ paddingBottom: keyboardHeight - homeBarHeight });
});
