import { createBackgroundTask, pauseTasksForTouch } from '@/utils/backgroundTask';

let nowMs;

/** Returns a task of `stepCount` steps that each take 1 ms. */
function createCountingTask(stepCount) {
  function* countSteps() {
    while (nowMs < stepCount) yield void nowMs++;
    return 'result';
  }
  return createBackgroundTask(countSteps());
}

beforeEach(() => {
  nowMs = 0;
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

afterEach(() => {
  delete globalThis.requestIdleCallback;
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a subscriber is told once when the task ends', () => {
  const task = createCountingTask(100);
  const listener = jest.fn();
  task.subscribe(listener);
  jest.runAllTimers();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(task.getState()).toEqual({ kind: 'done', result: 'result' });
});

test('one slice runs for less than a frame', () => {
  createCountingTask(100).subscribe(() => {});
  jest.runOnlyPendingTimers();
  expect(nowMs).toBeGreaterThan(0);
  expect(nowMs).toBeLessThan(16);
});

test('the task stops when its last subscriber leaves', () => {
  const task = createCountingTask(100);
  const unsubscribe = task.subscribe(() => {});
  jest.runOnlyPendingTimers();
  unsubscribe();
  const stoppedAtMs = nowMs;
  jest.runAllTimers();
  expect(nowMs).toBe(stoppedAtMs);
});

test('a stopped task resumes for a new subscriber', () => {
  const task = createCountingTask(100);
  task.subscribe(() => {})();
  task.subscribe(() => {});
  jest.runAllTimers();
  expect(task.getState().kind).toBe('done');
});

test('a subscriber is told of an interim result', () => {
  function* answerTwice() {
    yield 'first';
    return 'final';
  }
  const task = createBackgroundTask(answerTwice());
  const states = [];
  task.subscribe(() => states.push(task.getState()));
  jest.runAllTimers();
  expect(states).toEqual([
    { kind: 'running', interim: 'first' },
    { kind: 'done', result: 'final' },
  ]);
});

test('where there are idle callbacks, no slice but the first waits for a timer', () => {
  const idleCallbacks = [];
  globalThis.requestIdleCallback = (callback) => idleCallbacks.push(callback);
  const task = createCountingTask(100);
  task.subscribe(() => {});
  jest.runOnlyPendingTimers();
  for (const callback of idleCallbacks) callback();
  expect(task.getState().kind).toBe('done');
});

test('a step that throws fails the task', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const task = createBackgroundTask({
    next() {
      throw new Error('Test failure');
    },
  });
  task.subscribe(() => {});
  jest.runAllTimers();
  expect(task.getState()).toEqual({ kind: 'failed' });
});

test('a task runs no further slice while a touch is being answered', () => {
  createCountingTask(100).subscribe(() => {});
  pauseTasksForTouch();
  jest.runOnlyPendingTimers();
  const firstSliceEndMs = nowMs;
  jest.advanceTimersByTime(100);
  expect(nowMs).toBe(firstSliceEndMs);
});

test('a task goes on after a touch', () => {
  const task = createCountingTask(100);
  task.subscribe(() => {});
  pauseTasksForTouch();
  jest.runAllTimers();
  expect(task.getState()).toEqual({ kind: 'done', result: 'result' });
});
