import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ALERT_DELAY_MS, ConfirmDialog } from '@/components/ui/ConfirmDialog';

import { advanceTime } from './renderApp';

// A render that calls use() is only flushed by an awaited act(), and fireEvent's own act() is synchronous.

const DELIBERATE_TAP_INTERVAL_MS = 1000;

/** Under Jest every native animation, such as a closing sheet's, ends after one frame. */
const ANIMATION_DURATION_MS = 20;

let touchTimeMs = 0;

const isConfirming = () => screen.UNSAFE_queryAllByType(ConfirmDialog).length > 0;

/** Taps `element`. All taps land on one point, and each is stamped `intervalMs` after the previous one. */
export async function pressElement(element, { intervalMs = DELIBERATE_TAP_INTERVAL_MS } = {}) {
  const wasConfirming = isConfirming();
  touchTimeMs += intervalMs;
  await act(async () => fireEvent.press(element, { nativeEvent: { pageX: 200, pageY: 400, timestamp: touchTimeMs } }));
  await advanceTime(ANIMATION_DURATION_MS);
  if (wasConfirming || isConfirming()) await advanceTime(ALERT_DELAY_MS);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await pressElement(screen.getByRole(role, { name }));
}

export async function pressFirstControl(name: string | RegExp, role = 'button') {
  await pressElement(screen.getAllByRole(role, { name })[0]);
}

export async function typeText(label: string, text: string) {
  const input = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
  await advanceTime();
}
