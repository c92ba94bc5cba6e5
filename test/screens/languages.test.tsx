import { act, screen } from 'expo-router/testing-library';

import { buildChecklistTrip } from '@/test/support/checklistTrips';
import { buildClassicTrip } from '@/test/support/classicTrip';
import { buildPurchase } from '@/test/support/plannedTrips';
import { finishPlanSearch } from '@/test/support/planScreens';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { TOKYO_TO_KYOTO } from '@/test/support/rideTrips';
import { pressControl, pressElement, typeText } from '@/test/support/userEvents';

/** A stand-in for the device's languages, which a test can change. */
function createLanguageService(languageTag: string) {
  const listeners = new Set<() => void>();
  return {
    listTags: () => [languageTag],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async changeTag(newTag: string) {
      languageTag = newTag;
      await act(async () => listeners.forEach((listener) => listener()));
      await advanceTime();
    },
  };
}

async function renderOnDevice(languageTag: string, { services, ...options }) {
  const app = await renderApp({ ...options, services: { ...services, languages: createLanguageService(languageTag) } });
  // The catalogues load before the screen's module.
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) await advanceTime();
  return app;
}

const getLanguageRow = (languageName: string) => screen.getByRole('button', { name: new RegExp(`^${languageName}`) });

test('the language follows the device', async () => {
  await renderOnDevice('zh-HK', { url: '/settings' });
  expect(getLanguageRow('繁體中文')).toBeVisible();
});

test('a stored language outranks the device', async () => {
  await renderOnDevice('zh-HK', { url: '/settings', savedData: { settings: { language: 'ko' } } });
  expect(getLanguageRow('한국어')).toBeVisible();
});

test('a stored language that this version lacks gives way to the device', async () => {
  await renderOnDevice('zh-CN', { url: '/settings', savedData: { settings: { language: 'th' } } });
  expect(getLanguageRow('简体中文')).toBeVisible();
});

test('a language chosen in Settings shows at once, and is stored', async () => {
  const app = await renderOnDevice('en-GB', { url: '/settings' });
  await pressControl(/^English/);
  await pressControl('한국어', 'radio');
  expect(screen.getByRole('heading', { name: '설정' })).toBeVisible();
  expect((await app.readSavedData()).settings.language).toBe('ko');
});

test('Settings can return to the language of the device', async () => {
  const app = await renderOnDevice('ko-KR', { url: '/settings', savedData: { settings: { language: 'en' } } });
  await pressControl(/^English/);
  await pressControl('Same as this device', 'radio');
  expect(getLanguageRow('한국어')).toBeVisible();
  expect((await app.readSavedData()).settings.language).toBeNull();
});

test('a change of language keeps what is typed in an open form', async () => {
  const app = await renderOnDevice('en-GB', { url: '/trips/new' });
  await typeText('Trip name', 'Honeymoon');
  await app.services.languages.changeTag('ko-KR');
  expect(screen.queryByLabelText('Trip name')).toBeNull();
  expect(screen.getByDisplayValue('Honeymoon')).toBeVisible();
});

test.each([
  ['damaged', '{"trips":'],
  ['from a newer version', '{"formatVersion":999}'],
])('the chosen language still applies when the saved data is %s', async (_name, storedText) => {
  const firstLaunch = await renderOnDevice('en-GB', { savedData: { settings: { language: 'ko' } } });
  firstLaunch.unmount();
  await renderOnDevice('en-GB', { savedData: storedText, services: { storage: firstLaunch.services.storage } });
  expect(screen.getAllByRole('button', { name: /[가-힣]/ })).not.toHaveLength(0);
});

test('the home currency starts as that of the language', async () => {
  await renderOnDevice('ko-KR', { url: '/settings' });
  await pressElement(screen.getByRole('radio', { checked: false }));
  expect(screen.getByLabelText(/KRW/)).toBeVisible();
});

test('a ride names its stations in the language, in Japanese and romanised', async () => {
  await renderOnDevice('ko-KR', { url: '/ride?segmentId=tokyo~nozomi~kyoto' });
  expect(screen.getByText('교토')).toBeVisible();
  expect(screen.getByText('京都 Kyoto')).toBeVisible();
});

test('a train not to board is named in the language and as its sign shows it', async () => {
  const savedData = { settings: { passChoice: { kind: 'pass', passId: 'japan-rail-pass-ordinary' } } };
  await renderOnDevice('ko-KR', { url: `/ride?segmentId=${TOKYO_TO_KYOTO}`, savedData });
  expect(screen.getByText('노조미(NOZOMI)는 타지 마세요')).toBeVisible();
});

test('the ticket office card names the pass in Japanese', async () => {
  const savedData = buildChecklistTrip(['1 tokyo>kyoto hikari'], { purchases: [buildPurchase('jrp-ord-7', 1)] });
  await renderOnDevice('en-GB', { url: '/trips/trip-1/checklist', savedData });
  await finishPlanSearch();
  await pressControl('Ticket office card');
  expect(screen.getByText(/「ジャパン・レール・パス（普通車用）」を使用/)).toBeOnTheScreen();
});

test.each([
  ['en-GB', /for 1 adult/],
  ['ko-KR', /어른 1\u2060명/],
  ['zh-TW', /\d\u2060日\u2060圓/],
  ['zh-CN', /\d\u2060日\u2060元/],
])('a trip shows its plurals, dates and amounts in %s with only the Intl of Hermes', async (tag, expectedText) => {
  await renderOnDevice(tag, { url: '/trips/trip-1', savedData: buildClassicTrip() });
  await advanceTime(1000);
  expect(Intl.ListFormat).toBeUndefined();
  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
});
