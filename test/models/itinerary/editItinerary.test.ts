import { buildItinerary, editItinerary, outlineTrip } from '@/models/itinerary';
import { buildStop, editStop, formatStays, ITINERARY_TERMS, parseStays } from '@/test/support/itineraries';

/** Adds each of `ids` in turn. One that ends with `!` is then made a day trip. */
function addStops(ids) {
  return ids.reduce(
    (itinerary, id) => {
      const newStop = buildStop(id.replace('!', ''));
      const added = editItinerary(itinerary, { kind: 'add', newStop });
      return id.endsWith('!') ? editItinerary(added, { kind: 'make_day_trip', stop: newStop }) : added;
    },
    buildItinerary([], ITINERARY_TERMS),
  );
}

// prettier-ignore
test.each([
  ['a city starts at two nights and an airport at none', ['narita-airport', 'tokyo'], ['narita-airport', 'tokyo: - | -']],
  ['sights near each other share a day', ['kyoto', 'kinkaku-ji', 'arashiyama'], ['kyoto: - | kinkaku-ji arashiyama']],
  ['a fourth sight takes another day', ['kyoto', 'kinkaku-ji', 'arashiyama', 'gion', 'nijo-castle'], ['kyoto: - | kinkaku-ji arashiyama gion | nijo-castle']],
  ['a sight goes to its nearest base', ['tokyo', 'kyoto', 'senso-ji'], ['tokyo: - | senso-ji', 'kyoto: - | -']],
  ['a sight far from every base brings its city', ['tokyo', 'kinkaku-ji'], ['tokyo: - | -', 'kyoto: - | kinkaku-ji']],
  ['a district can be a base', ['narita-airport', 'shinjuku'], ['narita-airport', 'shinjuku: - | -']],
  ['nights grow to fit day trips', ['tokyo', 'nikko!', 'kamakura!', 'hakone!', 'mt-fuji'], ['tokyo: - | nikko | kamakura | hakone | mt-fuji']],
  ['the base after a day trip adds no nights', ['kyoto', 'nara!', 'kyoto'], ['kyoto: - | nara']],
])('adding: %s', (_name, ids, expectedStays) => {
  expect(formatStays(addStops(ids))).toEqual(expectedStays);
});

test('the base that was tapped again adds no nights once the stop between becomes a day trip', () => {
  const itinerary = editStop(addStops(['kyoto', 'nara', 'kyoto']), 'nara', { kind: 'make_day_trip' });
  expect(formatStays(itinerary)).toEqual(['kyoto: - | nara']);
});

// prettier-ignore
test.each([
  ['a moved stay takes its day trips', ['osaka: -', 'hiroshima: - | miyajima'], 'hiroshima', { kind: 'move', step: -1 }, ['hiroshima: - | miyajima', 'osaka: -']],
  ['a moved stay takes the sights on its way out', ['kyoto: -', 'gion', 'kobe: -'], 'kyoto', { kind: 'move', step: 1 }, ['kobe: -', 'kyoto: -', 'gion']],
  ['a replaced base keeps its nights and visits', ['kyoto: - | nara'], 'kyoto', { kind: 'replace', newStop: buildStop('osaka') }, ['osaka: - | nara']],
  ['an inserted city is a stay', ['osaka: -', 'fukuoka'], 'fukuoka', { kind: 'insert_before', newStop: buildStop('hiroshima') }, ['osaka: -', 'hiroshima: - | -', 'fukuoka']],
  ['an inserted sight is on the way', ['osaka: -', 'fukuoka'], 'fukuoka', { kind: 'insert_before', newStop: buildStop('himeji-castle') }, ['osaka: -', 'himeji-castle', 'fukuoka']],
  ['a removal joins two stays at one place', ['tokyo: -', 'hakone: -', 'tokyo: - | nikko'], 'hakone', { kind: 'remove' }, ['tokyo: - | - | nikko']],
  ['a night fewer takes a free day', ['kyoto: - | - | nara'], 'kyoto', { kind: 'remove_night' }, ['kyoto: - | nara']],
  ['a night fewer loses no visit', ['kyoto: gion | nara'], 'kyoto', { kind: 'remove_night' }, ['kyoto: gion nara']],
  ['the visits of a last night become stops on the way', ['himeji: himeji-castle', 'osaka'], 'himeji', { kind: 'remove_night' }, ['himeji', 'himeji-castle', 'osaka']],
  ['a stay made a day trip gives its chosen nights to the base', ['kyoto: -', 'nara: todai-ji', 'osaka'], 'nara', { kind: 'make_day_trip' }, ['kyoto: - | nara todai-ji', 'osaka']],
  ['a visit made a stay keeps the trip’s length', ['tokyo: - | hakone | -'], 'hakone', { kind: 'make_stay' }, ['tokyo: -', 'hakone: -', 'tokyo: -']],
  ['a visit moves to a day of another stay', ['kyoto: nara', 'osaka: - | -'], 'nara', { kind: 'move_visit', dayIndex: 2 }, ['kyoto: -', 'osaka: - | nara']],
  ['a visit moves within its day', ['kyoto: gion nara'], 'nara', { kind: 'move', step: -1 }, ['kyoto: nara gion']],
])('%s', (_name, stayTexts, stopId, edit, expectedStays) => {
  expect(formatStays(editStop(parseStays(stayTexts), stopId, edit))).toEqual(expectedStays);
});

describe('a trip is named after', () => {
  test('the cities of its bases, without airports or day trips', () => {
    const { towns } = outlineTrip(
      parseStays(['narita-airport', 'shinjuku: tokyo-disneyland', 'kyoto: -', 'tokyo']).stays,
    );
    expect(towns.map(({ nameEn }) => nameEn)).toEqual(['Tokyo', 'Kyoto']);
  });

  test('its first, furthest and longest stay if it has many', () => {
    const { stays } = parseStays(['tokyo: -', 'hakone: -', 'kyoto: - | -', 'fukuoka: -', 'osaka: -']);
    expect(outlineTrip(stays)).toMatchObject({ from: { id: 'tokyo' }, to: { id: 'fukuoka' }, via: { id: 'kyoto' } });
  });

  test('those stays in the order of travel', () => {
    const { stays } = parseStays(['tokyo: -', 'hakone: -', 'fukuoka: -', 'osaka: -', 'kyoto: - | -']);
    expect(outlineTrip(stays)).toMatchObject({ via: { id: 'fukuoka' }, to: { id: 'kyoto' } });
  });
});
