import { act, screen } from 'expo-router/testing-library';

import { SAVED_DATA_KEY } from '@/models/store/savedDataFormat';
import { turnSwitchOn } from '@/test/support/formEvents';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { buildStoredText, buildTrip } from '@/test/support/savedData';
import { createSeededStorage } from '@/test/support/testStore';
import { pressControl } from '@/test/support/userEvents';

const DAMAGED_TEXT = buildStoredText({ trips: [buildTrip()] }).slice(0, -30);

async function enableAnalytics() {
  await turnSwitchOn('Anonymous analytics');
}

describe('at launch', () => {
  test('Retry shows the trips after a failed read', async () => {
    const storage = createSeededStorage({ trips: [buildTrip()] });
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));
    await renderApp({ services: { storage } });
    await pressControl('Retry');
    expect(await screen.findByText('Spring')).toBeOnTheScreen();
  });

  test('data from a newer version asks for an update and offers no reset', async () => {
    await renderApp({ savedData: '{"formatVersion":999}' });
    expect(screen.getByText('Update Tabifare to open your trips')).toBeOnTheScreen();
    expect(screen.queryByText(/Reset/)).toBeNull();
  });

  test('damaged data can be exported before a reset', async () => {
    const { services } = await renderApp({ savedData: DAMAGED_TEXT });
    await pressControl('Export the damaged data');
    expect(services.files.exportTextFile).toHaveBeenCalledWith('tabifare-damaged-data-2027-01-15.json', DAMAGED_TEXT);
  });

  test('damaged data can be exported from Settings after a reset', async () => {
    const { services } = await renderApp({ url: '/settings', savedData: DAMAGED_TEXT });
    await pressControl('Reset my data');
    await pressControl('Reset');
    await screen.findByText('Damaged data');
    await pressControl('Export the damaged data');
    expect(services.files.exportTextFile).toHaveBeenCalledWith(expect.any(String), DAMAGED_TEXT);
  });

  test('a reset that cannot keep a copy asks again before deleting', async () => {
    const { services } = await renderApp({ savedData: DAMAGED_TEXT });
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Quota exceeded'));
    await pressControl('Reset my data');
    await pressControl('Reset');
    expect(services.storage.items.get(SAVED_DATA_KEY)).toBe(DAMAGED_TEXT);

    await pressControl('Reset without a copy');
    await pressControl('Reset');
    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });
});

describe('while running', () => {
  test('a failed write shows a banner until Retry stores the edit', async () => {
    const { services, readSavedData } = await renderApp({ url: '/settings' });
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Quota exceeded'));
    await enableAnalytics();
    await advanceTime(60_000);
    expect(screen.getByText('Changes not saved')).toBeOnTheScreen();

    await pressControl('Retry');
    expect(screen.queryByText('Changes not saved')).toBeNull();
    expect((await readSavedData()).settings.analyticsOn).toBe(true);
  });

  test('a slow write shows a banner until it finishes', async () => {
    const { services } = await renderApp({ url: '/settings' });
    jest.spyOn(services.storage, 'setItem').mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5000)));
    await enableAnalytics();
    await advanceTime(2000);
    expect(screen.getByText('Still saving')).toBeOnTheScreen();

    await advanceTime(4000);
    expect(screen.queryByText('Still saving')).toBeNull();
  });

  test('leaving the foreground stores an edit without waiting for a timer', async () => {
    const { services } = await renderApp({ url: '/settings' });
    const [notifyBackground] = services.subscribeToBackground.mock.lastCall;
    await enableAnalytics();
    await act(() => notifyBackground());
    expect(JSON.parse(services.storage.items.get(SAVED_DATA_KEY)).settings.analyticsOn).toBe(true);
  });
});
