import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';
import { pressControl } from '@/test/support/userEvents';

async function pasteText(text) {
  const view = await renderApp({ url: '/paste', services: { readClipboardText: async () => text } });
  await pressControl('Paste');
  await pressControl('Read my itinerary');
  return view;
}

test('a stop shows the words that it came from', async () => {
  await pasteText('東京 2泊\n京都 2泊');
  expect(screen.getByText('“京都 2泊”')).toBeOnTheScreen();
});

test('a stop quotes only the clause that names it', async () => {
  await pasteText('Tokyo for 3 nights, then Kyoto for 2 nights. We fly home from Osaka.');
  expect(screen.getByText('“then Kyoto for 2 nights”')).toBeOnTheScreen();
});

test('an ambiguous date is asked about', async () => {
  await pasteText('4/5 Tokyo 3 nights, then Kyoto 2 nights');
  await pressControl('Tue 4 May 2027');
  expect(screen.getByRole('status')).toHaveTextContent(/From 4 May/);
});

test('a doubtful stop is confirmed in one tap', async () => {
  await pasteText('Day 1: Kyoto\nDay 2: Hiroshma, 1 night');
  expect(screen.getByText('Did you mean Hiroshima?')).toBeOnTheScreen();
  await pressControl('Yes');
  expect(screen.queryByText(/to check/)).toBeNull();
});

test('a place that was left out is added in one tap', async () => {
  await pasteText('Day 1: Osaka\nDay 2: Osaka, maybe Kobe\nDay 3: Kyoto, 1 night');
  await pressControl('Add Kobe');
  expect(screen.getByText(/^Back to Osaka/)).toBeOnTheScreen();
});

test('a place that the text drops later can be put back', async () => {
  await pasteText('Day 1: Osaka\nDay 2: Nara\nDay 3: Kyoto, 1 night\nactually, scrap Nara');
  expect(screen.getByText('Left out: your text drops it later')).toBeOnTheScreen();
  await pressControl('Add Nara');
  expect(screen.getByText(/^Back to Osaka/)).toBeOnTheScreen();
});

test('the trip is saved for the party in the text', async () => {
  const { readSavedData } = await pasteText('3 adults and a child\nTokyo 2 nights, Kyoto 2 nights');
  expect(screen.getByText(/^Read as a trip for 3 adults and 1 child/)).toBeOnTheScreen();
  await pressControl('Save as a trip');
  expect((await readSavedData()).trips).toMatchObject([{ adults: 3, children: 1 }]);
});

test('the text is still there to edit', async () => {
  await pasteText('Tokyo 2 nights, Kyoto 2 nights');
  await pressControl('Edit the text');
  expect(screen.getByLabelText('Your itinerary')).toHaveDisplayValue('Tokyo 2 nights, Kyoto 2 nights');
});

test.each([
  ['without places', 'Buy socks and an adaptor', /no places/],
  ['with too many legs', 'Tokyo 1 night\nKyoto 1 night\n'.repeat(110), /more than the 200 legs/],
])('a text %s gets a message', async (_name, text, expectedMessage) => {
  await pasteText(text);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a refused clipboard says how to paste by hand', async () => {
  await renderApp({ url: '/paste', services: { readClipboardText: () => Promise.reject(new Error('Denied')) } });
  await pressControl('Paste');
  expect(screen.getByRole('alert')).toHaveTextContent(/press and hold the box/);
});

test('a clipboard over the length limit is refused as it is pasted', async () => {
  await renderApp({ url: '/paste', services: { readClipboardText: async () => 'Tokyo, '.repeat(8000) } });
  await pressControl('Paste');
  expect(screen.getByRole('alert')).toHaveTextContent(/over 50,000 characters/);
});
