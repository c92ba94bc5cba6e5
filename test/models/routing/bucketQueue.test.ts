import { BucketQueue } from '@/models/routing/bucketQueue';

function createQueue(costs) {
  const queue = new BucketQueue();
  costs.forEach((cost) => queue.push(cost, cost));
  return queue;
}

test('pops the buckets by cost', () => {
  const queue = createQueue([9000, 10, 3000, 0]);
  expect(Array.from({ length: 4 }, () => queue.popBucket())).toEqual([[10, 0], [3000], [9000], []]);
});

test('pops an item that was pushed below the last popped cost', () => {
  const queue = createQueue([3000, 6000]);
  queue.popBucket();
  queue.push(100, 100);
  expect(queue.popBucket()).toEqual([100]);
});

test('peekCost is within five minutes below the lowest cost', () => {
  const cost = createQueue([6000, 3000]).peekCost();
  expect(cost).toBeLessThanOrEqual(3000);
  expect(cost).toBeGreaterThan(2700);
});

test('peekCost of an empty queue is Infinity', () => {
  expect(createQueue([]).peekCost()).toBe(Infinity);
});
