import { screen } from 'expo-router/testing-library';

import { buildClassicTrip } from '@/test/support/classicTrip';
import { buildSavedItinerary } from '@/test/support/itineraries';
import { finishPlanSearch } from '@/test/support/planScreens';
import { renderApp } from '@/test/support/renderApp';
import { pressControl, pressFirstControl, typeText } from '@/test/support/userEvents';

async function tapStops(names) {
  const view = await renderApp({ url: '/quick' });
  for (const name of names) await pressControl(`Add ${name}`);
  return view;
}

const listDates = ({ legsByTripId }) => legsByTripId['trip-1'].map(({ date }) => date);

describe('a quick verdict', () => {
  test('is saved as a named trip with dated legs between places', async () => {
    const { readSavedData } = await tapStops(['Tokyo', 'Kyoto']);
    await pressControl('Save as a trip');
    const { trips, legsByTripId } = await readSavedData();
    expect(trips).toMatchObject([{ name: 'Tokyo and Kyoto', startDate: '2027-02-12' }]);
    expect(legsByTripId[trips[0].id]).toMatchObject([{ fromPlaceId: 'tokyo', toPlaceId: 'kyoto', date: '2027-02-14' }]);
  });

  test('makes the last stop a day trip in one tap', async () => {
    await tapStops(['Kyoto', 'Nara']);
    await pressControl('Nara: make it a day trip');
    expect(screen.getByText(/^Back to Kyoto · ¥/)).toBeOnTheScreen();
  });

  test('says why the base is not added twice', async () => {
    await tapStops(['Tokyo', 'Mt Fuji', 'Tokyo']);
    expect(screen.getByText(/Tokyo is already your base/)).toBeOnTheScreen();
  });

  test('says why there is no answer after a removal', async () => {
    await tapStops(['Tokyo', 'Kyoto', 'Tokyo']);
    await pressControl('Options for Kyoto');
    await pressControl('Remove');
    expect(screen.getByText(/Add another stop to see what to buy/)).toBeOnTheScreen();
  });

  test('undoes the last change', async () => {
    await tapStops(['Tokyo', 'Kyoto']);
    await pressControl('Undo the last change');
    expect(screen.getByText('Where next from Tokyo?')).toBeOnTheScreen();
  });

  test('says that its answer leaves out a flight', async () => {
    await tapStops(['Tokyo', 'Kyoto', 'Fukuoka']);
    await pressControl(/^Sakura/);
    await pressControl('Flight', 'radio');
    expect(screen.getByRole('status')).toHaveTextContent(/Japan Rail Pass.*1 fare not counted/);
  });
});

describe('Edit days', () => {
  const renderEditor = (savedData = buildClassicTrip([1, 3, 5])) => renderApp({ url: '/trips/trip-1/days', savedData });

  test('adds a place to a day', async () => {
    const { readSavedData } = await renderEditor();
    await pressControl('Add a place to day 4');
    await typeText('Search stations', 'Kinkakuji');
    await pressFirstControl(/^Kinkaku-ji/);
    await pressControl('Save changes');
    expect((await readSavedData()).legsByTripId['trip-1'].slice(2, 4)).toMatchObject([
      { toPlaceId: 'kinkaku-ji', date: '2027-03-08' },
      { fromPlaceId: 'kinkaku-ji', date: '2027-03-08' },
    ]);
  });

  test('is reverted by Undo after it is saved', async () => {
    const { readSavedData } = await renderEditor();
    await pressControl('Fewer nights at Tokyo');
    await pressControl('Save changes');
    expect(listDates(await readSavedData())).toEqual(['2027-03-05', '2027-03-06', '2027-03-08']);
    await pressControl('Undo');
    expect(listDates(await readSavedData())).toEqual(['2027-03-05', '2027-03-07', '2027-03-09']);
  });

  test('asks before it moves a booked train', async () => {
    const { trips, legs } = buildClassicTrip([1, 3]);
    await renderEditor({ trips, legs: [legs[0], { ...legs[1], seatNumber: '12A' }] });
    await pressControl('More nights at Tokyo');
    await pressControl('Save changes');
    expect(screen.getByText(/Tokyo to Kyoto moves from Sun 7 Mar to Mon 8 Mar/)).toBeOnTheScreen();
  });
});

describe('a suggestion', () => {
  async function applySuggestion(url) {
    const savedData = buildSavedItinerary(['osaka: -', 'hiroshima: - | - | - | - | -', 'osaka']);
    const view = await renderApp({ url, savedData });
    // The search for suggestions starts when the search for the plan has ended.
    await finishPlanSearch();
    await finishPlanSearch();
    await pressControl(/^A change saves/);
    await pressControl('Apply: Move 1 night to Osaka');
    await finishPlanSearch();
    return view;
  }

  test.each(['/trips/trip-1', '/trips/trip-1/days'])('at %s gives its plan', async (url) => {
    await applySuggestion(url);
    expect(screen.getByRole('heading', { name: 'Kansai-Hiroshima Area Pass, 5 days' })).toBeOnTheScreen();
  });

  test('is undone in one tap', async () => {
    const { readSavedData } = await applySuggestion('/trips/trip-1');
    await pressControl('Undo');
    expect(listDates(await readSavedData())).toEqual(['2027-03-06', '2027-03-11']);
  });
});
