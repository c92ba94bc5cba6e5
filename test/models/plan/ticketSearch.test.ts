import * as fc from 'fast-check';

import { createPlanner } from '@/models/plan/planner';
import { buildPlanInput } from '@/test/support/plannedTrips';
import { runTask } from '@/utils/task';

import { createTourArbitrary } from './tours';

/** A resident can buy no pass, so stopover tickets are the only saving. */
const TERMS = { livesInJapan: true, preference: 'keep_routes' };

/** The rank `runner_up` uses only the beam search. */
function solveTrip(legTexts, rank) {
  const planner = runTask(createPlanner(...buildPlanInput(legTexts, TERMS)));
  return runTask(planner.solve(runTask(planner.buildFullProblem()), TERMS.preference, rank));
}

const listTickets = ({ plan }) => plan.purchases.map(({ price, legIndexes }) => [price.partyYen, legIndexes]);

describe.each(['best', 'runner_up'])('a search of the rank %s', (rank) => {
  test('lengthens a ticket along a later leg, to the fare for 1,027 km, so that it lasts a seventh day', () => {
    const legTexts = ['1 tokyo>kyoto', '7 kyoto>hiroshima', '9 hiroshima>shin-yamaguchi'];
    expect(listTickets(solveTrip(legTexts, rank))).toEqual([[12870, [0, 1]]]);
  });

  test('leaves a loop through Tokyo off a ticket', () => {
    const { plan } = solveTrip(['1 kanazawa>tokyo kagayaki', '2 shinjuku>morioka hayabusa'], rank);
    expect(plan.purchases.map(({ legIndexes }) => legIndexes)).toEqual([[0, 1]]);
  });
});

describe('the beam search', () => {
  const stationIds = [
    'sendai-miyagi',
    'tokyo',
    'matsumoto',
    'kanazawa',
    'nagoya',
    'kyoto',
    'nara',
    'okayama',
    'hakata',
  ];
  const tours = fc.sample(createTourArbitrary(stationIds, { minLegCount: 3, maxLegCount: 5, maxDayGap: 2 }), {
    seed: 1,
    numRuns: 20,
  });

  test.each(tours.map((legTexts) => [legTexts]))('finds the total of the exhaustive search for %j', (legTexts) => {
    expect(solveTrip(legTexts, 'runner_up').plan.totalYen).toBe(solveTrip(legTexts, 'best').plan.totalYen);
  });

  test('finds a ticket from a late leg although longer paths from earlier legs meet themselves', () => {
    const legTexts = [
      ...['1 miyajimaguchi>hiroshima', '2 hiroshima>osaka', '3 osaka>kyoto', '4 kyoto>kanazawa'],
      ...['5 kanazawa>toyama', '5 toyama>kanazawa', '6 kanazawa>toyama', '6 toyama>kanazawa'],
      ...['8 kanazawa>matsumoto', '10 matsumoto>tokyo', '12 tokyo>takayama'],
    ];
    const { plan } = solveTrip(legTexts, 'runner_up');
    expect(plan.purchases.at(-1).legIndexes).toEqual([8, 9, 10]);
  });
});

test('a plan is not exact if its trip allows too many tickets to price', () => {
  const stopIds = [
    'tokyo',
    'odawara',
    'mishima',
    'shizuoka',
    'hamamatsu',
    'nagoya',
    'maibara',
    'kyoto',
    'himeji',
    'okayama',
  ];
  const legTexts = stopIds.slice(1).map((stopId, index) => `1 ${stopIds[index]}>${stopId}`);
  expect(solveTrip(legTexts, 'best').isExact).toBe(false);
});
