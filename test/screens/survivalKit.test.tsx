import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';
import { pressControl, typeText } from '@/test/support/userEvents';

describe('the kit tab', () => {
  const SEARCH_LABEL = 'Search guides, phrases and signs';

  test('a category lists its guides and phrases', async () => {
    await renderApp({ url: '/kit' });
    await pressControl('Lost ticket');
    expect(screen.getByRole('button', { name: /I lost my ticket/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /I have lost my ticket/ })).toBeOnTheScreen();
  });

  test('a search shows guides, phrases and signs', async () => {
    await renderApp({ url: '/kit' });
    await typeText(SEARCH_LABEL, 'refund');
    expect(screen.getByText('My train is delayed or cancelled')).toBeOnTheScreen();
    expect(screen.getByText('Can I get a refund on this ticket?')).toBeOnTheScreen();
    expect(screen.getByText('払い戻し')).toBeOnTheScreen();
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
    await pressControl(/May I keep this ticket/);
    expect(getPathname()).toBe('/help/phrases/keep-ticket');
  });
});

describe('emergency numbers', () => {
  const url = '/help/numbers';

  test('a number opens the dialer', async () => {
    const { services } = await renderApp({ url });
    await pressControl('Call 119');
    expect(services.openUrl).toHaveBeenCalledWith('tel:119');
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
