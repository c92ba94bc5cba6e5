import * as fc from 'fast-check';

import { createDoubleTapFilter } from '@/utils/doubleTap';

const FIRST_TAP = { controlId: 'first', x: 200, y: 400, timeMs: 0 };

/** Taps the control `first`, mounts or unmounts `changedIds`, and returns the filter. */
function tapFirstControl(changedIds = []) {
  const filter = createDoubleTapFilter();
  filter.recordChange('first');
  filter.recordChange('neighbour');
  filter.acceptTap(FIRST_TAP);
  changedIds.forEach(filter.recordChange);
  return filter;
}

const buildTap = (controlId, offsetX, timeMs) => ({ ...FIRST_TAP, controlId, x: FIRST_TAP.x + offsetX, timeMs });

test.each([
  ['a control that appeared under the finger', ['new'], buildTap('new', 0, 200)],
  ['a control that appeared, with a shaking hand', ['new'], buildTap('new', 35, 450)],
  ['a control that the first one uncovered', ['first'], buildTap('neighbour', 20, 200)],
  ['a control that moved under the finger', [], buildTap('neighbour', 3, 200)],
])('a quick second tap on %s is rejected', (_name, changedIds, tap) => {
  expect(tapFirstControl(changedIds).acceptTap(tap)).toBe(false);
});

test.each([
  ['the same control', ['new'], buildTap('first', 0, 100)],
  ['the near edge of a neighbour', ['new'], buildTap('neighbour', 12, 100)],
  ['a control that appeared elsewhere', ['new'], buildTap('new', 120, 200)],
  ['a control that appeared, after a pause', ['new'], buildTap('new', 0, 600)],
])('a second tap on %s counts', (_name, changedIds, tap) => {
  expect(tapFirstControl(changedIds).acceptTap(tap)).toBe(true);
});

test('a triple tap is rejected, and continued tapping gets through', () => {
  const filter = tapFirstControl(['new']);
  expect([200, 400, 600].map((timeMs) => filter.acceptTap(buildTap('new', 0, timeMs)))).toEqual([false, false, true]);
});

test('every tap on the centre of a chip in a fixed row counts, however quick', () => {
  const chipPitch = 52;
  fc.assert(
    fc.property(fc.array(fc.nat(5)), fc.nat(600), (chipIndexes, intervalMs) => {
      const filter = createDoubleTapFilter();
      const taps = chipIndexes.map((chip, index) => buildTap(`chip-${chip}`, chip * chipPitch, index * intervalMs));
      return taps.every((tap) => filter.acceptTap(tap));
    }),
    { seed: 1 },
  );
});
