/**
 * A computation that yields between short steps, so that its caller can pause or abandon it. A step may yield an
 * `Interim` result.
 */
export type Task<Result, Interim = never> = Generator<Interim | undefined, Result, void>;

/** Runs `task` to its end without pausing. */
export function runTask<Result>(task: Task<Result, unknown>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `stepCount` steps of `task` as one. A yield passes through every caller, which can take longer than a tiny step. */
export function* batchSteps<Result>(task: Task<Result>, stepCount: number): Task<Result> {
  for (let index = 1; ; index++) {
    const step = task.next();
    if (step.done) return step.value;
    if (index % stepCount === 0) yield;
  }
}

/** `Array.prototype.map`, with a step for each item. */
export function* mapInSteps<Item, Result>(items: Iterable<Item>, convert: (item: Item) => Result): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item));
    yield;
  }
  return results;
}
