import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

// A render that calls use() is only flushed by an awaited act(), and fireEvent's own act() is synchronous.

export async function pressElement(element) {
  await act(async () => fireEvent.press(element));
  await advanceTime();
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
