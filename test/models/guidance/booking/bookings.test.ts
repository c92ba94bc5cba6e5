import { itemizeOwedFares } from '@/models/guidance';
import { buildChecklistTrip, readChecklist } from '@/test/support/checklistTrips';

import { NATIONAL_PASS_ID } from '../guides';
import { getBooking, guideJourney } from './rideBookings';

const listSellerIds = ({ remoteSales }) => remoteSales.map(({ seller }) => seller.id);

test.each([
  ['tokyo>kyoto hikari', ['smart-ex']],
  ['kanazawa>tokyo kagayaki', ['jr-east-e-ticket']],
  ['shinjuku>matsumoto azusa', ['jr-east']],
  ['kyoto>kanazawa', ['jr-west']],
  ['hakata>yufuin yufuin-no-mori', ['jr-kyushu']],
  ['shinjuku>hakone-yumoto romancecar', ['odakyu']],
  ['kanazawa>shirakawa-go', ['shirakawa-go-bus']],
])('%s is sold by %j', (journey, sellerIds) => {
  expect(listSellerIds(getBooking(journey))).toEqual(sellerIds);
});

test.each([
  ['tokyo>kyoto hikari', '2027-06-15', '2027-05-15', '10:00'],
  ['tokyo>kyoto hikari', '2027-05-31', '2027-05-01', '10:00'],
  ['osaka-namba>kintetsu-nagoya kintetsu-limited-express', '2027-06-15', '2027-05-15', '10:30'],
  ['asakusa>tobu-nikko tobu-nikko-express', '2027-06-15', '2027-05-15', '09:00'],
  ['kanazawa>shirakawa-go', '2027-06-15', '2027-05-15', null],
])('%s on %s opens on %s at %s', (journey, rideDate, date, time) => {
  expect(getBooking(journey, { date: rideDate }).opening).toEqual({ date, time, isConfirmed: true });
});

test('a subway ride has nothing to book', () => {
  expect(guideJourney('shibuya>asakusa').bookings).toEqual([]);
});

test('a train and a bus on one leg are two bookings', () => {
  const { bookings } = guideJourney('tokyo>shirakawa-go');
  expect(bookings.map(({ isJr }) => isJr)).toEqual([true, false]);
});

test('a pass holder’s Nozomi ticket is sold only at a station', () => {
  expect(getBooking('tokyo>hiroshima nozomi', { passId: NATIONAL_PASS_ID }).canBookRemotely).toBe(false);
});

test('a seat on the national pass links to no site, since that site also sells the pass', () => {
  expect(getBooking('tokyo>kyoto hikari', { passId: NATIONAL_PASS_ID }).remoteSales).toMatchObject([{ url: null }]);
});

describe('risks', () => {
  test.each([
    ['shin-osaka>hiroshima sakura', '2027-05-04', [{ kind: 'peak', peak: 'golden_week' }]],
    ['shin-osaka>hiroshima nozomi', '2027-05-04', [{ kind: 'peak' }, { kind: 'all_reserved', isForecast: true }]],
    [
      'shin-osaka>hiroshima nozomi',
      '2027-03-21',
      [{ peak: 'long_weekend' }, { kind: 'all_reserved', isForecast: false }],
    ],
    ['shin-osaka>hiroshima sakura', '2027-06-15', []],
    ['tokyo>shin-aomori hayabusa', '2027-06-15', [{ kind: 'all_reserved' }]],
    ['hakata>yufuin yufuin-no-mori', '2027-06-15', [{ kind: 'sells_out' }, { kind: 'all_reserved' }]],
    ['kanazawa>shirakawa-go', '2027-06-15', [{ kind: 'sells_out' }, { kind: 'all_reserved' }]],
  ])('%s on %s', (journey, date, risks) => {
    expect(getBooking(journey, { date }).risks).toMatchObject(risks);
  });

  test('an unreserved seat on a pass needs no booking on an ordinary day', () => {
    expect(getBooking('shin-osaka>hiroshima sakura', { seat: 'unreserved', passId: NATIONAL_PASS_ID })).toBeUndefined();
  });

  test('an unreserved seat on a pass should become a reserved one in Golden Week', () => {
    const options = { seat: 'unreserved', passId: NATIONAL_PASS_ID, date: '2027-05-04' };
    expect(getBooking('shin-osaka>hiroshima sakura', options).advisesReservedSeat).toBe(true);
  });
});

describe('a large suitcase', () => {
  test.each([
    ['tokyo>kyoto hikari', true],
    ['hakata>kumamoto sakura', true],
    ['takeo-onsen>nagasaki kamome', true],
    ['tokyo>kanazawa kagayaki', false],
    ['kansai-airport>kyoto haruka', false],
  ])('on %s needs a baggage seat: %s', (journey, needsBaggageSeat) => {
    expect(getBooking(journey, { hasLargeSuitcase: true }).trains.map((train) => train.needsBaggageSeat)).toEqual([
      needsBaggageSeat,
    ]);
  });

  test('is not assumed before the traveller has answered', () => {
    expect(getBooking('tokyo>kyoto hikari', { hasLargeSuitcase: null }).trains[0].needsBaggageSeat).toBe(false);
  });

  test('rules out an unreserved seat', () => {
    expect(getBooking('tokyo>kyoto hikari', { hasLargeSuitcase: true, seat: 'unreserved' }).advisesReservedSeat).toBe(
      true,
    );
  });
});

describe('the gates of an e-ticket', () => {
  const listNotes = (...input) =>
    guideJourney(...input).steps.flatMap(({ notes = [] }) => notes.filter(({ kind }) => kind.startsWith('e_ticket')));

  test('smartEX takes a QR code at both ends', () => {
    expect(listNotes('tokyo>kyoto hikari')).toEqual(Array(2).fill({ kind: 'e_ticket', acceptsQrCode: true }));
  });

  test('JR East takes only a linked IC card', () => {
    expect(listNotes('tokyo>kanazawa kagayaki')).toEqual(Array(2).fill({ kind: 'e_ticket', acceptsQrCode: false }));
  });

  test('a connecting local train is paid for by IC card', () => {
    expect(listNotes('shinjuku>kyoto hikari')).toMatchObject([
      { kind: 'e_ticket_connection', connectsByIcCard: true },
      { kind: 'e_ticket_transfer', connectsByIcCard: true },
      { kind: 'e_ticket' },
    ]);
  });

  test('a connection beyond the IC area needs a paper ticket', () => {
    expect(listNotes('shin-osaka>kochi').at(-1)).toEqual({ kind: 'e_ticket_connection', connectsByIcCard: false });
  });

  test('a ride on a pass has none', () => {
    expect(listNotes('tokyo>kyoto hikari', { passId: NATIONAL_PASS_ID })).toEqual([]);
  });
});

test('a plan’s owed fares divide into its long tickets and the rest', () => {
  const { plan, trip } = readChecklist(
    buildChecklistTrip(['1 tokyo>kyoto hikari', '2 kyoto>nara local'], { adults: 2 }),
  );
  const { paidBookings, otherYen } = itemizeOwedFares(plan, { party: trip, paysByIcCard: true });
  expect([paidBookings.map(({ partyYen }) => partyYen), otherYen]).toEqual([[2 * 13_850], 2 * 720]);
});
