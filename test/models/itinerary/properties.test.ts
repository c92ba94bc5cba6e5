import * as fc from 'fast-check';
import * as v from 'valibot';

import { editItinerary, readItinerary } from '@/models/itinerary';
import { legDraftSchema } from '@/models/store/savedDataSchema';
import { buildSavedItinerary, buildStop, GRAND_TOUR, ITINERARY_TERMS } from '@/test/support/itineraries';
import { buildOwnFareLeg } from '@/test/support/savedData';
import { addIsoDays } from '@/utils/dates';

const PLACE_IDS = [
  'tokyo',
  'kyoto',
  'nara',
  'naha',
  'kamikochi',
  'kansai-airport',
  'kinkaku-ji',
  'senso-ji',
  'asakusa',
  'mt-fuji',
  'kawaguchiko',
];
const EDIT_KINDS = [
  'add',
  'add_visit',
  'insert_before',
  'replace',
  'remove',
  'make_day_trip',
  'make_stay',
  'move',
  'move_visit',
  'add_night',
  'remove_night',
  'set_mode',
];

const listStops = ({ stays }) => stays.flatMap(({ base, days }) => [base, ...days.flat()]);

describe('after seeded edits by the day', () => {
  const editArbitrary = fc.record({
    kind: fc.constantFrom(...EDIT_KINDS),
    targetIndex: fc.nat(100),
    placeId: fc.constantFrom(...PLACE_IDS),
    dayIndex: fc.nat(16),
    step: fc.constantFrom(-1, 1),
    mode: fc.constantFrom(undefined, 'flight', 'bus'),
  });

  function applyEdit(itinerary, { targetIndex, placeId, ...edit }) {
    const pickItem = (items) => items[targetIndex % items.length];
    const connection = pickItem(itinerary.connections);
    if (edit.kind === 'set_mode' && !connection) return itinerary;
    return editItinerary(itinerary, {
      ...edit,
      connection,
      stop: pickItem(listStops(itinerary)),
      newStop: buildStop(placeId),
    });
  }

  const savedLegLists = [GRAND_TOUR, ['tokyo: - | nikko', 'kyoto: -', 'tokyo'], []].map(
    (stayTexts) => buildSavedItinerary(stayTexts).legs,
  );
  const itineraries = fc
    .sample(fc.tuple(fc.constantFrom(...savedLegLists), fc.array(editArbitrary, { minLength: 1, maxLength: 12 })), {
      seed: 13,
      numRuns: 80,
    })
    .map(([legs, edits]) => edits.reduce(applyEdit, readItinerary(legs, ITINERARY_TERMS)));

  test('each leg starts at the place where the previous one ended', () => {
    for (const { legs } of itineraries) {
      expect(legs.slice(1).map((leg) => leg.fromPlaceId)).toEqual(legs.slice(0, -1).map((leg) => leg.toPlaceId));
    }
  });

  test('the legs are in date order', () => {
    for (const { legs } of itineraries)
      expect(legs.map(({ date }) => date)).toEqual(legs.map(({ date }) => date).sort());
  });

  test('the legs reach every stop', () => {
    for (const itinerary of itineraries.filter(({ legs }) => legs.length > 0)) {
      const placeIds = itinerary.legs.flatMap(({ fromPlaceId, toPlaceId }) => [fromPlaceId, toPlaceId]);
      expect(new Set(placeIds)).toEqual(new Set(listStops(itinerary).map(({ placeId }) => placeId)));
    }
  });

  test('no stored leg is used twice', () => {
    for (const { legs } of itineraries) {
      const ids = legs.flatMap(({ id }) => id ?? []);
      expect(ids).toEqual([...new Set(ids)]);
    }
  });

  test('every leg can be stored', () => {
    expect(itineraries.flatMap(({ legs }) => legs).filter((leg) => !v.is(legDraftSchema, leg))).toEqual([]);
  });
});

test('any legs, with gaps, loops and typed names, are read as an itinerary with exactly those legs', () => {
  const endArbitrary = fc.constantFrom(
    ...PLACE_IDS.map(buildStop),
    ...['tokyo', 'kyoto', 'kawaguchiko', 'withdrawn-station', null].map((stationId) => ({ stationId, name: 'Hotel' })),
  );
  const legArbitrary = fc
    .tuple(endArbitrary, endArbitrary, fc.integer({ min: -1, max: 4 }))
    .map(([from, to, dayOffset]) => {
      const date = addIsoDays(ITINERARY_TERMS.startDate, dayOffset);
      return buildOwnFareLeg({ from, to, fromPlaceId: from.placeId, toPlaceId: to.placeId, date });
    });
  const property = fc.property(fc.array(legArbitrary, { maxLength: 12 }), (unsortedLegs) => {
    const legs = [...unsortedLegs].sort((first, second) => first.date.localeCompare(second.date));
    expect(readItinerary(legs, ITINERARY_TERMS).legs).toEqual(legs);
  });
  fc.assert(property, { seed: 13, numRuns: 1000 });
});
