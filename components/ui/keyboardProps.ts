/** iOS and Android activate a focused control themselves. */
export const KEYBOARD_PROPS = {};
