import { screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { Alert } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useShowToast } from '@/hooks/useShowToast';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { renderComponent } from '@/test/support/renderComponent';
import { pressControl, pressElement } from '@/test/support/userEvents';

const SECOND_TAP = { intervalMs: 200 };

function RevealButton({ children }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <>
      <Button label="Reveal" onPress={() => setIsRevealed(true)} />
      {isRevealed && children}
    </>
  );
}

function ToastButton({ onUndo }) {
  const showToast = useShowToast();
  return <Button label="Reveal" onPress={() => showToast('Deleted', { label: 'Target', onPress: onUndo })} />;
}

// prettier-ignore
describe.each([
  ['a button', (handler) => <RevealButton><Button label="Target" onPress={handler} /></RevealButton>],
  ['a switch', (handler) => <RevealButton><SwitchRow label="Target" value={false} onChange={handler} /></RevealButton>],
  ['a toast’s action', (handler) => <ToastButton onUndo={handler} />],
])('%s that has just appeared', (_name, buildElement) => {
  async function revealTarget() {
    const handler = jest.fn();
    await renderComponent(buildElement(handler));
    await pressControl('Reveal');
    return handler;
  }

  test('ignores the second tap of a double tap', async () => {
    const handler = await revealTarget();
    await pressElement(screen.getByText('Target'), SECOND_TAP);
    expect(handler).not.toHaveBeenCalled();
  });

  test('takes a deliberate tap', async () => {
    const handler = await revealTarget();
    await pressElement(screen.getByText('Target'));
    expect(handler).toHaveBeenCalledTimes(1);
  });
});

test('a double tap on the emergency banner does not dial 119', async () => {
  const { services } = await renderApp({ url: '/kit' });
  await pressControl(/^Emergency numbers/);
  await pressElement(screen.getByRole('button', { name: 'Call 119' }), SECOND_TAP);
  expect(services.openUrl).not.toHaveBeenCalled();
});

test('a double tap that opens a staff card picks no reply', async () => {
  await renderApp({ url: '/help/numbers' });
  await pressControl('Ask someone to call 119');
  await pressElement(screen.getAllByRole('radio')[0], SECOND_TAP);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a button that changes its label on the first tap ignores the second', async () => {
  const onErase = jest.fn();
  function TwoStepButton() {
    const [isArmed, setIsArmed] = useState(false);
    return isArmed ? (
      <Button label="Erase" onPress={onErase} />
    ) : (
      <Button label="Reset" onPress={() => setIsArmed(true)} />
    );
  }
  await renderComponent(<TwoStepButton />);
  await pressControl('Reset');
  await pressElement(screen.getByText('Erase'), SECOND_TAP);
  expect(onErase).not.toHaveBeenCalled();
});

test('a stepper counts both of two quick taps', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <Stepper decreaseLabel="Fewer" increaseLabel="More" value={1} valueLabel="1" min={1} max={9} onChange={onChange} />,
  );
  await pressControl('More');
  await pressElement(screen.getByLabelText('More'), SECOND_TAP);
  expect(onChange).toHaveBeenCalledTimes(2);
});

test('a system alert is not shown within Android’s double-tap timeout of 300 ms', async () => {
  await renderComponent(<ConfirmDialog title="Delete?" message="It will be gone." confirmLabel="Delete" />);
  await advanceTime(300);
  expect(Alert.alert).not.toHaveBeenCalled();
  await advanceTime(100);
  expect(Alert.alert).toHaveBeenCalledTimes(1);
});

test('a button beneath a system alert ignores a tap that follows the answer at once', async () => {
  const onPress = jest.fn();
  await renderComponent(
    <>
      <Button label="Target" onPress={onPress} />
      <ConfirmDialog title="Delete?" confirmLabel="Delete" onConfirm={jest.fn()} />
    </>,
  );
  await advanceTime(1000);
  const [, , [, confirmButton]] = Alert.alert.mock.lastCall;
  confirmButton.onPress();
  await pressControl('Target');
  expect(onPress).not.toHaveBeenCalled();
});
