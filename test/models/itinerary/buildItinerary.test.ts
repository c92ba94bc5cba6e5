import { editItinerary, groupPastedStops, buildItinerary, parseItinerary } from '@/models/itinerary';
import { findOverloadedDays } from '@/models/itinerary/overloadedDays';
import { assessInSteps, isSameStationWalk } from '@/models/trips';
import {
  buildStop,
  formatLegs,
  formatStays,
  GRAND_TOUR,
  ITINERARY_TERMS,
  parseStays,
} from '@/test/support/itineraries';
import { runTask } from '@/utils/task';

function setFirstMode(stayTexts, mode) {
  const itinerary = parseStays(stayTexts);
  return editItinerary(itinerary, { kind: 'set_mode', connection: itinerary.connections[0], mode });
}

describe('stays to legs', () => {
  test('each move is dated by the nights before it', () => {
    expect(formatLegs(parseStays(['narita-airport', 'tokyo: - | -', 'kyoto: -', 'osaka']))).toEqual([
      '1 narita-airport>tokyo',
      '3 tokyo>kyoto',
      '4 kyoto>osaka',
    ]);
  });

  test('the visits of a day chain from the base and back', () => {
    expect(formatLegs(parseStays(['kyoto: - | kinkaku-ji arashiyama']))).toEqual([
      '2 kyoto>kinkaku-ji',
      '2 kinkaku-ji>arashiyama',
      '2 arashiyama>kyoto',
    ]);
  });

  test('the way back from a day’s only visit is its return', () => {
    expect(parseStays(['kyoto: nara']).legs.map(({ isReturn }) => isReturn)).toEqual([false, true]);
  });

  test('two stays at one place have no leg between them', () => {
    expect(parseStays(['tokyo: -', 'tokyo: -']).legs).toEqual([]);
  });

  test('a leg uses the station of its place that suits it', () => {
    expect(parseStays(['hiroshima', 'osaka']).legs).toMatchObject([{ toStationId: 'shin-osaka', toPlaceId: 'osaka' }]);
  });

  test('seats follow the class', () => {
    expect(parseStays(['tokyo', 'kyoto'], { passClass: 'green' }).legs).toMatchObject([{ seat: 'green' }]);
  });

  test('two places that share a station are a walk apart', () => {
    expect(parseStays(['asakusa', 'senso-ji']).legs.map(isSameStationWalk)).toEqual([true]);
  });
});

describe('a leg without a fare', () => {
  test.each([
    ['a stated flight', () => setFirstMode(['tokyo', 'sapporo'], 'flight'), 'flight'],
    ['a stated bus that the network lacks', () => setFirstMode(['tokyo', 'fukuoka'], 'bus'), 'bus'],
    ['the way between two distant airports', () => parseStays(['itami-airport', 'new-chitose-airport']), 'flight'],
    ['a last stretch beyond the network', () => parseStays(['kawaguchiko', 'mt-fuji']), 'bus'],
  ])('stands for %s', (_name, build, expectedMode) => {
    expect(build().legs).toMatchObject([{ kind: 'own_fare', fareYen: null, mode: expectedMode }]);
  });

  test.each([
    ['no route', 'naha', 'not_linked'],
    ['a route that is out of season', 'kamikochi', 'not_running'],
  ])('stands for %s, with the reason', (_name, placeId, expectedReason) => {
    expect(parseStays(['matsumoto', placeId]).connections).toMatchObject([
      { legs: [{ fareYen: null }], noRouteReason: { kind: expectedReason } },
    ]);
  });

  test('leaves the rest of the trip its verdict', () => {
    const { legs } = parseStays(['tokyo: -', 'osaka: -', 'naha']);
    expect(runTask(assessInSteps(legs, ITINERARY_TERMS)).kind).toBe('judged');
  });
});

test('a stated bus that the network holds is priced', () => {
  expect(setFirstMode(['tokyo', 'kawaguchiko'], 'bus').legs[0].segmentId).toMatch(/bus/);
});

describe('an overloaded day', () => {
  test('is Hakone and back, Mt Fuji and back, and Tokyo to Kyoto', () => {
    const { legs } = parseStays(['tokyo', 'hakone', 'tokyo', 'mt-fuji', 'tokyo', 'kyoto']);
    expect([...findOverloadedDays(legs).keys()]).toEqual(['2027-03-05']);
  });

  test('is none of an ordinary tour', () => {
    expect(findOverloadedDays(parseStays(GRAND_TOUR).legs).size).toBe(0);
  });
});

describe('pasted stops', () => {
  /** Each of `stopTexts` is `day role id [mode]`. */
  function groupStops(stopTexts, lastNightCount = null) {
    return groupPastedStops(
      stopTexts.map((stopText, index) => {
        const [day, role, id, mode = null] = stopText.split(' ');
        const nights = index === stopTexts.length - 1 ? lastNightCount : null;
        return { choice: buildStop(id), day: Number(day), role, mode, nights };
      }),
    );
  }

  test.each([
    [
      'a stay lasts until the next',
      ['1 start narita-airport', '1 stay tokyo', '3 end haneda-airport'],
      ['narita-airport', 'tokyo: - | -', 'haneda-airport'],
    ],
    [
      'a visit before a day’s stay is on the way',
      ['1 stay osaka', '2 visit himeji', '2 stay hiroshima'],
      ['osaka: -', 'himeji', 'hiroshima'],
    ],
    [
      'a visit after it is from the new base',
      ['1 stay osaka', '2 stay kyoto', '2 visit gion'],
      ['osaka: -', 'kyoto: gion'],
    ],
  ])('%s', (_name, stopTexts, expectedStays) => {
    expect(formatStays(groupStops(stopTexts))).toEqual(expectedStays);
  });

  test('nights grow to fit day trips that the text gives no day', () => {
    const text = 'Tokyo 2 nights, day trips to Nikko, Kamakura, Hakone and Mt Fuji\nKyoto 1 night';
    const { stops } = parseItinerary(text, { today: '2027-01-15' });
    expect(formatStays(groupPastedStops(stops))).toEqual([
      'tokyo: - | nikko | kamakura | hakone | mt-fuji',
      'kyoto: -',
    ]);
  });

  test('day trips that the text puts on one day stay together', () => {
    const stopTexts = ['1 stay osaka', '1 visit himeji', '1 visit kobe'];
    expect(formatStays(groupStops(stopTexts))).toEqual(['osaka: himeji kobe']);
  });

  test('the last stay has its stated nights', () => {
    expect(formatStays(groupStops(['1 stay tokyo', '2 stay kyoto'], 2))).toEqual(['tokyo: -', 'kyoto: - | -']);
  });

  test('a flight after a day trip starts from the base', () => {
    const { stays, records } = groupStops(['1 stay tokyo', '2 visit nikko', '3 stay sapporo flight']);
    expect(buildItinerary(stays, ITINERARY_TERMS, records).legs.at(-1)).toMatchObject({
      fromPlaceId: 'tokyo',
      mode: 'flight',
    });
  });
});
