import * as fc from 'fast-check';

import { getPlanCost, weighCost } from '@/models/plan/costs';
import { createPlanner } from '@/models/plan/planner';
import { adoptPlan, evaluatePlan } from '@/models/trips';
import { buildPlanInput } from '@/test/support/plannedTrips';
import { sumBy } from '@/utils/collections';
import { runTask } from '@/utils/task';

import { findAdvice, findBestPlan } from './findAdvice';
import { createTourArbitrary } from './tours';

const STATION_IDS = [
  ...['narita-airport-terminal-1', 'tokyo', 'shinjuku', 'nikko', 'nagano', 'kawaguchiko', 'sendai-miyagi'],
  ...['nagoya', 'kanazawa', 'kyoto', 'nara', 'osaka', 'namba', 'kansai-airport', 'himeji', 'okayama', 'hiroshima'],
  ...['miyajima-pier', 'hakata', 'kumamoto', 'beppu'],
];

const termsArbitrary = fc.record({
  adults: fc.integer({ min: 1, max: 3 }),
  children: fc.nat(2),
  seatedInfants: fc.constantFrom(0, 0, 1),
  seat: fc.constantFrom('reserved', 'unreserved', 'green'),
  preference: fc.constantFrom('balanced', 'keep_routes', 'lowest_price'),
});

function drawTrips(tourOptions, numRuns) {
  const arbitrary = fc.tuple(createTourArbitrary(STATION_IDS, tourOptions), termsArbitrary);
  return fc.sample(arbitrary, { seed: 20270305, numRuns }).map(([legTexts, overrides]) => ({ legTexts, overrides }));
}

const findBest = (legs, terms) => findBestPlan(legs, terms).plan;

const SHORT_TRIPS = drawTrips({ minLegCount: 2, maxLegCount: 8, maxDayGap: 3 }, 16);
const LONG_TRIPS = drawTrips({ minLegCount: 45, maxLegCount: 50, maxDayGap: 1 }, 1);

describe.each([...SHORT_TRIPS, ...LONG_TRIPS])('trip %#', ({ legTexts, overrides }) => {
  let legs, terms, advice, plans;

  beforeAll(() => {
    [legs, terms] = buildPlanInput(legTexts, overrides);
    advice = findAdvice(legs, terms);
    plans = [advice.best, ...advice.runnersUp.map(({ plan }) => plan)];
  });

  test('the best plan is no dearer than single fares', () => {
    expect(advice.best.totalYen).toBeLessThanOrEqual(evaluatePlan(legs, [], terms).totalYen);
  });

  test('the purchases and charges of each plan add up to its total', () => {
    const sumPlan = (plan) =>
      sumBy(
        [...plan.purchases.map(({ price }) => price), ...plan.legs.flatMap((leg) => leg.charges)],
        (price) => price.partyYen,
      );
    expect(plans.map(sumPlan)).toEqual(plans.map(({ totalYen }) => totalYen));
  });

  test('every purchase of each plan can be bought and is used', () => {
    expect(plans.flatMap(({ purchases }) => purchases.flatMap(({ problem }) => problem ?? []))).toEqual([]);
  });

  test('each plan costs the same once it is stored', () => {
    const storedTotals = plans
      .map(adoptPlan)
      .map((edit) => evaluatePlan(edit.legs, edit.fields.purchases, terms).totalYen);
    expect(storedTotals).toEqual(plans.map(({ totalYen }) => totalYen));
  });

  test('a reroute adds at most 45 minutes or a third of the time', () => {
    const getExcess = ({ addedMinutes, ownSegment }) => addedMinutes - Math.max(45, ownSegment.route.minutes / 3);
    const reroutes = plans.flatMap((plan) => plan.legs.flatMap(({ reroute }) => reroute ?? []));
    expect(reroutes.map(getExcess).filter((minutes) => minutes > 0)).toEqual([]);
  });
});

describe.each(SHORT_TRIPS)('trip %# at the lowest price', ({ legTexts, overrides }) => {
  let legs, terms, best;

  beforeAll(() => {
    [legs, terms] = buildPlanInput(legTexts, { ...overrides, preference: 'lowest_price' });
    best = findBest(legs, terms);
  });

  test('is no dearer once everything is bought', () => {
    const purchases = best.purchases.map(({ stored }) => ({ ...stored, isBought: true }));
    expect(findBest(legs, { ...terms, purchases }).totalYen).toBeLessThanOrEqual(best.totalYen);
  });

  test('is no dearer without a leg than keeping the same purchases, where those can still be collected', () => {
    const edit = adoptPlan(best);
    const dearerIndexes = [...legs.keys()].filter((removedIndex) => {
      const isKept = (_leg, index) => index !== removedIndex;
      const kept = evaluatePlan(edit.legs.filter(isKept), edit.fields.purchases, terms);
      return findBest(legs.filter(isKept), terms).totalYen > kept.totalYen;
    });
    expect(dearerIndexes).toEqual([]);
  });
});

test.each(SHORT_TRIPS)('the estimate for trip %# loses nothing by the bounds of its preference', (trip) => {
  const [legs, terms] = buildPlanInput(trip.legTexts, trip.overrides);
  const { preference } = terms;
  const planner = runTask(createPlanner(legs, terms));
  const { plan } = runTask(planner.solve(runTask(planner.buildFullProblem()), preference, 'runner_up'));
  const fullCost = weighCost(getPlanCost(plan, terms), preference);
  expect(weighCost(runTask(planner.estimateCost()), preference)).toBeLessThanOrEqual(fullCost);
});
