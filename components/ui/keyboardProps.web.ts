import type { KeyboardEvent } from 'react';

/** react-native-web presses a button on Space, but not a radio button, checkbox or tab. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ' || event.currentTarget instanceof HTMLButtonElement) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

export const KEYBOARD_PROPS = { onKeyDown: pressOnSpace };
