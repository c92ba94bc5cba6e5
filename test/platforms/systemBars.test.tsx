import { screen, within } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { ScrollView } from 'react-native';

import { createMemoryStorage } from '@/test/support/memoryStorage';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { buildTrip } from '@/test/support/savedData';
import { pressControl } from '@/test/support/userEvents';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('the navigation bar', () => {
  const renderTrip = () => renderApp({ url: '/trips/trip-1', savedData: { trips: [buildTrip()] } });

  test('holds the screen’s title and actions', async () => {
    await renderTrip();
    const header = within(screen.getByTestId('system-header'));
    expect(header.getByRole('heading', { name: 'Spring' })).toBeOnTheScreen();
    expect(header.getByRole('button', { name: 'Edit trip' })).toBeOnTheScreen();
  });

  test('goes back to the tabs from a screen that a link opened', async () => {
    const { getPathname } = await renderTrip();
    await pressControl('Back');
    expect(getPathname()).toBe('/');
  });

  test('is hidden on a tab', async () => {
    await renderApp();
    expect(screen.queryByTestId('system-header')).toBeNull();
  });
});

describe('the tab bar', () => {
  test('mounts a tab’s screen only once the tab is opened', async () => {
    await renderApp();
    expect(screen.queryByText('Data sources', { includeHiddenElements: true })).toBeNull();
    await pressControl('Settings');
    expect(screen.getByText('Data sources')).toBeOnTheScreen();
  });

  test('keeps the card checker’s stations across a visit to another tab', async () => {
    const { getSearchParams } = await renderApp({ url: '/checker?from=tokyo' });
    await pressControl('Trips');
    await pressControl('Card checker');
    expect(getSearchParams()).toEqual({ from: 'tokyo' });
  });

  test('scrolls to the top on a second tap of the selected tab', async () => {
    await renderApp();
    await pressControl('Settings');
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
    await pressControl('Settings');
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
  });
});

describe('the splash screen', () => {
  const createPendingStorage = () => ({ ...createMemoryStorage(), getItem: () => new Promise(() => {}) });

  test('stays while the saved data loads', async () => {
    await renderApp({ services: { storage: createPendingStorage() } });
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('gives way to the first screen', async () => {
    await renderApp();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('gives way to a spinner when loading is slow', async () => {
    await renderApp({ services: { storage: createPendingStorage() } });
    await advanceTime(500);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});
