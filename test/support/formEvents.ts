import { parseISO } from 'date-fns/parseISO';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressControl } from './userEvents';

export async function turnSwitchOn(label: string) {
  const toggle = screen.getByLabelText(label);
  await act(async () => fireEvent(toggle, 'valueChange', true));
}

/** Picks `date` in the native picker of the date field named `label`, and closes the picker. */
export async function pickDate(label: string, date: string) {
  const fieldName = new RegExp(`^${label}, `);
  await pressControl(fieldName);
  const picker = screen.getByTestId('date-picker');
  await act(async () => fireEvent(picker, 'valueChange', {}, parseISO(date)));
  // The inline iOS picker stays open.
  if (screen.queryByTestId('date-picker')) await pressControl(fieldName);
}
