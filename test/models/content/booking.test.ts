import {
  advanceTariffs,
  baggageRules,
  counters,
  icCardOutlets,
  productSalesRecords,
  sellers,
  sellOuts,
} from '@/models/content/loader/booking';
import { getNetwork } from '@/models/content/network';
import { listSourceGroups } from '@/models/content/sources';
import { PRODUCTS } from '@/models/passes/catalog';
import { getPatterns } from '@/models/routing/patterns';

const { stations, lines, operators } = getNetwork();
const families = [...new Set(PRODUCTS.map(({ family }) => family))];
const records = [
  ...advanceTariffs,
  ...Object.values(baggageRules),
  ...counters,
  ...icCardOutlets,
  ...productSalesRecords,
  ...sellers,
  ...sellOuts,
];
const listValues = (field) => records.flatMap((record) => record[field] ?? record.onlineSeats?.[field] ?? []);

test.each([
  ['sourceId', listSourceGroups().flatMap(({ sources }) => sources.map(({ id }) => id))],
  ['stationIds', stations.keys()],
  ['lineIds', lines.keys()],
  ['operatorIds', operators.keys()],
  ['trainIds', [...getPatterns().values()].map(({ service }) => service.trainId)],
  ['familyIds', families.map(({ id }) => id)],
  ['sellerId', sellers.map(({ id }) => id)],
])('every id in %s exists', (field, knownIds) => {
  const ids = new Set(knownIds);
  expect(listValues(field).filter((id) => !ids.has(id))).toEqual([]);
});

test('every advance fare is between two shinkansen stations', () => {
  const stationIds = advanceTariffs
    .flatMap(({ products }) => products.flatMap(({ offers }) => offers))
    .flatMap(({ fares }) => Object.entries(fares).flatMap(([fromId, row]) => [fromId, ...Object.keys(row)]));
  expect(stationIds.filter((id) => !stations.get(id)?.lines.some((line) => line.id.startsWith('shinkansen')))).toEqual(
    [],
  );
});

test('no family has two sales entries', () => {
  expect(new Set(listValues('familyIds')).size).toBe(listValues('familyIds').length);
});

// Without an entry, a product is bought by its `delivery` alone, with no opening date, and its seats are reserved at a station.
test('a pass that is collected has a sales entry, unless no source gives its terms', () => {
  const passesWithoutEntry = families.filter(
    ({ id, scope, delivery }) => scope && delivery.kind === 'collected' && !listValues('familyIds').includes(id),
  );
  expect(passesWithoutEntry.map(({ id }) => id)).toEqual(['alpine-takayama-matsumoto', 'fuji-hakone', 'mt-fuji-pass']);
});

test('every JR railway has a seller', () => {
  const jrIds = [...operators.values()].filter(({ group }) => group === 'jr').map(({ id }) => id);
  expect(listValues('operatorIds')).toEqual(expect.arrayContaining(jrIds));
});
