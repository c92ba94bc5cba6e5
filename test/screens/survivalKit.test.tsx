import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';
import { pressControl, typeText } from '@/test/support/userEvents';
import { buildRideParams } from '@/utils/rideContext';

describe('the kit tab', () => {
  const SEARCH_LABEL = 'Search guides, phrases and signs';

  test('a category lists its guides and phrases', async () => {
    await renderApp({ url: '/kit' });
    await pressControl('Lost ticket');
    expect(screen.getByRole('button', { name: /I lost my ticket/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^I have lost my ticket/ })).toBeOnTheScreen();
  });

  test('a search shows guides, phrases and signs', async () => {
    await renderApp({ url: '/kit' });
    await typeText(SEARCH_LABEL, 'refund');
    expect(screen.getByText('My train is delayed or cancelled')).toBeOnTheScreen();
    expect(screen.getByText('Can I get a refund on this ticket?')).toBeOnTheScreen();
    expect(screen.getByText('払い戻し')).toBeOnTheScreen();
  });

  test.each(['refund', 'asdfgh'])('the emergency banner stays during a search for "%s"', async (query) => {
    await renderApp({ url: '/kit' });
    await typeText(SEARCH_LABEL, query);
    expect(screen.getByRole('button', { name: /^Emergency numbers/ })).toBeOnTheScreen();
  });

  test('a search for 911 leads to Japan’s numbers', async () => {
    const { getPathname } = await renderApp({ url: '/kit' });
    await typeText(SEARCH_LABEL, '911');
    await pressControl(/In Japan, call 119 or 110/);
    expect(getPathname()).toBe('/help/numbers');
  });

  test('a phrase in the search results opens its staff card in one tap', async () => {
    await renderApp({ url: '/kit' });
    await typeText(SEARCH_LABEL, 'bathroom');
    await pressControl('Show to staff: Where is the toilet?');
    expect(screen.getByRole('radio', { name: /To the left/ })).toBeOnTheScreen();
  });

  test('the three newest starred phrases are shown, and the others on request', async () => {
    await renderApp({ url: '/kit', savedData: { starredPhraseIds: ['where-toilet', 'fire', 'how-much', 'fever'] } });
    expect(screen.queryByText('Where is the toilet?')).toBeNull();
    await pressControl('See all 4');
    expect(screen.getByText('Where is the toilet?')).toBeOnTheScreen();
  });

  test('a search without a match leads back to the categories', async () => {
    await renderApp({ url: '/kit' });
    await typeText(SEARCH_LABEL, 'asdfgh');
    await pressControl('Show all topics');
    expect(screen.getByRole('button', { name: 'Medical' })).toBeOnTheScreen();
  });

  test('the starred list skips an id that this release lacks', async () => {
    await renderApp({ url: '/kit', savedData: { starredPhraseIds: ['from-a-later-release', 'where-toilet'] } });
    expect(screen.getByText('Where is the toilet?')).toBeOnTheScreen();
  });
});

describe('a guide', () => {
  const url = '/help/guides/lost-paper-ticket';

  test('keeps a done step after a restart', async () => {
    const { services, unmount } = await renderApp({ url });
    await pressControl(/^Step 2/, 'checkbox');
    unmount();
    await renderApp({ url, services });
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Step 2: Tell staff straight away');
  });

  test('clears its done steps', async () => {
    await renderApp({ url, savedData: { guideProgress: { 'lost-paper-ticket': [0, 1] } } });
    expect(screen.getByText('2 of 5 steps done')).toBeOnTheScreen();
    await pressControl('Clear ticks');
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(5);
  });

  test('opens an inline phrase', async () => {
    const { getPathname } = await renderApp({ url });
    await pressControl(/^May I keep this ticket/);
    expect(getPathname()).toBe('/help/phrases/keep-ticket');
  });

  test('about a collapse asks someone to call an ambulance', async () => {
    await renderApp({ url: '/help/guides/someone-collapsed' });
    await pressControl('Ask someone to call 119');
    expect(screen.getByText('119番に電話して、救急車を呼んでください。')).toBeOnTheScreen();
  });
});

describe('a ride’s context', () => {
  const rideQuery = new URLSearchParams(
    buildRideParams({
      train: { nameEn: 'Hikari', nameJa: 'ひかり' },
      from: { nameEn: 'Tokyo', nameJa: '東京' },
      to: { nameEn: 'Kyoto', nameJa: '京都' },
      time: '14:03',
      car: '7',
      seat: '12A',
    }),
  );

  test('fills the train, stations, time and seat of a guide’s phrases', async () => {
    await renderApp({ url: `/help/guides/left-on-train?${rideQuery}` });
    expect(screen.getByText('私の列車は、東京から京都までの「ひかり」です。')).toBeOnTheScreen();
    expect(screen.getByText('東京を14:03に出る列車です。')).toBeOnTheScreen();
    expect(screen.getByText('私の席は7号車の12Aです。')).toBeOnTheScreen();
  });

  test('is carried from a category through a guide to a phrase', async () => {
    await renderApp({ url: `/help/categories/lost-ticket?${rideQuery}` });
    await pressControl(/^I lost my ticket/);
    await pressControl(/^I got on at Tokyo/);
    expect(screen.getByText('Tokyo kara norimashita.')).toBeOnTheScreen();
  });

  test('prefills a response to staff, which can still name another station', async () => {
    await renderApp({ url: `/help/phrases/lost-ticket?${rideQuery}` });
    await pressControl('Show to staff');
    await pressControl(/At which station did you get on/, 'radio');
    expect(screen.getByRole('button', { name: 'I got on at Tokyo.' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I got on at ____.' })).toBeOnTheScreen();
  });
});

describe('emergency numbers', () => {
  const url = '/help/numbers';

  test('a number opens the dialer', async () => {
    const { services } = await renderApp({ url });
    await pressControl('Call 119');
    expect(services.openUrl).toHaveBeenCalledWith('tel:119');
  });

  test('first aid is one tap away', async () => {
    const { getPathname } = await renderApp({ url });
    await pressControl(/Someone has collapsed/);
    expect(getPathname()).toBe('/help/guides/someone-collapsed');
  });

  test('a device that cannot dial says to ask someone', async () => {
    await renderApp({ url, services: { openUrl: () => Promise.reject(new Error('No dialer')) } });
    await pressControl('Call 110');
    expect(screen.getByRole('alert')).toHaveTextContent(/Ask someone to call for you/);
  });

  test('"Ask someone to call" shows the request in Japanese', async () => {
    await renderApp({ url });
    await pressControl('Ask someone to call 110');
    expect(screen.getByText('110番に電話して、警察を呼んでください。')).toBeOnTheScreen();
  });
});

describe.each([
  ['damaged', { savedData: '{"trips":' }],
  ['newer', { savedData: '{"formatVersion":999}' }],
  ['blocked', { services: { storage: { getItem: () => Promise.reject(new Error('Access denied')) } } }],
])('with %s saved data', (_name, options) => {
  test('119 can be dialled from the kit tab', async () => {
    const { services } = await renderApp({ url: '/kit', ...options });
    await pressControl(/^Emergency numbers/);
    await pressControl('Call 119');
    expect(services.openUrl).toHaveBeenCalledWith('tel:119');
  });

  test('a phrase with a station reaches its staff card', async () => {
    await renderApp({ url: '/help/categories/gate-problem', ...options });
    await pressControl('Show to staff: I got on at ____.');
    await typeText('Search stations', 'Inuboh');
    await pressControl(/^Use “Inuboh”/);
    expect(screen.getByText('Inubohから乗りました。')).toBeOnTheScreen();
  });

  test('a guide takes a tick and says that it is not saved', async () => {
    await renderApp({ url: '/help/guides/gate-closed', ...options });
    await pressControl(/^Step 1/, 'checkbox');
    expect(screen.getByText('1 of 5 steps done')).toBeOnTheScreen();
    expect(screen.getByText('Ticks are not saved')).toBeOnTheScreen();
  });

  test('a star is refused with the reason', async () => {
    await renderApp({ url: '/help/phrases/where-toilet', ...options });
    await pressControl('Star this phrase');
    expect(await screen.findByText(/A star cannot be saved/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove star' })).toBeNull();
  });
});

test('the signs screen switches between groups', async () => {
  await renderApp({ url: '/help/signs' });
  await pressControl('Cars and seats', 'radio');
  expect(screen.getByText('自由席')).toBeOnTheScreen();
});

test.each([
  ['categories', 'topic'],
  ['guides', 'guide'],
  ['phrases', 'phrase'],
])('an unknown id under /help/%s shows the missing screen', async (directory, subject) => {
  await renderApp({ url: `/help/${directory}/constructor` });
  expect(screen.getByText(`We can’t find this ${subject}`)).toBeOnTheScreen();
});
