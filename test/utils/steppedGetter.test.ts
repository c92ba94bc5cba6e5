import { createSteppedGetter } from '@/utils/steppedGetter';

function createLoggingGetter() {
  const log = [];
  const getValue = createSteppedGetter(function* () {
    log.push('first');
    yield;
    log.push('second');
    return { log };
  });
  return { log, getValue };
}

test('prepare runs one step at a time', () => {
  const { log, getValue } = createLoggingGetter();
  getValue.prepare().next();
  expect(log).toEqual(['first']);
});

test('a call during prepare finishes the steps, and none runs twice', () => {
  const { getValue } = createLoggingGetter();
  const preparation = getValue.prepare();
  preparation.next();
  getValue();
  Array.from(preparation);
  expect(getValue().log).toEqual(['first', 'second']);
});

test('a call after a step has thrown throws too', () => {
  const getValue = createSteppedGetter(function* () {
    yield;
    throw new Error('Invalid content');
  });
  expect(getValue).toThrow('Invalid content');
  expect(getValue).toThrow('Invalid content');
});
