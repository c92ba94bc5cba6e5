import type { Task } from './task';

interface SteppedGetter<Value> {
  /** Runs the steps that remain, and returns the cached value. */
  (): Value;
  /** Runs the steps that remain, and yields after each. A call of the getter in between finishes them. */
  prepare(): Task<void>;
}

/** Like `createLazyGetter`, for a value that can also be built ahead of its first use, a step at a time. */
export function createSteppedGetter<Value extends object>(build: () => Task<Value>): SteppedGetter<Value> {
  let steps: Task<Value> | undefined;
  let value: Value | undefined;

  function runStep() {
    const pendingSteps = steps ?? build();
    // A task that has finished or thrown is dropped, with its local variables.
    steps = undefined;
    const step = pendingSteps.next();
    if (step.done) value = step.value;
    else steps = pendingSteps;
  }

  function getValue(): Value {
    while (!value) runStep();
    return value;
  }

  function* prepare(): Task<void> {
    while (!value) {
      runStep();
      yield;
    }
  }

  return Object.assign(getValue, { prepare });
}
