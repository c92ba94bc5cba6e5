import * as fc from 'fast-check';

import { getPasses } from '@/models/passes/catalog';
import { getPassLevels } from '@/models/passes/coverage';
import { listOwedParts } from '@/models/passes/owedFare';
import { findPlan } from '@/models/plan/findPlan';
import { calculateVerdict } from '@/models/trips/legacyVerdict';
import { sumBy } from '@/utils/collections';
import { countDaysBetween } from '@/utils/dates';

import { findLowestTotalYen } from './bruteForce';
import { buildPricedTrip } from '@/test/support/plannedTrips';

const SEED = 20270305;

const REGIONS = {
  'the whole country': ['tokyo', 'nagoya', 'kyoto', 'osaka', 'hiroshima', 'hakata', 'kanazawa', 'sendai-miyagi'],
  'western Japan': ['kyoto', 'nara', 'osaka', 'shin-osaka', 'himeji', 'okayama', 'takamatsu', 'miyajima-pier'],
  'eastern Japan': ['tokyo', 'shinjuku', 'nikko', 'karuizawa', 'nagano', 'kawaguchiko', 'sendai-miyagi', 'hakodate'],
  Kyushu: ['hiroshima', 'kokura', 'hakata', 'kumamoto', 'kagoshima-chuo', 'beppu'],
  'central Tokyo': ['shinjuku', 'ueno', 'roppongi', 'oshiage', 'shinagawa', 'ikebukuro'],
};
const ALL_STATION_IDS = [
  ...new Set([...Object.values(REGIONS).flat(), 'narita-airport-terminal-1', 'kansai-airport', 'namba']),
];

/** Each leg starts where the previous one ended, up to `maxDayGap` days later. */
function createTourArbitrary(stationIds, { minLegCount = 2, maxLegCount, maxDayGap = 2 }) {
  const step = fc.record({ offset: fc.integer({ min: 1, max: stationIds.length - 1 }), dayGap: fc.nat(maxDayGap) });
  const steps = fc.array(step, { minLength: minLegCount, maxLength: maxLegCount, size: 'max' });
  return fc.noBias(fc.tuple(fc.nat(stationIds.length - 1), steps)).map(([firstIndex, tourSteps]) => {
    let index = firstIndex;
    let day = 1;
    return tourSteps.map(({ offset, dayGap }) => {
      const fromStationId = stationIds[index];
      index = (index + offset) % stationIds.length;
      day += dayGap;
      return `${day} ${fromStationId}>${stationIds[index]}`;
    });
  });
}

const seatArbitrary = fc.constantFrom('reserved', 'unreserved', 'green');

const settingsArbitrary = fc.record({
  adults: fc.integer({ min: 1, max: 3 }),
  children: fc.nat(2),
  passDays: fc.constantFrom(7, 14, 21),
  passClass: fc.constantFrom('ordinary', 'green'),
  seat: seatArbitrary,
  preference: fc.constantFrom('balanced', 'keep_routes'),
});

/** The properties share a seed, so most of them plan the same trips. */
const plansByInput = new Map();

function assertForRandomTrips(assertPlan, { overrides = {}, numRuns = 20, ...tourOptions } = {}) {
  const tourArbitrary = createTourArbitrary(ALL_STATION_IDS, { maxLegCount: 9, maxDayGap: 4, ...tourOptions });
  const property = fc.property(tourArbitrary, settingsArbitrary, (legTexts, randomSettings) => {
    const [settings, legs] = buildPricedTrip(legTexts, { ...randomSettings, ...overrides });
    const key = JSON.stringify([legTexts, randomSettings.seat, settings]);
    if (!plansByInput.has(key)) plansByInput.set(key, findPlan(settings, legs));
    assertPlan(plansByInput.get(key), settings, legs);
  });
  fc.assert(property, { seed: SEED, numRuns });
}

const listPasses = (plan) => plan.purchases.filter(({ kind }) => kind === 'pass');

function expectNoDearerThanVerdict(plan, settings, legs) {
  const { payPerRideYen, passPriceYen, uncoveredYen } = calculateVerdict(settings, legs);
  expect(plan.totalYen).toBeLessThanOrEqual(Math.min(payPerRideYen, passPriceYen + uncoveredYen));
}

test.each(Object.keys(REGIONS))('the plan equals a brute-force search in %s', (region) => {
  const tourOptions =
    region === 'central Tokyo' ? { minLegCount: 4, maxLegCount: 6, maxDayGap: 0 } : { maxLegCount: 5 };
  const property = fc.property(createTourArbitrary(REGIONS[region], tourOptions), seatArbitrary, (legTexts, seat) => {
    const trip = buildPricedTrip(legTexts, { seat, preference: 'keep_routes' });
    expect(findPlan(...trip).totalYen).toBe(findLowestTotalYen(...trip));
  });
  fc.assert(property, { seed: SEED, numRuns: 8, endOnFailure: true });
});

test('the plan is never dearer than either side of the verdict', () => {
  assertForRandomTrips(expectNoDearerThanVerdict);
});

test('a best-found plan of a long trip is never dearer than either side of the verdict', () => {
  assertForRandomTrips(expectNoDearerThanVerdict, { minLegCount: 45, maxLegCount: 60, maxDayGap: 1, numRuns: 2 });
});

test('the plan is never dearer than a runner-up', () => {
  assertForRandomTrips(({ totalYen, withoutPass, bestSinglePass, nationalOptions }) => {
    const nationalTotals = nationalOptions.map(({ verdict }) => verdict.passPriceYen + verdict.uncoveredYen);
    expect(totalYen).toBeLessThanOrEqual(
      Math.min(withoutPass.totalYen, bestSinglePass?.totalYen ?? Infinity, ...nationalTotals),
    );
  });
});

test('the purchases and the charges of the legs add up to the total', () => {
  assertForRandomTrips(({ purchases, legs, totalYen }) => {
    const chargesYen = sumBy(
      legs.flatMap((leg) => leg.charges),
      ({ yen }) => yen,
    );
    expect(sumBy(purchases, (purchase) => purchase.totalYen) + chargesYen).toBe(totalYen);
  });
});

test('no pass is used outside its days', () => {
  assertForRandomTrips((plan) => {
    for (const { sales, productId, startDate, legIndexes } of listPasses(plan)) {
      const { days } = getPasses()
        .get(sales.id)
        .products.find(({ id }) => id === productId);
      const offsets = legIndexes.map((index) => countDaysBetween(startDate, plan.legs[index].pricedLeg.leg.date));
      expect(offsets.filter((offset) => offset < 0 || offset >= days)).toEqual([]);
    }
  });
});

test('no pass pays for anything outside its area or trains', () => {
  const assertPlan = (plan) =>
    plan.legs.forEach(({ pricedLeg: { segment }, owedYen }, legIndex) => {
      const purchases = plan.purchases.filter(({ legIndexes }) => legIndexes.includes(legIndex));
      if (purchases.some(({ kind }) => kind !== 'pass')) return;
      const { rides } = segment.route;
      const passLevels = purchases.map(({ sales }) => getPassLevels(getPasses().get(sales.id), rides, segment.options));
      const levels = rides.map((ride, rideIndex) =>
        ride.sections.map((_, index) => Math.max(0, ...passLevels.map((own) => own[rideIndex][index]))),
      );
      const uncoveredYen = sumBy(
        listOwedParts(rides, segment.options, segment.fareParts, levels),
        ({ part }) => part.yen,
      );
      expect(owedYen).toBeGreaterThanOrEqual(uncoveredYen);
    });
  assertForRandomTrips(assertPlan, { overrides: { adults: 1, children: 0, preference: 'keep_routes' } });
});

test('passes of one issuer never overlap', () => {
  assertForRandomTrips((plan) => {
    const getIssuerIds = ({ sales }) => getPasses().get(sales.id).issuerIds;
    const areOverlapping = (a, b) =>
      a.startDate <= b.endDate &&
      b.startDate <= a.endDate &&
      getIssuerIds(a).some((id) => getIssuerIds(b).includes(id));
    const passes = listPasses(plan);
    expect(passes.filter((pass) => passes.some((other) => other !== pass && areOverlapping(pass, other)))).toEqual([]);
  });
});

test('a reroute adds at most 45 minutes or a third of the time, and is on a leg that uses a pass', () => {
  const assertPlan = (plan) =>
    plan.legs.forEach(({ reroute, pricedLeg }, legIndex) => {
      if (!reroute) return;
      expect(reroute.addedMinutes).toBeLessThanOrEqual(Math.max(45, pricedLeg.segment.route.minutes / 3));
      expect(listPasses(plan).flatMap(({ legIndexes }) => legIndexes)).toContain(legIndex);
    });
  assertForRandomTrips(assertPlan, { overrides: { preference: 'balanced' } });
});

test('allowing reroutes never raises the total', () => {
  const assertPlan = (plan, settings, legs) =>
    expect(plan.totalYen).toBeLessThanOrEqual(findPlan({ ...settings, preference: 'keep_routes' }, legs).totalYen);
  assertForRandomTrips(assertPlan, { overrides: { preference: 'balanced' } });
});
