import { BucketQueue } from '@/models/routing/bucketQueue';
import { INFINITE_COST } from '@/models/routing/weights';

function createQueue(costs) {
  const queue = new BucketQueue();
  costs.forEach((cost) => queue.push(cost, cost));
  return queue;
}

test('pops the items of different buckets by cost', () => {
  const queue = createQueue([9000, 0, 3000]);
  expect(Array.from({ length: 4 }, () => queue.pop(INFINITE_COST))).toEqual([0, 3000, 9000, undefined]);
});

test('pops an item that was pushed below the last popped cost', () => {
  const queue = createQueue([3000, 6000]);
  queue.pop(INFINITE_COST);
  queue.push(100, 100);
  expect(queue.pop(INFINITE_COST)).toBe(100);
});

test('pops no bucket above maxCost', () => {
  expect(createQueue([3000]).pop(1000)).toBeUndefined();
});
