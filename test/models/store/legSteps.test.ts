import { findStepTarget } from '@/models/store/legOrder';

import { openTripStore } from './tripStore';

const UP = -1;
const DOWN = 1;

async function stepLeg(legId: string, steps: number[]) {
  const { actions, getTrip, getLegs, formatLegs } = await openTripStore();
  for (const step of steps) {
    const index = getLegs().findIndex(({ id }) => id === legId);
    const { toIndex, date } = findStepTarget({ trip: getTrip(), legs: getLegs() }, index, step);
    actions.moveLeg(legId, toIndex, date);
  }
  return formatLegs();
}

test.each([
  ['up within its day passes its neighbour', 'b', [UP], 'b5 a5 c7 d7'],
  ['up from the top of its day enters the day before', 'c', [UP], 'a5 b5 c6 d7'],
  ['up into a day with legs becomes their last', 'c', [UP, UP], 'a5 b5 c5 d7'],
  ['down into a day with legs becomes their first', 'b', [DOWN, DOWN], 'a5 b7 c7 d7'],
  ['down from the end of the trip enters the next day', 'd', [DOWN], 'a5 b5 c7 d8'],
])('a leg moved %s', async (_name, legId, steps, expected) => {
  expect(await stepLeg(legId, steps)).toBe(expected);
});

test.each(['b', 'c', 'd'])('up and then down restores leg %s', async (legId) => {
  expect(await stepLeg(legId, [UP, DOWN])).toBe('a5 b5 c7 d7');
});

test.each(['a', 'b', 'c', 'd'])('five steps down and five up restore leg %s', async (legId) => {
  expect(await stepLeg(legId, [...Array(5).fill(DOWN), ...Array(5).fill(UP)])).toBe('a5 b5 c7 d7');
});

test('the first leg of the first day cannot move up', async () => {
  const { getTrip, getLegs } = await openTripStore();
  expect(findStepTarget({ trip: getTrip(), legs: getLegs() }, 0, UP)).toBeNull();
});
