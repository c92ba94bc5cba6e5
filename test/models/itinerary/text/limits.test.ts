import * as fc from 'fast-check';

import { findStation } from '@/models/content';

import chinese from './fixtures/chinese.json';
import english from './fixtures/english.json';
import korean from './fixtures/korean.json';
import { parse } from './parsing';

const SEED = 20270109;

test.each(['', ' \n ', 'Buy milk, call the dentist on Friday', 'I love Kobe beef'])('"%s" has no places', (text) => {
  expect(parse(text)).toEqual({ kind: 'no_places' });
});

test('a text of 50,000 characters is read', () => {
  expect(parse('Tokyo'.padEnd(50_000)).kind).toBe('parsed');
});

test('a text of 50,001 characters is refused', () => {
  expect(parse('Tokyo'.padEnd(50_001))).toEqual({ kind: 'too_long' });
});

describe('any text', () => {
  const lines = [...english, ...chinese, ...korean].flatMap((sample) => sample.lines);
  const words = [...new Set(lines.flatMap((line) => line.split(/(?<=[ ,，\t])/)))];
  const pickFrom = (items) => fc.nat(items.length - 1).map((index) => items[index]);
  const fragment = fc.oneof(pickFrom(lines), pickFrom(words), fc.constant('\n'), fc.string({ unit: 'binary' }));
  const anyText = fc.array(fragment, { maxLength: 16, size: 'max' }).map((fragments) => fragments.join(''));

  test('gives a refusal or stops that keep the contract', () => {
    const property = fc.property(anyText, (text) => {
      const { stops = [], omissions = [] } = parse(text);
      stops.forEach(({ choice, day, role }, index) => {
        expect(findStation(choice.stationId)).toBeDefined();
        expect(day).toBeGreaterThanOrEqual(stops[index - 1]?.day ?? 1);
        if (role === 'start') expect(index).toBe(0);
        if (role === 'end') expect(index).toBe(stops.length - 1);
      });
      for (const { day } of omissions) expect(day).toBeGreaterThanOrEqual(1);
    });
    fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});

describe('the work', () => {
  const SHORT_LENGTH = 500;
  const FACTOR = 16;
  /** Linear work gives a ratio of 1, and quadratic work one of `FACTOR`. */
  const MAX_RATIO = 5;
  const ATTEMPT_COUNT = 3;

  function measureCpuTime(text, repeatCount) {
    const start = process.cpuUsage();
    for (let count = 0; count < repeatCount; count++) parse(text);
    const { user, system } = process.cpuUsage(start);
    return user + system;
  }

  test.each([
    'Tokyo Kyoto ',
    'Nara on Monday, ',
    'skip Kobe and ',
    'Day 1: Tokyo\nDay 2: Kyoto\n',
    'Tokyo 3 nights (Nikko) ',
    'Date,From\n',
    'Day 1\tDay 2\tDay 3\n',
    'Nara\nscrap Nara\n',
    'Ueno\nCheck-in 5 May\nCheck-out 6 May\n',
    'Kyoto 2n. From Kyoto, Uji. ',
    'Wakapuzo → ',
    '東京',
    '가',
    'ア',
    '4/5 ',
    '1',
    '1-',
    '"\n',
    '(',
    '-',
    ' ',
  ])('grows linearly with repeats of %j', (unit) => {
    const shortText = unit.repeat(SHORT_LENGTH / unit.length);
    // A garbage collection can spoil one measurement.
    let ratio = Infinity;
    for (let attempt = 0; attempt < ATTEMPT_COUNT && ratio > MAX_RATIO; attempt++) {
      ratio = measureCpuTime(`Kyoto ${shortText.repeat(FACTOR)}.`, 1) / measureCpuTime(`Kyoto ${shortText}.`, FACTOR);
    }
    expect(ratio).toBeLessThanOrEqual(MAX_RATIO);
  });
});
