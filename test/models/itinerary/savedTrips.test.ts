import { buildLegsEdit, editItinerary, listAffectedLegs, readItinerary } from '@/models/itinerary';
import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';
import {
  buildSavedItinerary,
  buildStop,
  editStop,
  formatLegs,
  formatStays,
  GRAND_TOUR,
  ITINERARY_TERMS,
} from '@/test/support/itineraries';
import { buildSavedTrip } from '@/test/support/plannedTrips';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';

const readLegs = (legs) => readItinerary(legs, ITINERARY_TERMS);

describe('legs to stays', () => {
  test('gives back the stays that made the legs', () => {
    expect(formatStays(readLegs(buildSavedItinerary(GRAND_TOUR).legs))).toEqual(GRAND_TOUR);
  });

  // prettier-ignore
  test.each([
    ['a day out and back is a visit', ['2 kyoto>nara', '2 nara>kyoto', '3 kyoto>tokyo'], ['kyoto: - | nara', 'tokyo']],
    ['so is one whose way back is missing', ['1 kyoto>nara', '2 kyoto>tokyo'], ['kyoto: nara', 'tokyo']],
    ['another station of the town is the same base', ['1 tokyo>shin-osaka', '2 osaka>nara', '2 nara>osaka'], ['tokyo', 'shin-osaka: - | nara']],
    ['a gap between towns shows both', ['1 tokyo>kyoto', '2 himeji>hiroshima'], ['tokyo', 'kyoto: -', 'himeji', 'hiroshima']],
  ])('%s', (_name, legTexts, expectedStays) => {
    expect(formatStays(readLegs(buildSavedTrip(legTexts).legs))).toEqual(expectedStays);
  });

  test('a last stretch is removed with its sight', () => {
    const [outbound, inbound] = buildSavedTrip(['1 shinjuku>kawaguchiko', '1 kawaguchiko>shinjuku']).legs;
    const end = { stationId: 'kawaguchiko', name: 'Kawaguchiko' };
    const buildStretch = (placeIds) => buildOwnFareLeg({ from: end, to: end, date: outbound.date, ...placeIds });
    const legs = [outbound, buildStretch({ toPlaceId: 'mt-fuji' }), buildStretch({ fromPlaceId: 'mt-fuji' }), inbound];
    expect(editStop(readLegs(legs), 'mt-fuji', { kind: 'remove' }).legs).toEqual([]);
  });
});

describe('an edit by the day', () => {
  const [firstLeg, nozomiLeg] = buildSavedTrip(['1 tokyo>kyoto', '3 kyoto>hiroshima nozomi']).legs;
  const chosenLeg = {
    ...nozomiLeg,
    seat: 'green',
    note: 'Window seat',
    plannedSegmentId: 'kyoto~hikari-okayama~shin-osaka~sakura~hiroshima',
  };
  const itinerary = readLegs([firstLeg, chosenLeg]);

  test('moves a later leg with its train, seat, note and planned route', () => {
    expect(editStop(itinerary, 'kyoto', { kind: 'add_night' }).legs).toEqual([
      firstLeg,
      { ...chosenLeg, date: '2027-03-08' },
    ]);
  });

  test('adds a visit as legs of its day', () => {
    const edited = editItinerary(itinerary, { kind: 'add_visit', dayIndex: 1, newStop: buildStop('nara') });
    expect(formatLegs(edited)).toEqual(['1 tokyo>kyoto', '2 kyoto>nara', '2 nara>kyoto', '3 kyoto>hiroshima']);
  });

  test('restores the legs when a stop is moved away and back', () => {
    const moved = editStop(itinerary, 'kyoto', { kind: 'move', step: -1 });
    expect(editStop(moved, 'kyoto', { kind: 'move', step: 1 }).legs).toEqual([firstLeg, chosenLeg]);
  });

  test('keeps the train and the note of a leg that is reversed', () => {
    expect(editStop(itinerary, 'kyoto', { kind: 'move', step: 1 }).legs[1]).toMatchObject({
      segmentId: expect.stringMatching(/^hiroshima~nozomi.*~kyoto$/),
      note: 'Window seat',
    });
  });

  test('prices a leg that it moves into season', () => {
    const { legs } = buildSavedItinerary(['matsumoto', 'kamikochi']);
    const edited = Array.from({ length: 60 }).reduce(
      (current) => editStop(current, 'matsumoto', { kind: 'add_night' }),
      readLegs(legs),
    );
    expect(edited.legs).toMatchObject([{ kind: 'route', date: '2027-05-04' }]);
  });
});

describe('a night added before a pass', () => {
  function addNightInTokyo(tripOverrides) {
    const { trips, legs } = buildClassicTrip([1, 3, 5, 6, 9], tripOverrides);
    return buildLegsEdit({ trip: trips[0], legs }, editStop(readLegs(legs), 'tokyo', { kind: 'add_night' }).legs)
      .fields;
  }

  test.each([
    ['moves one that is still to buy', false, '2027-03-10'],
    ['leaves one that is bought', true, '2027-03-09'],
  ])('%s', (_name, isBought, expectedDate) => {
    const purchases = [{ kind: 'pass', productId: 'kansai-hiroshima', startDate: '2027-03-09', isBought }];
    expect(addNightInTokyo({ purchases, isPlanInUse: true }).purchases).toMatchObject([{ startDate: expectedDate }]);
  });

  test('moves the start of the verdict’s pass', () => {
    expect(addNightInTokyo({ passStartDate: '2027-03-07' }).passStartDate).toBe('2027-03-08');
  });

  test('keeps a length that the traveller chose', () => {
    expect({ ...buildTrip({ passDays: 21 }), ...addNightInTokyo({ passDays: 21 }) }.passDays).toBe(21);
  });
});

test.each([
  ['a booked train that moves', { seatNumber: '12A' }, { kind: 'add_night' }, ['2027-03-07']],
  ['a note that is lost', { note: 'Bento' }, { kind: 'replace', newStop: buildStop('nagoya') }, [null]],
  ['no note that only moves', { note: 'Bento' }, { kind: 'add_night' }, []],
])('the traveller is warned of %s', (_name, fields, edit, expectedDates) => {
  const legs = [buildRouteLeg('tokyo~hikari-okayama~kyoto', 2, fields)];
  const affectedLegs = listAffectedLegs(legs, editStop(readLegs(legs), 'tokyo', edit).legs);
  expect(affectedLegs.map(({ newDate }) => newDate)).toEqual(expectedDates);
});
