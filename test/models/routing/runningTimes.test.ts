import { estimateDepartureWaitMinutes } from '@/models/routing/runningTimes';

const createRoute = (...frequencies) => ({ rides: frequencies.map((runsPerDay) => ({ runsPerDay })) });

test.each([
  [1, 390],
  [2, 150],
  [4, 30],
  [6, 0],
])('a service with %i runs a day delays the departure by %i minutes', (runsPerDay, expectedMinutes) => {
  expect(estimateDepartureWaitMinutes(createRoute(runsPerDay))).toBe(expectedMinutes);
});

test('only the least frequent ride delays the departure', () => {
  expect(estimateDepartureWaitMinutes(createRoute(60, 2, 4))).toBe(150);
});

test('a walk has no departure wait', () => {
  expect(estimateDepartureWaitMinutes(createRoute())).toBe(0);
});
