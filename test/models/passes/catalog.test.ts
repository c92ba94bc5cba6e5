import { FIRST_TRAVEL_DATE } from '@/constants/dataVersion';
import serviceFiles from '@/assets/content/services';
import { listSourceGroups } from '@/models/content/sources';
import { getPasses, listAirportTickets } from '@/models/passes/catalog';
import { COVER_LEVELS, getPassLevels } from '@/models/passes/coverage';
import { findLowestPrice } from '@/models/passes/prices';
import { buildRides } from '@/models/routing/rides';

const passes = [...getPasses().values()];
const products = [...passes, ...listAirportTickets()].flatMap((record) => record.products);

describe('the bundled passes and tickets', () => {
  test('every area resolves to some track', () => {
    expect(passes.filter((pass) => pass.getSections().all.size === 0)).toEqual([]);
  });

  test('product ids are unique', () => {
    expect(new Set(products.map(({ id }) => id)).size).toBe(products.length);
  });

  test('the products of a pass are in order of length', () => {
    const isUnordered = (pass) => pass.products.some(({ days }, index) => days < pass.products[index - 1]?.days);
    expect(passes.filter(isUnordered)).toEqual([]);
  });

  test('every product has a price on the first travel date', () => {
    expect(products.filter((product) => !findLowestPrice(product, FIRST_TRAVEL_DATE))).toEqual([]);
  });

  test('every price names a credited source', () => {
    const sourceIds = listSourceGroups().flatMap(({ sources }) => sources.map(({ id }) => id));
    expect(products.flatMap(({ prices }) => prices).filter(({ sourceId }) => !sourceIds.includes(sourceId))).toEqual(
      [],
    );
  });

  test('every train that a rule names exists', () => {
    const namedTrainIds = passes.flatMap(({ surcharges, excludedTrainIds, reservations }) => [
      excludedTrainIds ?? [],
      surcharges.onlyTrainIds ?? [],
      surcharges.exceptTrainIds ?? [],
      surcharges.nozomiTicketTrainIds ?? [],
      Object.keys(reservations?.feeYenByTrainId ?? {}),
    ]);
    const trainIds = [...namedTrainIds.flat(), ...listAirportTickets().map(({ trainId }) => trainId)];
    expect(serviceFiles.map(({ trainId }) => trainId)).toEqual(expect.arrayContaining(trainIds));
  });
});

describe('getPassLevels', () => {
  const { none, baseFare, full } = COVER_LEVELS;

  function buildTrainRides(trainText) {
    const [serviceId, fromStationId, toStationId] = trainText.split(/[ >]/);
    return buildRides({ serviceId, fromStationId, toStationId });
  }

  /** Returns the levels along the rides, with consecutive equal levels merged. */
  function listLevelRuns(passId, trainText, seat) {
    const levels = getPassLevels(getPasses().get(passId), buildTrainRides(trainText), {
      date: '2027-03-05',
      seat,
    }).flat();
    return levels.filter((level, index) => level !== levels[index - 1]);
  }

  test('no regional pass covers any of the Tokaido Shinkansen', () => {
    const coversTokaido = (pass) => [...pass.getSections().all].some(({ line }) => line.id === 'shinkansen-tokaido');
    expect(passes.filter(({ scope }) => scope !== 'national').filter(coversTokaido)).toEqual([]);
  });

  test.each([
    ['kansai-wide', 'special-rapid kyoto>shin-osaka', 'reserved', [full]],
    ['kansai-wide', 'nozomi kyoto>hiroshima', 'reserved', [none, full, none]],
    ['kansai-wide', 'nozomi shin-osaka>okayama', 'green', [baseFare]],
    ['kansai-wide', 'marine-liner okayama>takamatsu', 'reserved', [full]],
    ['west-all', 'marine-liner okayama>takamatsu', 'reserved', [full, none]],
    ['shikoku', 'marine-liner okayama>takamatsu', 'reserved', [none, full]],
    ['kansai-mini', 'haruka kansai-airport>kyoto', 'unreserved', [baseFare]],
    ['kansai-area', 'haruka kansai-airport>kyoto', 'reserved', [full]],
    ['kansai-area', 'thunderbird osaka>tsuruga', 'reserved', [baseFare]],
    ['kansai-area', 'sakura shin-osaka>himeji', 'unreserved', [none]],
    ['hokuriku', 'tsurugi kanazawa>toyama', 'unreserved', [full]],
    ['hokuriku', 'tsurugi kanazawa>toyama', 'reserved', [baseFare]],
    ['hokuriku', 'kagayaki kanazawa>toyama', 'unreserved', [none]],
    ['tokyo-wide', 'fuji-excursion shinjuku>kawaguchiko', 'reserved', [full]],
    ['jr-east', 'fuji-excursion shinjuku>kawaguchiko', 'reserved', [full, none]],
    ['tokyo-wide', 'hayabusa tokyo>omiya-saitama', 'reserved', [baseFare]],
    ['tokyo-wide', 'jr-tobu-nikko shinjuku>tobu-nikko', 'reserved', [full]],
    ['tokyo-wide', 'tobu-nikko-express asakusa>shimo-imaichi', 'reserved', [none]],
    ['kyushu-all', 'mizuho kokura>kumamoto', 'reserved', [none, full]],
    ['hokkaido', 'hayabusa shin-aomori>shin-hakodate-hokuto', 'reserved', [none]],
    ['tokunai', 'local.jr-keiyo tokyo>maihama', 'reserved', [full, none]],
    ['osaka-eco', 'local.osaka-chuo bentencho>yumeshima', 'reserved', [full, none]],
  ])('%s on %s, %s', (passId, trainText, seat, expectedLevels) => {
    expect(listLevelRuns(passId, trainText, seat)).toEqual(expectedLevels);
  });

  test('cover ends at the last stop inside the area, not at a boundary that the train passes', () => {
    const rides = buildTrainRides('kagayaki tokyo>nagano');
    const [levels] = getPassLevels(getPasses().get('tokyo-wide'), rides, { date: '2027-03-05', seat: 'reserved' });
    expect(rides[0].sections[levels.indexOf(none)].fromStationId).toBe('omiya-saitama');
  });
});
