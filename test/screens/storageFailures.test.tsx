import { act, screen } from 'expo-router/testing-library';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import { readDamagedCopies } from '@/models/store/damagedData';
import { turnSwitchOn } from '@/test/support/formEvents';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { buildOwnFareLeg, buildStoredText, buildTrip } from '@/test/support/savedData';
import { createSeededStorage } from '@/test/support/testStore';
import { pressControl, pressFirstControl } from '@/test/support/userEvents';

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

describe('recovery', () => {
  const savedData = { trips: [buildTrip()], legs: [buildOwnFareLeg()], guideProgress: { 'a-guide': [null] } };

  test('says what is intact and what is not before anything is written', async () => {
    const { services } = await renderApp({ savedData });
    expect(screen.getByText('5 Feb 2027 · 1 leg')).toBeOnTheScreen();
    expect(screen.getByText('• Some ticks in the help guides')).toBeOnTheScreen();
    expect([...services.storage.items.values()]).toEqual([buildStoredText(savedData)]);
  });

  test('brings back the trips and keeps a copy of the damaged data', async () => {
    const { services } = await renderApp({ url: '/trips/trip-1', savedData });
    await pressControl('Recover my data');
    expect(await screen.findByRole('button', { name: 'Options for Spring' })).toBeOnTheScreen();
    expect(await readDamagedCopies(services.storage)).toEqual([buildStoredText(savedData)]);
  });

  test('changes nothing if the copy cannot be kept', async () => {
    const { services } = await renderApp({ savedData });
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Quota exceeded'));
    await pressControl('Recover my data');
    expect(screen.getByRole('button', { name: 'Recover without a copy' })).toBeOnTheScreen();
    expect([...services.storage.items.values()]).toEqual([buildStoredText(savedData)]);
  });
});

describe.each([
  ['damaged', async () => DAMAGED_TEXT],
  ['newer', async () => '{"formatVersion":999}'],
  ['blocked', () => Promise.reject(new Error('Read failed'))],
  ['never-answering', () => new Promise(() => {})],
])('with %s storage', (_name, getItem) => {
  async function renderWithoutData(url: string) {
    const storage = { getItem, setItem: jest.fn(), removeItem: jest.fn() };
    const app = await renderApp({ url, services: { storage } });
    for (let stepIndex = 0; stepIndex < 2; stepIndex++) await advanceTime(2000);
    return { ...app, countWrites: () => storage.setItem.mock.calls.length + storage.removeItem.mock.calls.length };
  }

  test.each(['/', '/settings', '/quick', '/trips/trip-1/edit'])('%s offers the Survival kit', async (url) => {
    await renderWithoutData(url);
    await pressFirstControl('Survival kit');
    expect((await screen.findAllByText(/119/)).length).toBeGreaterThan(0);
  });

  test('a phone gets no advice about browsers', async () => {
    await renderWithoutData('/');
    expect(screen.queryByText(/browser|\btab\b/)).toBeNull();
  });

  test.each(['/checker?from=tokyo&to=kyoto', '/ride?segmentId=tokyo~nozomi~kyoto'])(
    '%s works and writes nothing',
    async (url) => {
      const { countWrites } = await renderWithoutData(url);
      expect(screen.getAllByText(/Nozomi/).length).toBeGreaterThan(0);
      expect(countWrites()).toBe(0);
    },
  );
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
