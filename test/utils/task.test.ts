import { batchSteps, mapInSteps, runTask } from '@/utils/task';

const createTask = () => mapInSteps([1, 2, 3, 4, 5, 6, 7], (value) => value * 2);

test('a batched task has the same result', () => {
  expect(runTask(batchSteps(createTask(), 3))).toEqual([2, 4, 6, 8, 10, 12, 14]);
});

test('a batched task yields once for each whole batch', () => {
  expect([...batchSteps(createTask(), 3)]).toHaveLength(2);
});
