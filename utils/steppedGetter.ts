import type { Task } from './task';

interface SteppedGetter<Value> {
  /** Runs the steps that remain, and returns the cached value. */
  (): Value;
  /** Runs the steps that remain, and yields after each. A call of the getter in between finishes them. */
  prepare(): Task<void>;
}

/** Like `createLazyGetter`, for a value that can also be built ahead of its first use, a step at a time. */
export function createSteppedGetter<Value extends object>(build: () => Task<Value>): SteppedGetter<Value> {
  const steps = build();
  let value: Value | undefined;

  function runStep() {
    const step = steps.next();
    if (!step.done) return;
    // A generator that has thrown reports that it is done, with no value.
    if (!step.value) throw new Error('An earlier step of "build" threw');
    value = step.value;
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
