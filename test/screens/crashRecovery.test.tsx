import { screen } from 'expo-router/testing-library';
import { createElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { renderApp } from '@/test/support/renderApp';
import { buildTrip } from '@/test/support/savedData';
import { pressControl } from '@/test/support/userEvents';

jest.mock('@/components/settings/SettingsScreen', () => ({ SettingsScreen: mockCrashingScreen }));
jest.mock('@/components/settings/SourcesScreen', () => ({ SourcesScreen: mockCrashingScreen }));
jest.mock('@/components/privacy/PrivacyScreen', () => ({ PrivacyScreen: mockScreenWithCrashingAction }));

function mockScreenWithCrashingAction() {
  return <Screen title="Privacy policy" actions={createElement(mockCrashingScreen)} />;
}

function mockCrashingScreen() {
  throw new Error('Render failed');
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test.each([
  ['a tab', '/settings'],
  ['a stacked screen', '/sources'],
])('a crash in %s offers a way back to the trips', async (_name, url) => {
  await renderApp({ url, savedData: { trips: [buildTrip()] } });
  await pressControl('Go to my trips');
  expect(await screen.findByText('Spring')).toBeVisible();
});

test('a crash in a button of the navigation bar leaves the screen open', async () => {
  await renderApp({ url: '/privacy' });
  expect(screen.getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
});
