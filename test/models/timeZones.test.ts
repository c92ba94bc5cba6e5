import * as fc from 'fast-check';
import { execSync } from 'node:child_process';

import { COMMON_PLACE_IDS } from '@/constants/commonStops';
import { findPlace } from '@/models/content';

// Each trip spans a change of season and a daylight-saving change in one of the zones below.
const START_DATES = ['2027-03-12', '2027-03-30', '2027-09-02', '2027-11-03'];

const legArbitrary = fc
  .record({
    day: fc.integer({ min: 1, max: 10 }),
    stops: fc.shuffledSubarray([...COMMON_PLACE_IDS], { minLength: 2, maxLength: 2 }),
  })
  .map(({ day, stops }) => ({ day, from: findPlace(stops[0]).nameEn, to: findPlace(stops[1]).nameEn }));
const tripArbitrary = fc.record({
  startDate: fc.constantFrom(...START_DATES),
  legs: fc.array(legArbitrary, { minLength: 3, maxLength: 6 }),
});
const questions = fc
  .sample(tripArbitrary, { seed: 1, numRuns: 20 })
  .map((trip) => JSON.stringify({ ask: 'trip', ...trip }));

/** Runs the ask tool in a child process, so that no result is cached from another time zone. */
function askInTimeZone(timeZone) {
  const output = execSync('npm run -s ask', {
    input: questions.join('\n'),
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

const tokyoAnswers = askInTimeZone('Asia/Tokyo');

test('every sampled trip has a verdict and a plan', () => {
  expect(tokyoAnswers.filter(({ verdict, plan }) => verdict && plan)).toHaveLength(questions.length);
});

// Santiago changes its clocks at midnight, and Kiritimati is 14 hours ahead of UTC.
test.each(['America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])(
  'fares, verdicts and plans in %s equal those in Tokyo',
  (timeZone) => {
    expect(askInTimeZone(timeZone)).toEqual(tokyoAnswers);
  },
);
