import * as fc from 'fast-check';

import { buildSuggestionEdit, countNights, readItinerary, searchSuggestions } from '@/models/itinerary';
import { replaceStays } from '@/models/itinerary/buildItinerary';
import { iterateLoopReversals } from '@/models/itinerary/suggestions/loopReversals';
import { iterateNightMoves } from '@/models/itinerary/suggestions/nightMoves';
import { applyEdit } from '@/models/store/tripEdits';
import { adoptPlan } from '@/models/trips';
import { findAdvice } from '@/test/models/plan/findAdvice';
import { buildSavedItinerary, formatStays, ITINERARY_TERMS } from '@/test/support/itineraries';
import { createTestServices } from '@/test/support/testServices';
import { runTask } from '@/utils/task';

const KYUSHU_TOUR = ['fukuoka: -', 'nagasaki: - | -', 'kumamoto: - | -', 'kagoshima: - | -', 'beppu: -', 'fukuoka'];

const services = createTestServices();
const getAdvice = ({ trip, legs }) => findAdvice(legs, { ...ITINERARY_TERMS, ...trip });

function saveTrip(stayTexts, tripOverrides) {
  const { trips, legs } = buildSavedItinerary(stayTexts, tripOverrides);
  return { trip: trips[0], legs };
}

function listSuggestions(saved, today = ITINERARY_TERMS.today) {
  return runTask(searchSuggestions(readItinerary(saved.legs, saved.trip), { ...saved.trip, today }, getAdvice(saved)));
}

const findSuggestion = (saved, kind) => listSuggestions(saved).find(({ change }) => change.kind === kind);
const listProductIds = ({ plan }) => plan.purchases.map(({ stored }) => stored.productId);

test('moving three nights brings Hokkaido to Kagoshima inside a 7-day pass', () => {
  const saved = saveTrip([
    'new-chitose-airport',
    'sapporo: - | otaru | - | - | -',
    'hakodate: - | -',
    'tokyo: - | - | -',
    'kyoto: - | -',
    'hiroshima: - | -',
    'kagoshima: - | - | - | - | - | -',
    'kagoshima-airport',
  ]);
  const suggestion = findSuggestion(saved, 'move_nights');
  expect(suggestion.change.nightCount).toBe(3);
  expect(suggestion.plan.purchases).toMatchObject([{ product: { days: 7, family: { scope: 'national' } } }]);
});

// Singles are about 21,000 yen, and the 5-day Kansai-Hiroshima Area Pass is 17,000.
test('no more nights are moved than the saving needs', () => {
  const saved = saveTrip(['osaka: -', 'hiroshima: - | - | - | - | -', 'osaka']);
  expect(findSuggestion(saved, 'move_nights').change.nightCount).toBe(1);
});

test('a day trip moves to the nearer base', () => {
  const saved = saveTrip(['nagoya: - | himeji', 'osaka: - | -', 'kansai-airport']);
  expect(formatStays(findSuggestion(saved, 'move_day_trip').itinerary)).toEqual([
    'nagoya: - | -',
    'osaka: - | himeji',
    'kansai-airport',
  ]);
});

test('a loop is reversed to bring its dear legs together', () => {
  const saved = saveTrip([
    'fukuoka: - | nagasaki',
    'kumamoto: - | - | - | - | - | - | - | -',
    'kagoshima: -',
    'fukuoka',
  ]);
  expect(findSuggestion(saved, 'reverse_loop').change.bases).toMatchObject([
    { placeId: 'kagoshima' },
    { placeId: 'kumamoto' },
  ]);
});

test.each([
  ['move_nights', iterateNightMoves],
  ['reverse_loop', iterateLoopReversals],
])('no other change of kind %s saves ¥1,000 a traveller more than the one suggested', (kind, iterateVariants) => {
  const saved = saveTrip([
    'fukuoka: - | nagasaki',
    'kumamoto: - | - | - | - | - | -',
    'kagoshima: - | -',
    'fukuoka: -',
    'hiroshima: -',
    'beppu: -',
    'fukuoka',
  ]);
  const itinerary = readItinerary(saved.legs, saved.trip);
  const totals = [...iterateVariants(itinerary.stays)].map(
    ({ stays }) => getAdvice({ ...saved, legs: runTask(replaceStays(itinerary, stays)).legs }).best.totalYen,
  );
  expect(findSuggestion(saved, kind).plan.totalYen).toBeLessThan(Math.min(...totals) + 1000 * saved.trip.adults);
});

describe('a tour with a night to move', () => {
  test('gets a suggestion that fits it in an All Kyushu pass', () => {
    expect(listProductIds(findSuggestion(saveTrip(KYUSHU_TOUR), 'move_nights'))).toEqual([
      expect.stringMatching(/^kyushu-all-/),
    ]);
  });

  test('gets none that moves a booked train', () => {
    const { trip, legs } = saveTrip(KYUSHU_TOUR);
    expect(listSuggestions({ trip, legs: legs.map((leg) => ({ ...leg, seatNumber: '1A' })) })).toEqual([]);
  });

  test('gets none once it has begun', () => {
    expect(listSuggestions(saveTrip(KYUSHU_TOUR), ITINERARY_TERMS.startDate)).toEqual([]);
  });
});

describe('for seeded trips, a suggestion', () => {
  // From north to south, each base with a day trip.
  const BASES = [
    ['sendai', 'matsushima'],
    ['tokyo', 'nikko'],
    ['kanazawa', 'toyama'],
    ['kyoto', 'nara'],
    ['osaka', 'himeji'],
    ['hiroshima', 'miyajima'],
    ['fukuoka', 'nagasaki'],
    ['kagoshima', 'kumamoto'],
  ];

  const stayArbitrary = ([baseId, visitId]) =>
    fc.tuple(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 5 })).map(([nightCount, visitOffset]) => {
      const days = Array.from({ length: nightCount }, (_, offset) => (offset === visitOffset ? visitId : '-'));
      return `${baseId}: ${days.join(' | ')}`;
    });
  const boughtPass = { kind: 'pass', productId: 'kansai-hiroshima', startDate: '2027-03-10', isBought: true };
  const tripArbitrary = fc.record({
    stayTexts: fc
      .subarray(BASES, { minLength: 3, maxLength: 5 })
      .chain((bases) => fc.tuple(...[...bases, bases[0]].map(stayArbitrary))),
    adults: fc.integer({ min: 1, max: 3 }),
    children: fc.integer({ min: 0, max: 1 }),
    preference: fc.constantFrom('balanced', 'keep_routes', 'lowest_price'),
    purchases: fc.constantFrom([], [], [boughtPass]),
    usesPlan: fc.boolean(),
  });

  const cases = fc.sample(tripArbitrary, { seed: 13, numRuns: 12 }).flatMap(({ stayTexts, usesPlan, ...fields }) => {
    const unplanned = saveTrip(stayTexts, fields);
    const before = usesPlan ? applyEdit(unplanned, adoptPlan(getAdvice(unplanned).best), services) : unplanned;
    return listSuggestions(before).map((suggestion) => ({
      before,
      suggestion,
      after: applyEdit(before, buildSuggestionEdit(before, suggestion), services),
    }));
  });

  test('is found for many of them', () => {
    expect(cases.length).toBeGreaterThanOrEqual(6);
  });

  test('gives exactly the promised total once it is stored', () => {
    for (const { suggestion, after } of cases)
      expect(getAdvice(after).followed.totalYen).toBe(suggestion.plan.totalYen);
  });

  test('gives exactly the promised saving', () => {
    for (const { before, suggestion, after } of cases) {
      expect(getAdvice(before).followed.totalYen - getAdvice(after).followed.totalYen).toBe(suggestion.savingYen);
    }
  });

  test('saves ¥1,000 a traveller or more', () => {
    for (const { before, suggestion } of cases) {
      expect(suggestion.savingYen).toBeGreaterThanOrEqual(1000 * (before.trip.adults + before.trip.children));
    }
  });

  test.each([
    ['last day of travel', ({ legs }) => legs.at(-1).date],
    ['ends', ({ legs }) => [legs[0].fromPlaceId, legs.at(-1).toPlaceId]],
    ['places', ({ legs }) => new Set(legs.map(({ toPlaceId }) => toPlaceId))],
    ['bought purchases', ({ trip }) => trip.purchases.filter(({ isBought }) => isBought)],
  ])('keeps the trip’s %s', (_name, getValue) => {
    for (const { before, after } of cases) expect(getValue(after)).toEqual(getValue(before));
  });

  test('keeps the number of nights, and a night at each stay', () => {
    const summarize = ({ stays }) => [countNights(stays), stays.filter(({ days }) => days.length > 0).length];
    for (const { before, suggestion } of cases) {
      expect(summarize(suggestion.itinerary)).toEqual(summarize(readItinerary(before.legs, before.trip)));
    }
  });
});
