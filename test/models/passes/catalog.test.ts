import { FIRST_TRAVEL_DATE } from '@/constants/dataVersion';
import { visitorTicketRecords } from '@/models/content/loader/products';
import { findStation, getNetwork } from '@/models/content/network';
import { listSourceGroups } from '@/models/content/sources';
import { getArea, getValidityLookup } from '@/models/passes/areas';
import { findProduct, listProductGroups, PASSES, PRODUCTS } from '@/models/passes/catalog';
import { canStartOn, haveSalesOpened, listPricesInForce } from '@/models/passes/sales';
import { getPatterns } from '@/models/routing/patterns';
import { getCityZone } from '@/models/tariff/jr/cityZones';
import releasedProductIds from '@/test/fixtures/product-ids.json';

const FAMILIES = [...PASSES, ...visitorTicketRecords];
const PRODUCT_IDS = PRODUCTS.map(({ id }) => id);

// Trips store product ids, so the fixture is append-only.
test('every released product id still exists', () => {
  expect(releasedProductIds.filter((id) => !PRODUCT_IDS.includes(id))).toEqual([]);
});

test('every product id is in test/fixtures/product-ids.json', () => {
  expect(PRODUCT_IDS.filter((id) => !releasedProductIds.includes(id))).toEqual([]);
});

test('product ids are unique', () => {
  expect(new Set(PRODUCT_IDS).size).toBe(PRODUCT_IDS.length);
});

test('no visitor ticket has the id of a pass', () => {
  const passIds = PASSES.map(({ id }) => id);
  expect(PRODUCTS.filter(({ kind, id }) => kind === 'visitor_ticket' && passIds.includes(id))).toEqual([]);
});

test('the groups list every product', () => {
  const products = listProductGroups().flatMap(({ families }) => families.flatMap((entry) => entry.products));
  expect(products.map(({ id }) => id).sort()).toEqual([...PRODUCT_IDS].sort());
});

test('every area includes some track', () => {
  const sections = [...getNetwork().lines.values()].flatMap((line) => line.forwardSections);
  const includesTrack = (family) =>
    sections.some(family.scope ? getValidityLookup(family) : getArea(family.area).includes);
  expect(FAMILIES.filter((family) => !includesTrack(family))).toEqual([]);
});

test('every product that is valid on part of a JR train has a Japanese name', () => {
  const sections = [...getPatterns().values()]
    .filter(({ link, forwardSections }) => !link && forwardSections.some(({ operator }) => operator.group === 'jr'))
    .filter(({ service }) => service.hasSurcharge)
    .flatMap(({ forwardSections }) => forwardSections);
  const isValidOnJrTrain = (family) =>
    sections.some(family.scope ? getValidityLookup(family) : getArea(family.area).includes);
  const families = FAMILIES.filter(isValidOnJrTrain);
  expect(families.map(({ id }) => id)).toContain('mt-fuji-pass');
  expect(families.filter(({ nameJa }) => !nameJa).map(({ id }) => id)).toEqual([]);
});

test('the products of a pass are in order of length', () => {
  const isUnordered = (pass) => pass.products.some(({ days }, index) => days < pass.products[index - 1]?.days);
  expect(PASSES.filter(isUnordered)).toEqual([]);
});

test('every product has a price on the first travel date', () => {
  expect(PRODUCTS.filter((product) => listPricesInForce(product, FIRST_TRAVEL_DATE).length === 0)).toEqual([]);
});

test('every price names a credited source', () => {
  const sourceIds = listSourceGroups().flatMap(({ sources }) => sources.map(({ id }) => id));
  const prices = PRODUCTS.flatMap((product) => product.prices);
  expect(prices.filter(({ sourceId }) => !sourceIds.includes(sourceId))).toEqual([]);
});

test('every train that a rule names exists', () => {
  const namedTrainIds = FAMILIES.flatMap(({ surcharges, excludedTrainIds, reservations, trainIds }) => [
    ...(trainIds ?? []),
    ...(excludedTrainIds ?? []),
    ...(surcharges?.onlyTrainIds ?? []),
    ...(surcharges?.exceptTrainIds ?? []),
    ...(surcharges?.nozomiTicketTrainIds ?? []),
    ...Object.keys(reservations?.feeYenByTrainId ?? {}),
  ]);
  const trainIds = new Set([...getPatterns().values()].map(({ service }) => service.trainId));
  expect(namedTrainIds.filter((trainId) => !trainIds.has(trainId))).toEqual([]);
});

test('every collection station and end of a ticket exists', () => {
  const ends = PRODUCTS.flatMap(({ from, to }) => [from, to]).filter(Boolean);
  const stationIds = [
    ...FAMILIES.flatMap(({ delivery }) => [...(delivery.stationIds ?? []), ...(delivery.unconfirmedStationIds ?? [])]),
    ...ends.flatMap((end) => end.stationIds ?? getCityZone(end.cityZoneId).stationIds),
  ];
  expect(stationIds.filter((stationId) => !findStation(stationId))).toEqual([]);
});

test.each([
  ['alpine-takayama-matsumoto', '2027-04-14', false],
  ['alpine-takayama-matsumoto', '2027-04-15', true],
  ['alpine-takayama-matsumoto', '2027-11-06', true],
  ['alpine-takayama-matsumoto', '2027-11-07', false],
  ['snow-monkey', '2026-12-04', false],
  ['snow-monkey', '2026-12-05', true],
  ['snow-monkey', '2027-04-01', false],
  ['kansai-railway-lite-2', '2027-03-30', true],
  ['kansai-railway-lite-2', '2027-04-01', false],
  ['sapporo-donichika', '2027-12-28', false],
  ['sapporo-donichika', '2027-12-29', true],
  ['sapporo-donichika', '2027-03-06', true],
  ['nagoya-donichi-eco', '2027-03-08', true],
  ['nagoya-donichi-eco', '2027-03-09', false],
  ['kamakura-tegata', '2027-03-05', false],
])('a new %s can start on %s: %s', (productId, date, expected) => {
  expect(canStartOn(findProduct(productId), date)).toBe(expected);
});

test.each([
  ['2027-03-05', '2027-02-04', false],
  ['2027-03-05', '2027-02-05', true],
  ['2027-05-31', '2027-04-30', false],
  ['2027-05-31', '2027-05-01', true],
  ['2028-01-10', '2027-12-10', true],
])('sales for %s have opened by %s: %s', (startDate, today, expected) => {
  expect(haveSalesOpened(startDate, today)).toBe(expected);
});

test('a ticket sold by the hour lasts to the end of its last counted day, however early its first ride is', () => {
  const hourProducts = PRODUCTS.filter(({ hours }) => hours);
  expect(hourProducts).not.toEqual([]);
  expect(hourProducts.filter(({ hours, days }) => days * 24 > hours)).toEqual([]);
});
