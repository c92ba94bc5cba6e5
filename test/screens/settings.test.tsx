import { renderHook, screen } from 'expo-router/testing-library';
import { Provider } from 'react-redux';

import { useHomeCurrency } from '@/hooks/useHomeCurrency';
import { createTemporaryStore } from '@/models/store/openStore';
import { settingsChanged } from '@/models/store/settingsSlice';
import backupV1 from '@/test/fixtures/backup-v1.json';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { buildTrip } from '@/test/support/savedData';
import { buildPickedFile } from '@/test/support/testStore';
import { pressControl, typeText } from '@/test/support/userEvents';

const EURO_SETTINGS = { homeCurrency: 'EUR', rateToYen: 160 };

describe('currency', () => {
  test('a currency and a rate with a decimal comma are saved', async () => {
    const { readSavedData } = await renderApp({ url: '/settings' });
    await pressControl('Yen and my currency', 'radio');
    await pressControl(/^My currency/);
    await pressControl('Euro');
    await typeText('Yen for 1 EUR', '161,5');
    await pressControl('Save currency');
    expect((await readSavedData()).settings).toMatchObject({ homeCurrency: 'EUR', rateToYen: 161.5 });
  });

  test('an ambiguous rate gets a message and is not saved', async () => {
    const { readSavedData } = await renderApp({ url: '/settings', savedData: { settings: EURO_SETTINGS } });
    await typeText('Yen for 1 EUR', '1,615');
    await pressControl('Save currency');
    expect(screen.getByText(/could mark decimals or thousands/)).toBeOnTheScreen();
    expect((await readSavedData()).settings).toMatchObject(EURO_SETTINGS);
  });

  test('a rate in euros per yen can be inverted', async () => {
    await renderApp({ url: '/settings', savedData: { settings: EURO_SETTINGS } });
    await typeText('Yen for 1 EUR', '0.005');
    await pressControl('My rate is the other way round');
    expect(screen.getByText('1 EUR = ¥200')).toBeOnTheScreen();
  });

  test('choosing another currency clears the rate', async () => {
    await renderApp({ url: '/settings', savedData: { settings: EURO_SETTINGS } });
    await pressControl(/^My currency/);
    await pressControl('Thai baht');
    expect(screen.getByLabelText('Yen for 1 THB')).toHaveDisplayValue('');
  });

  test('an unlisted currency can be entered by its code', async () => {
    await renderApp({ url: '/settings', savedData: { settings: EURO_SETTINGS } });
    await pressControl(/^My currency/);
    await typeText('Search currencies', 'isk');
    await pressControl('Use ISK');
    expect(screen.getByLabelText('Yen for 1 ISK')).toBeOnTheScreen();
  });

  test('"Yen only" keeps the currency and its rate', async () => {
    const { readSavedData } = await renderApp({ url: '/settings', savedData: { settings: EURO_SETTINGS } });
    await pressControl('Yen only', 'radio');
    expect((await readSavedData()).settings).toMatchObject({ ...EURO_SETTINGS, showsHomeCurrency: false });
  });

  test.each([
    ['follows a write', true, 1],
    ['does not follow a failed write', false, 0],
  ])('"Currency saved" %s', async (_name, isWritable, expectedCount) => {
    const { services } = await renderApp({ url: '/settings', savedData: { settings: EURO_SETTINGS } });
    if (!isWritable) jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Quota exceeded'));
    await typeText('Yen for 1 EUR', '170');
    await pressControl('Save currency');
    await advanceTime(100);
    expect(screen.queryAllByText('Currency saved')).toHaveLength(expectedCount);
  });
});

describe('a rate that is wildly off', () => {
  async function submitRate() {
    const { readSavedData } = await renderApp({ url: '/settings', savedData: { settings: EURO_SETTINGS } });
    await typeText('Yen for 1 EUR', '0,0062');
    await pressControl('Save currency');
    return async () => (await readSavedData()).settings.rateToYen;
  }

  test('is not saved without a question', async () => {
    const readRate = await submitRate();
    expect(screen.getByText('This rate looks the wrong way round')).toBeOnTheScreen();
    expect(await readRate()).toBe(160);
  });

  test.each([
    ['Use 1 EUR = ¥161.29', 161.29],
    ['Keep 1 EUR = ¥0.0062', 0.0062],
  ])('is answered by "%s"', async (answer, expectedRate) => {
    const readRate = await submitRate();
    await pressControl(answer);
    expect(await readRate()).toBe(expectedRate);
  });

  test('is questioned when it is already stored', async () => {
    await renderApp({ url: '/settings', savedData: { settings: { ...EURO_SETTINGS, rateToYen: 0.0062 } } });
    expect(screen.getByRole('button', { name: 'Use 1 EUR = ¥161.29' })).toBeOnTheScreen();
  });
});

test.each([
  [true, '≈\u00A0€100'],
  [false, null],
])('with showsHomeCurrency %s, ¥16,000 is also shown as %j', (showsHomeCurrency, expected) => {
  const store = createTemporaryStore();
  store.dispatch(settingsChanged({ ...EURO_SETTINGS, showsHomeCurrency }));
  const { result } = renderHook(useHomeCurrency, { wrapper: (props) => <Provider store={store} {...props} /> });
  expect(result.current.formatHomeAmount(16_000)).toBe(expected);
});

describe('analytics', () => {
  test('the switch is off on a fresh install', async () => {
    await renderApp({ url: '/settings' });
    expect(screen.getByLabelText('Anonymous analytics')).toHaveProp('value', false);
  });

  test.each([
    [false, []],
    [true, [{ name: 'trip_created', origin: 'duplicate' }]],
  ])('with analyticsOn %s an action records %j', async (analyticsOn, expectedEvents) => {
    const { services } = await renderApp({ savedData: { trips: [buildTrip()], settings: { analyticsOn } } });
    await pressControl('Options for Spring');
    await pressControl('Duplicate');
    expect(services.analytics.events).toEqual(expectedEvents);
  });
});

describe('importing a backup', () => {
  async function pickBackup(pickTextFile) {
    const app = await renderApp({ url: '/settings', services: { files: { pickTextFile } } });
    await pressControl('Import a backup');
    return app;
  }

  const pickFixture = async () => buildPickedFile(JSON.stringify(backupV1));

  test('the preview lists the trips before anything is stored', async () => {
    const { readSavedData } = await pickBackup(pickFixture);
    expect(screen.getByText('5 Feb 2027 · 6 legs')).toBeOnTheScreen();
    expect(await readSavedData()).toBeNull();
  });

  test('Add stores the trips', async () => {
    const { readSavedData } = await pickBackup(pickFixture);
    await pressControl('Add');
    expect((await readSavedData()).trips).toHaveLength(2);
  });

  test.each([
    ['follows a write', true, 1],
    ['does not follow a failed write', false, 0],
  ])('"Backup imported" %s', async (_name, isWritable, expectedCount) => {
    const { services } = await pickBackup(pickFixture);
    if (!isWritable) jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Quota exceeded'));
    await pressControl('Add');
    await advanceTime(100);
    expect(screen.queryAllByText('Backup imported')).toHaveLength(expectedCount);
  });

  test('the preview names what cannot be read', async () => {
    await pickBackup(async () => buildPickedFile(JSON.stringify(backupV1).replace('2027-02-11', '2027-02-30')));
    expect(screen.getByText('• Leg 6 of “Family trip 日本”')).toBeOnTheScreen();
  });

  test('a file that cannot be read gets a message', async () => {
    await pickBackup(() => Promise.reject(new Error('Permission denied')));
    expect(screen.getByText(/The file could not be read/)).toBeOnTheScreen();
  });
});

test('the data sources page credits the fonts', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('Data sources');
  expect(await screen.findByText('Noto Sans JP')).toBeOnTheScreen();
});

test('the privacy policy is one tap away', async () => {
  const { getPathname } = await renderApp({ url: '/settings' });
  await pressControl('Privacy policy');
  expect(getPathname()).toBe('/privacy');
});
