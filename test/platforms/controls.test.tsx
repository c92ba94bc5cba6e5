import { act, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { AccessibilityInfo, Alert, Modal, Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { ALERT_DELAY_MS, ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { testOnAndroid, testOnIos } from '@/test/support/platformTests';
import { advanceTime } from '@/test/support/renderApp';
import { renderComponent } from '@/test/support/renderComponent';
import { pressControl } from '@/test/support/userEvents';

function NightsStepper() {
  const [count, setCount] = useState(2);
  const labels = { decreaseLabel: 'Fewer nights', increaseLabel: 'More nights', valueLabel: `${count} nights` };
  return <Stepper {...labels} value={count} min={1} max={9} onChange={setCount} />;
}

test('a switch has the name that a phone’s screen reader reads', async () => {
  await renderComponent(<SwitchRow label="Return journey" value={false} />);
  expect(screen.getByLabelText('Return journey')).toHaveProp('accessibilityLabel', 'Return journey');
});

test.each([true, false])('a switch passes the value %s to its native view', async (value) => {
  await renderComponent(<SwitchRow label="Return journey" value={value} />);
  expect(screen.getByLabelText('Return journey')).toHaveProp(Platform.OS === 'android' ? 'on' : 'value', value);
});

testOnIos('a stepper announces its new value, and not its first', async () => {
  await renderComponent(<NightsStepper />);
  await pressControl('More nights');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([['3 nights', { queue: true }]]);
});

testOnAndroid('a stepper’s value is in a live region on a View', async () => {
  await renderComponent(<NightsStepper />);
  const region = screen.UNSAFE_root.find(({ type, props }) => type === 'View' && props['aria-live'] === 'polite');
  expect(region).toHaveTextContent('2 nights');
});

testOnAndroid('a button has a ripple', async () => {
  await renderComponent(<Button label="Save" />);
  expect(screen.getByRole('button').props.nativeForegroundAndroid).toMatchObject({ type: 'RippleAndroid' });
});

test('choosing an option plays a haptic', async () => {
  const { services } = await renderComponent(<ChoiceChip label="Green" isSelected={false} />);
  await pressControl('Green', 'radio');
  expect(services.playHaptic.mock.calls).toEqual([['selection']]);
});

test('a plain button plays no haptic', async () => {
  const { services } = await renderComponent(<Button label="Save" />);
  await pressControl('Save');
  expect(services.playHaptic).not.toHaveBeenCalled();
});

test('the system’s back button closes a sheet once it has slid out', async () => {
  const onClose = jest.fn();
  await renderComponent(<Sheet title="Options" onClose={onClose} />);
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(onClose).not.toHaveBeenCalled();
  await advanceTime(300);
  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('a confirmation', () => {
  async function showConfirmation() {
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
    const view = await renderComponent(<ConfirmDialog title="Delete?" confirmLabel="Delete" {...handlers} />);
    await advanceTime(ALERT_DELAY_MS);
    const [, , buttons, options] = Alert.alert.mock.lastCall;
    return { ...handlers, buttons, options, unmount: view.unmount };
  }

  test('is a system alert with a cancel button and a destructive one', async () => {
    const { buttons } = await showConfirmation();
    expect(buttons).toMatchObject([
      { text: 'Cancel', style: 'cancel' },
      { text: 'Delete', style: 'destructive' },
    ]);
  });

  test('is cancelled by a tap outside it', async () => {
    const { options, onCancel } = await showConfirmation();
    options.onDismiss();
    await advanceTime(ALERT_DELAY_MS);
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('confirms nothing once its screen is gone', async () => {
    const { buttons, onConfirm, unmount } = await showConfirmation();
    unmount();
    buttons[1].onPress();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
