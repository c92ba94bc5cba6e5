import { screen } from 'expo-router/testing-library';

import { StaffCard } from '@/components/survival/StaffCard';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { buildChecklistTrip, buildTwoWeekTrip, changeLeg } from '@/test/support/checklistTrips';
import { buildPurchase } from '@/test/support/plannedTrips';
import { finishPlanSearch } from '@/test/support/planScreens';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { getRideUrl } from '@/test/support/rideTrips';
import { pressControl, typeText } from '@/test/support/userEvents';

const TRIP = buildChecklistTrip(['1 tokyo>kyoto hikari', '1 kyoto>nara local', '2 nara>kyoto local']);

async function renderAt(japanTime, savedData = TRIP, url = '/') {
  const getNow = jest.fn(() => new Date(`${japanTime}+09:00`));
  const app = await renderApp({ url, savedData, services: { getNow, isOnline: async () => false } });
  await finishPlanSearch();
  return { ...app, getNow, readLeg: async () => (await app.readSavedData()).legsByTripId['trip-1'][0] };
}

const queryTodayHeading = () => screen.queryByRole('heading', { name: 'Today' });

describe('the Trips list', () => {
  test('before the trip, shows the next checklist item', async () => {
    await renderAt('2027-03-04T23:59');
    expect(screen.getByText('Reserve Tokyo to Kyoto')).toBeOnTheScreen();
    expect(queryTodayHeading()).toBeNull();
  });

  test('turns to Today at midnight in Japan', async () => {
    const { getNow } = await renderAt('2027-03-04T23:59');
    getNow.mockReturnValue(new Date('2027-03-05T00:00+09:00'));
    await advanceTime(30_000);
    expect(queryTodayHeading()).toBeOnTheScreen();
  });

  test('names a ticket to buy for the first gate', async () => {
    await renderAt('2027-03-05T08:00', buildChecklistTrip(['1 takayama>hida-furukawa local']));
    expect(screen.getByText('Fare ticket, Takayama to Hida-Furukawa')).toBeOnTheScreen();
  });

  test('does not repeat a ticket that the checklist has', async () => {
    await renderAt('2027-03-05T08:00');
    expect(screen.getByText('Reserve Tokyo to Kyoto')).toBeOnTheScreen();
    expect(screen.queryByText('Buy the tickets')).toBeNull();
  });

  test('does not repeat the name of a direct train in its frequency', async () => {
    await renderAt('2027-03-05T08:00');
    expect(screen.getByText('Runs about 32 times a day.')).toBeOnTheScreen();
  });

  test('after the trip, has no card', async () => {
    await renderAt('2027-03-07T00:00');
    expect([queryTodayHeading(), screen.queryByText('Checklist')]).toEqual([null, null]);
  });

  test('on day 8, gives the train, the gate, the pass days and tomorrow’s task', async () => {
    await renderAt('2027-03-12T08:00', buildTwoWeekTrip());
    const texts = [
      'Kyoto to Hiroshima',
      'The Hikari runs about 32 times a day.',
      'Put the Japan Rail Pass (Ordinary) in the slot, and take it back.',
      'Japan Rail Pass (Ordinary): 3 days left, counting today',
      'Reserve Hiroshima to Shin-Osaka',
    ];
    expect(texts.filter((text) => !screen.queryByText(text))).toEqual([]);
  });

  test('does not say to buy a pass that is bought', async () => {
    await renderAt(
      '2027-03-10T08:00',
      buildTwoWeekTrip({ purchases: [buildPurchase('jrp-ord-7', 4, { isBought: true })] }),
    );
    expect(screen.getByText('Bought')).toBeOnTheScreen();
    expect(screen.queryByText('Buy the pass')).toBeNull();
  });

  test('has the staff card two taps away', async () => {
    await renderAt('2027-03-05T08:00');
    await pressControl(/^Next ride/);
    await pressControl(/Show to staff/);
    expect(screen.UNSAFE_getByType(StaffCard).props.ja).toContain('東京→京都');
  });

  test('moves on to the next ride once one is marked as ridden', async () => {
    await renderAt('2027-03-05T08:00');
    await pressControl('Mark as ridden');
    expect(screen.getByRole('button', { name: /^Next ride/ })).toHaveTextContent(/Kyoto to Nara/);
  });

  test('brings a ride back with Undo', async () => {
    await renderAt('2027-03-05T08:00');
    await pressControl('Mark as ridden');
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: /^Next ride/ })).toHaveTextContent(/Tokyo to Kyoto/);
  });
});

describe('a leg’s own details', () => {
  async function openForm(savedData = TRIP) {
    const app = await renderAt('2027-03-05T08:00', savedData, getRideUrl(0));
    await pressControl(/^Time, seat and note/);
    return app;
  }

  test('are stored in one form, however they are typed', async () => {
    const { readLeg } = await openForm();
    await typeText('Departure time', '2.03 pm');
    await typeText('Car', '7号車');
    await typeText('Seats', ' 12A ');
    await typeText('Note', 'Fuji is on the right');
    await pressControl('Save');
    expect(await readLeg()).toMatchObject({
      departureTime: '14:03',
      carNumber: '7',
      seatNumber: '12A',
      note: 'Fuji is on the right',
    });
  });

  test('are removed when they are cleared', async () => {
    const { readLeg } = await openForm(changeLeg(TRIP, 0, { departureTime: '14:03' }));
    await typeText('Departure time', '');
    await pressControl('Save');
    expect(await readLeg()).not.toHaveProperty('departureTime');
  });

  test.each([
    ['Departure time', 'Enter a time such as 14:03.', '25:00'],
    ['Note', 'Use 1000 characters or fewer.', 'a'.repeat(MAX_NOTE_LENGTH + 1)],
  ])('a wrong %s says "%s"', async (label, message, text) => {
    await openForm();
    await typeText(label, text);
    await pressControl('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('are not discarded without a question', async () => {
    await openForm();
    await typeText('Note', 'Bento');
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('with a seat, stop the steps from buying the tickets again', async () => {
    await openForm();
    await typeText('Seats', '12A');
    await pressControl('Save');
    expect(screen.getByText('Already booked')).toBeOnTheScreen();
    expect(screen.queryByText('Buy the tickets')).toBeNull();
  });

  test('can be entered from the leg’s menu', async () => {
    await renderAt('2027-01-15T08:00', TRIP, '/trips/trip-1');
    await pressControl('Options for Tokyo to Kyoto');
    await pressControl('Time, seat and note');
    await typeText('Departure time', '903');
    await pressControl('Save');
    expect(screen.getByText('09:03')).toBeOnTheScreen();
  });
});

test('"Something went wrong" opens a guide with the train, stations and seat in its phrases', async () => {
  const savedData = changeLeg(TRIP, 0, { departureTime: '09:03', carNumber: '7', seatNumber: '12A' });
  await renderAt('2027-03-05T12:00', savedData, getRideUrl(0));
  await pressControl('Something went wrong');
  await pressControl('I left something on the train');
  const phrases = [
    '私の列車は、東京から京都までの「ひかり」です。',
    '東京を09:03に出る列車です。',
    '私の席は7号車の12Aです。',
  ];
  expect(phrases.filter((text) => !screen.queryByText(text))).toEqual([]);
});
