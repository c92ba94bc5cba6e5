import { BucketQueue } from '@/models/routing/bucketQueue';
import { INFINITE_COST } from '@/models/routing/costs';
import { NONE } from '@/models/routing/stateGraph';

function createQueue(costs) {
  const queue = new BucketQueue();
  costs.forEach((cost, state) => queue.push(state, cost));
  return queue;
}

test('pops the states of different buckets by cost', () => {
  const queue = createQueue([INFINITE_COST, 0, 3000]);
  expect(Array.from({ length: 4 }, () => queue.pop(INFINITE_COST))).toEqual([1, 2, 0, NONE]);
});

test('pops a state that was pushed below the last popped cost', () => {
  const queue = createQueue([3000, 6000]);
  queue.pop(INFINITE_COST);
  queue.push(7, 100);
  expect(queue.pop(INFINITE_COST)).toBe(7);
});

test('pops no bucket above maxCost', () => {
  expect(createQueue([3000]).pop(1000)).toBe(NONE);
});

test('forgets every state when cleared', () => {
  const queue = createQueue([1000, 3000]);
  queue.clear();
  queue.push(7, 0);
  queue.push(8, 6000);
  expect(Array.from({ length: 3 }, () => queue.pop(INFINITE_COST))).toEqual([7, 8, NONE]);
});
