import { act, fireEvent, screen } from 'expo-router/testing-library';

import { StaffCard } from '@/components/survival/StaffCard';
import { buildChecklistTrip, buildTwoWeekTrip, changeLeg } from '@/test/support/checklistTrips';
import { buildPurchase } from '@/test/support/plannedTrips';
import { finishPlanSearch } from '@/test/support/planScreens';
import { renderApp } from '@/test/support/renderApp';
import { getRideUrl, KYUSHU_TRIP } from '@/test/support/rideTrips';
import { pressControl } from '@/test/support/userEvents';

const CHECKLIST_URL = '/trips/trip-1/checklist';
const TO_KYOTO = ['1 tokyo>kyoto hikari'];

async function renderScreen(savedData, url = CHECKLIST_URL, services = {}) {
  const app = await renderApp({ url, savedData, services });
  await finishPlanSearch();
  return app;
}

const getCheckbox = (name) => screen.getByRole('checkbox', { name });

test('a trip without legs says what to do', async () => {
  await renderScreen(buildChecklistTrip([]));
  expect(screen.getByText('Nothing to do yet')).toBeOnTheScreen();
});

test('a tick is there after a restart', async () => {
  const { services, unmount, readSavedData } = await renderScreen(buildChecklistTrip(TO_KYOTO));
  await pressControl(/^Reserve Tokyo to Kyoto/, 'checkbox');
  await readSavedData();
  unmount();
  await renderScreen(undefined, CHECKLIST_URL, services);
  expect(getCheckbox(/^Reserve Tokyo to Kyoto/)).toBeChecked();
});

test('an item that has moved since it was ticked says so', async () => {
  const checklistTicks = { 'book|tokyo|kyoto|2027-03-06': 'hikari,kyoto,reserved,false||1+0' };
  await renderScreen(buildChecklistTrip(TO_KYOTO, { checklistTicks }));
  expect(screen.getByText('Changed since you ticked it')).toBeOnTheScreen();
});

describe('buying', () => {
  test('ticking a recommended pass stores it as bought, and the list stays in view', async () => {
    const { readSavedData } = await renderScreen(KYUSHU_TRIP);
    await pressControl(/^Buy the JR Kyushu/, 'checkbox');
    expect(getCheckbox(/^Buy the JR Kyushu/)).toBeChecked();
    expect((await readSavedData()).trips[0].purchases).toMatchObject([{ isBought: true }]);
  });

  test('"I’ve bought this" ticks the item', async () => {
    await renderScreen(buildTwoWeekTrip(), '/trips/trip-1/plan');
    await act(async () => fireEvent(screen.getByLabelText(/bought this/), 'valueChange', true));
    await finishPlanSearch();
    await pressControl(/^Checklist/);
    expect(getCheckbox(/^Buy the Japan Rail Pass/)).toBeChecked();
  });

  test.each([
    ['"Buy the pass" has', ['1 tokyo>hakata hikari+sakura', '2 hakata>tokyo sakura+hikari', '3 tokyo>shin-aomori'], 1],
    ['"Don’t buy" lacks', TO_KYOTO, 0],
  ])('the national pass with the verdict %s a link', async (_name, legTexts, linkCount) => {
    await renderScreen(buildChecklistTrip(legTexts, { purchases: [buildPurchase('jrp-ord-7')] }));
    await pressControl(/^Buy the Japan Rail Pass/);
    expect(screen.queryAllByRole('button', { name: /official (site|page)/i })).toHaveLength(linkCount);
  });

  test('a seller’s link says offline that it needs a connection', async () => {
    await renderScreen(buildChecklistTrip(TO_KYOTO), CHECKLIST_URL, { isOnline: async () => false });
    await pressControl(/^Reserve Tokyo to Kyoto/);
    await pressControl('Open smartEX');
    expect(screen.getByText(/A connection is needed/)).toBeOnTheScreen();
  });

  test('a ride’s step to buy tickets opens the ways to book them ahead', async () => {
    const savedData = buildChecklistTrip(TO_KYOTO);
    await renderScreen(savedData, `/ride?tripId=trip-1&legId=${savedData.legs[0].id}`);
    await pressControl('How to book ahead');
    expect(screen.getByText('Open smartEX')).toBeOnTheScreen();
  });

  test('the plan lists a long ticket apart from the fares to pay as you go', async () => {
    await renderScreen(buildChecklistTrip([...TO_KYOTO, '2 kyoto>nara local']), '/trips/trip-1/plan');
    expect(screen.getByText('Tickets for Fri 5 Mar')).toBeOnTheScreen();
    expect(screen.getByText('¥720')).toBeOnTheScreen();
  });

  test('the plan adds up three or more tickets in one line', async () => {
    const legs = ['1 tokyo>kyoto hikari', '2 kyoto>tokyo hikari', '3 tokyo>kyoto hikari'];
    await renderScreen(buildChecklistTrip(legs), '/trips/trip-1/plan');
    expect(screen.getByText('Tickets for 3 rides')).toBeOnTheScreen();
    expect(screen.queryByText('Kyoto to Tokyo')).toBeNull();
  });

  test('the plan calls a pass holder’s seat fee a reservation', async () => {
    // The pass includes six reservations.
    const purchases = [buildPurchase('kyushu-north-3', 1)];
    await renderScreen(
      buildChecklistTrip(Array(4).fill(['1 hakata>kokura sonic', '1 kokura>hakata sonic']).flat(), { purchases }),
      '/trips/trip-1/plan',
    );
    expect(screen.getAllByText('Seat reservations for Fri 5 Mar')).toHaveLength(2);
  });

  test('a bus that the recommended plan takes in place of a train is to be reserved', async () => {
    await renderScreen(buildChecklistTrip(['1 hakata>yufuin yufu'], { isPlanInUse: false }), '/trips/trip-1/checklist');
    expect(screen.getByRole('button', { name: /^Reserve Hakata to Yufuin/ })).toHaveTextContent(/Bus.*All reserved/);
  });

  test('a leg shows its advance fare', async () => {
    await renderScreen(buildChecklistTrip(['1 tokyo>hiroshima hikari+sakura']), '/trips/trip-1');
    expect(screen.getByText(/¥15,390 instead of ¥18,910, if booked by 12 Feb/)).toBeOnTheScreen();
  });

  test('a ride’s gates cover a QR code and a linked IC card', async () => {
    await renderScreen(buildChecklistTrip(TO_KYOTO), getRideUrl(0));
    expect(screen.getAllByText(/scans their QR code or taps their linked IC card/)).toHaveLength(2);
  });
});

test.each([CHECKLIST_URL, '/trips/trip-1', getRideUrl(0)])(
  'Osaka to Hiroshima on 4 May warns of Golden Week at %s',
  async (url) => {
    await renderScreen(buildChecklistTrip(['1 osaka>hiroshima'], { startDate: '2027-05-04', isPlanInUse: false }), url);
    expect(screen.getByText(/Golden Week/)).toBeOnTheScreen();
  },
);

describe('a large suitcase', () => {
  test('is asked about once', async () => {
    await renderScreen(buildChecklistTrip(TO_KYOTO));
    await pressControl('No large suitcase');
    expect(screen.queryByText('Any large suitcase?')).toBeNull();
  });

  test('flags the ride and mentions forwarding', async () => {
    await renderScreen(buildChecklistTrip(TO_KYOTO));
    await pressControl('Yes, a large suitcase');
    expect(screen.getByText('Baggage seat')).toBeOnTheScreen();
    expect(screen.getByText(/about ¥3,200/)).toBeOnTheScreen();
  });

  test('is on the ride’s staff card', async () => {
    await renderScreen(buildChecklistTrip(TO_KYOTO, { hasLargeSuitcase: true }), getRideUrl(0));
    await pressControl(/^Buy the tickets/);
    expect(screen.UNSAFE_getByType(StaffCard).props.ja).toContain('特大荷物スペースつき座席');
  });

  test('turns an unreserved seat into a reserved one in a tap', async () => {
    const savedData = buildChecklistTrip(TO_KYOTO, { hasLargeSuitcase: true, seat: 'unreserved' });
    const { readSavedData } = await renderScreen(savedData, getRideUrl(0));
    await pressControl('Change this leg to reserved seats');
    expect((await readSavedData()).legsByTripId['trip-1'][0].seat).toBe('reserved');
  });
});

describe('the ticket office card', () => {
  const legTexts = [...TO_KYOTO, '3 kyoto>hiroshima nozomi'];

  test('leaves out what is ticked', async () => {
    await renderScreen(buildChecklistTrip(legTexts));
    await pressControl(/^Reserve Tokyo to Kyoto/, 'checkbox');
    await pressControl('Ticket office card');
    expect(screen.getByText(/京都→広島/)).toBeOnTheScreen();
    expect(screen.queryByText(/東京→京都/)).toBeNull();
  });

  test('gives the leg’s own time, and counts an under-six with a seat as a child', async () => {
    const savedData = buildChecklistTrip(legTexts, { adults: 2, infants: 1, seatedInfants: 1 });
    await renderScreen(changeLeg(savedData, 0, { departureTime: '09:03' }));
    await pressControl('Ticket office card');
    expect(screen.getByText(/3月5日（金）.東京 09:03発.大人2名・子ども1名.*ほかに幼児1名/s)).toBeOnTheScreen();
  });
});

test('"Add to calendar" shares the opening of sales, and the ride with its note', async () => {
  const savedData = changeLeg(buildChecklistTrip(TO_KYOTO), 0, { departureTime: '09:03', note: 'Bento; window, left' });
  const { services } = await renderScreen(savedData);
  await pressControl('Add to calendar');
  const [[fileName, text]] = services.files.exportTextFile.mock.calls;
  expect(fileName).toBe('tabifare-calendar-2027-01-15.ics');
  expect(text.match(/^DTSTART.*Z/gm)).toEqual(['DTSTART:20270205T010000Z', 'DTSTART:20270305T000300Z']);
  expect(text.replaceAll('\r\n ', '')).toContain('Bento\\; window\\, left');
});
