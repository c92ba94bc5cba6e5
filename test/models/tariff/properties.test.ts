import * as fc from 'fast-check';

import { FIRST_TRAVEL_DATE } from '@/constants/dataVersion';
import { SEATS } from '@/constants/tripOptions';
import { getNetwork } from '@/models/content/network';
import { findRoute } from '@/models/routing/findRoute';
import { getPayment } from '@/models/tariff/payment';
import { priceRides } from '@/models/tariff/routeFare';
import { reverseRides } from '@/test/support/rides';
import { sumBy } from '@/utils/collections';
import { addIsoDays } from '@/utils/dates';

import { getParts, getTotalYen } from './fares';

const coveredStations = [...getNetwork().stations.values()].filter((station) => station.lines.length > 0);
const stationIdArbitrary = fc.noBias(fc.constantFrom(...coveredStations.map((station) => station.id)));

const ridesArbitrary = fc
  .record({
    fromStationId: stationIdArbitrary,
    toStationId: stationIdArbitrary,
    goal: fc.constantFrom('recommended', 'fastest', 'cheapest'),
  })
  .map((query) => findRoute(query)?.rides)
  .filter(Boolean);

const optionsArbitrary = fc.record({
  date: fc.nat(500).map((dayCount) => addIsoDays(FIRST_TRAVEL_DATE, dayCount)),
  seat: fc.constantFrom(...SEATS),
  traveller: fc.constantFrom('adult', 'child'),
});

function assertForPricedRoutes(assertion) {
  const property = fc.property(ridesArbitrary, optionsArbitrary, (rides, options) => {
    fc.pre(priceRides(rides, options).kind === 'priced');
    assertion(rides, options);
  });
  fc.assert(property, { seed: 2027, numRuns: 200, maxSkipsPerRun: 1, endOnFailure: true });
}

test('a route costs the same both ways, but for the visitor tax', () => {
  const getUntaxedYen = (result) => sumBy(getParts(result), (part) => (part.kind === 'tax' ? 0 : part.yen));
  assertForPricedRoutes((rides, options) => {
    expect(getUntaxedYen(priceRides(reverseRides(rides), options))).toBe(getUntaxedYen(priceRides(rides, options)));
  });
});

test('a route is paid for in the same way in both directions', () => {
  assertForPricedRoutes((rides) => {
    expect(getPayment(reverseRides(rides)).kind).toBe(getPayment(rides).kind);
  });
});

test('a child pays less than an adult', () => {
  assertForPricedRoutes((rides, options) => {
    const adultYen = getTotalYen(priceRides(rides, { ...options, traveller: 'adult' }));
    expect(getTotalYen(priceRides(rides, { ...options, traveller: 'child' }))).toBeLessThan(adultYen);
  });
});

test('every part is a positive whole number of yen', () => {
  assertForPricedRoutes((rides, options) => {
    const amounts = getParts(priceRides(rides, options)).flatMap((part) => [part.yen, part.icYen]);
    expect(amounts.filter((yen) => !Number.isInteger(yen) || yen <= 0)).toEqual([]);
  });
});

test('a base fare pays for every ride', () => {
  assertForPricedRoutes((rides, options) => {
    const baseParts = getParts(priceRides(rides, options)).filter((part) => part.kind === 'base');
    const isPaid = (index) => baseParts.some((part) => part.firstRideIndex <= index && index <= part.lastRideIndex);
    expect([...rides.keys()].filter((index) => !isPaid(index))).toEqual([]);
  });
});
