import * as fc from 'fast-check';

import { judgeTrip, priceLeg } from '@/models/trips';
import { calculateVerdict } from '@/models/trips/legacyVerdict';
import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { addIsoDays } from '@/utils/dates';

const START_DATE = '2027-03-05';

function judgeLegs(legs, tripOverrides = {}) {
  const trip = buildTrip({ startDate: START_DATE, ...tripOverrides });
  return judgeTrip(
    trip,
    legs.map((leg) => priceLeg(leg, trip)),
  );
}

const buildCoveredLeg = (fareYen, date = START_DATE) => buildOwnFareLeg({ fareYen, date, isCoveredByPass: true });

describe('the verdict', () => {
  test('the classic route saves 3,110 yen', () => {
    expect(judgeLegs(buildClassicTrip().legs).verdict).toEqual({
      payPerRideYen: 53110,
      passPriceYen: 50000,
      uncoveredYen: 0,
      savingYen: 3110,
      outcome: 'buy',
    });
  });

  test('a leg on the day after the window counts in full', () => {
    expect(judgeLegs(buildClassicTrip([1, 3, 5, 6, 8]).legs).verdict).toMatchObject({
      uncoveredYen: 14400,
      savingYen: -11290,
      outcome: 'dont_buy',
    });
  });

  test('the classic route without the airport is a close call', () => {
    expect(judgeLegs(buildClassicTrip().legs.slice(1)).verdict).toMatchObject({ savingYen: -30, outcome: 'close' });
  });

  test('a pass holder owes 4,960 yen for each Nozomi ride to Shin-Osaka', () => {
    const legs = [buildRouteLeg('tokyo~nozomi~shin-osaka', 1), buildRouteLeg('shin-osaka~nozomi~tokyo', 5)];
    expect(judgeLegs(legs).verdict).toMatchObject({ payPerRideYen: 29440, uncoveredYen: 9920, savingYen: -30480 });
  });

  test('children pay child fares and the child pass price', () => {
    const legs = [
      buildRouteLeg('tokyo~hikari-okayama~shin-osaka~sakura~hakata', 1),
      buildRouteLeg('hakata~sakura~hiroshima', 3),
      buildRouteLeg('hiroshima~sakura~shin-osaka~hikari-okayama~kyoto', 5),
      buildRouteLeg('kyoto~hikari-okayama~tokyo', 7),
    ];
    expect(judgeLegs(legs, { adults: 2, children: 1 }).verdict).toMatchObject({
      payPerRideYen: 142480,
      passPriceYen: 125000,
    });
  });

  test.each([
    ['a saving of exactly 5% is a close call', 55000, 'close'],
    ['a saving just over 5% is a buy', 55001, 'buy'],
    ['a loss of exactly 5% is a close call', 45000, 'close'],
    ['a loss just over 5% is not', 44999, 'dont_buy'],
  ])('%s', (_name, coveredYen, expectedOutcome) => {
    const legs = [buildCoveredLeg(coveredYen), buildOwnFareLeg({ fareYen: 100000 - coveredYen, date: START_DATE })];
    expect(judgeLegs(legs).verdict.outcome).toBe(expectedOutcome);
  });

  test("the agents' price turns the classic route into a close call", () => {
    expect(judgeLegs(buildClassicTrip().legs).agencyVerdict).toMatchObject({ passPriceYen: 53000, outcome: 'close' });
  });

  test('a trip without legs has no outcome', () => {
    expect(judgeLegs([])).toEqual({ kind: 'no_legs' });
  });

  test('a leg whose route is gone leaves the trip without an outcome', () => {
    const legs = [buildCoveredLeg(90000), buildRouteLeg('tokyo~withdrawn-train~kyoto', 2)];
    expect(judgeLegs(legs)).toEqual({ kind: 'unpriced_legs', legCount: 1 });
  });
});

describe('the better window', () => {
  test('is a later start when that covers the dearer leg', () => {
    expect(judgeLegs(buildClassicTrip([1, 3, 5, 6, 8]).legs).betterWindow).toMatchObject({
      passDays: 7,
      passStartDate: '2027-03-07',
      verdict: { savingYen: -30 },
    });
  });

  test('is a longer pass when that pays', () => {
    const legs = [buildCoveredLeg(45000), buildCoveredLeg(45000, '2027-03-15')];
    expect(judgeLegs(legs).betterWindow).toMatchObject({ passDays: 14, verdict: { savingYen: 10000 } });
  });

  test('is not offered when no pass comes close', () => {
    expect(judgeLegs([buildCoveredLeg(1000, '2027-03-20')]).betterWindow).toBeNull();
  });
});

describe('notices', () => {
  test('the classic route has none', () => {
    expect(judgeLegs(buildClassicTrip().legs).notices).toEqual([]);
  });

  test('legs that span 8 days are longer than a 7-day pass', () => {
    expect(judgeLegs(buildClassicTrip([1, 3, 5, 6, 8]).legs).notices).toEqual([
      { kind: 'longer_than_pass', spanDays: 8, passDays: 7 },
    ]);
  });

  test('a leg that starts in another city is reported', () => {
    const legs = [buildRouteLeg('tokyo~nozomi~kyoto', 1), buildRouteLeg('shin-osaka~nozomi~tokyo', 2)];
    expect(judgeLegs(legs).notices).toEqual([{ kind: 'route_gap', endName: 'Kyoto', startName: 'Shin-Osaka' }]);
  });

  test('a leg that starts at another station of the same city is not', () => {
    const legs = [buildRouteLeg('kyoto~nozomi~tokyo', 1), buildRouteLeg('shinagawa~nozomi~kyoto', 2)];
    expect(judgeLegs(legs).notices).toEqual([]);
  });

  test('a Green pass against a reserved seat is reported', () => {
    expect(judgeLegs([buildRouteLeg('tokyo~nozomi~kyoto', 1)], { passClass: 'green' }).notices).toEqual([
      { kind: 'green_pass_with_ordinary_seats', legCount: 1 },
    ]);
  });

  test('a leg after the last known calendar date is reported', () => {
    expect(judgeLegs([buildCoveredLeg(1000, '2029-05-01')]).notices).toEqual([{ kind: 'beyond_known_fares' }]);
  });
});

describe('properties', () => {
  const legArbitrary = fc
    .record({ fareYen: fc.nat(40000), dayOffset: fc.nat(25), isCoveredByPass: fc.boolean() })
    .map(({ dayOffset, ...fare }) => buildOwnFareLeg({ ...fare, date: addIsoDays(START_DATE, dayOffset) }));
  const legsArbitrary = fc.array(legArbitrary, { minLength: 1, maxLength: 10 });
  const parameters = { seed: 1, numRuns: 200 };

  test("the verdict's sums add up", () => {
    const sumFares = (legs) => legs.reduce((total, leg) => total + leg.fareYen, 0);
    const property = fc.property(legsArbitrary, (legs) => {
      const uncoveredLegs = legs.filter((leg) => !leg.isCoveredByPass || leg.date > '2027-03-11');
      expect(judgeLegs(legs).verdict).toMatchObject({
        payPerRideYen: sumFares(legs),
        uncoveredYen: sumFares(uncoveredLegs),
        savingYen: sumFares(legs) - 50000 - sumFares(uncoveredLegs),
      });
    });
    fc.assert(property, parameters);
  });

  test('no window gives a better outcome than the one offered', () => {
    const outcomes = ['dont_buy', 'close', 'buy'];
    const property = fc.property(legsArbitrary, fc.constantFrom(7, 14, 21), fc.nat(25), (legs, passDays, dayOffset) => {
      const judgement = judgeLegs(legs);
      const offeredOutcome = (judgement.betterWindow ?? judgement).verdict.outcome;
      const otherTrip = buildTrip({
        startDate: START_DATE,
        passDays,
        passStartDate: addIsoDays(START_DATE, dayOffset),
      });
      const otherOutcome = calculateVerdict(otherTrip, judgement.legs).outcome;
      expect(outcomes.indexOf(otherOutcome)).toBeLessThanOrEqual(outcomes.indexOf(offeredOutcome));
    });
    fc.assert(property, parameters);
  });
});
