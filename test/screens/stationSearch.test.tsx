import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';
import { pressFirstControl, typeText } from '@/test/support/userEvents';

async function searchDestination(fromStationId, query) {
  await renderApp({ url: `/checker?from=${fromStationId}` });
  await pressFirstControl(/^To: /);
  await typeText('Search stations', query);
}

test('a chosen sight keeps its name, and shows its stop', async () => {
  await searchDestination('kyoto', 'golden pavilion');
  await pressFirstControl(/^Kinkaku-ji/);
  expect(screen.getByRole('button', { name: 'To: Kinkaku-ji' })).toHaveTextContent(/Stop: Kinkakuji-michi/);
});

test('the namesake near the other end comes first', async () => {
  await searchDestination('hakodate', '元町');
  expect(screen.getAllByRole('button', { name: /Motomachi/ })[0]).toHaveTextContent(/^Hakodate Motomachi/);
});

test('a place beyond the network says which part is not in the fare', async () => {
  await searchDestination('shuri', 'Ishigaki');
  expect(screen.getByText('The flight between Naha Airport and Ishigaki Island is not in the fare.')).toBeOnTheScreen();
});

test('an unknown name is called not covered', async () => {
  await searchDestination('tokyo', 'Seoul');
  expect(screen.getByText('Not covered')).toBeOnTheScreen();
});

test('a similar name is not passed off as the typed one', async () => {
  await searchDestination('tokyo', 'Kushiro Zoo');
  expect(screen.getByText('“Kushiro Zoo” is not covered. Similar names:')).toBeOnTheScreen();
});
