import * as fc from 'fast-check';

import { PASS_CLASSES, SEATS } from '@/constants/tripOptions';
import { applyFix, assessInSteps } from '@/models/trips';
import { listBestWindows } from '@/models/trips/verdict/windows';
import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { addIsoDays } from '@/utils/dates';
import { runTask } from '@/utils/task';

const START_DATE = '2027-03-05';

function judgeLegs(legs, tripOverrides = {}) {
  return runTask(assessInSteps(legs, { ...buildTrip({ startDate: START_DATE, ...tripOverrides }), today: START_DATE }));
}

const findNotice = (kind, ...args) => judgeLegs(...args).notices.find((notice) => notice.kind === kind);

const buildCoveredLeg = (fareYen, date = START_DATE) => buildOwnFareLeg({ fareYen, date, isCoveredByPass: true });

describe('the verdict', () => {
  test('the classic route saves 3,110 yen', () => {
    expect(judgeLegs(buildClassicTrip().legs).verdict).toEqual({
      payPerRideYen: 53110,
      passPriceYen: 50000,
      uncoveredYen: 0,
      withPassYen: 50000,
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
    expect(judgeLegs([]).kind).toBe('no_legs');
  });

  test('a leg whose route is gone leaves the trip without an outcome', () => {
    const legs = [buildCoveredLeg(90000), buildRouteLeg('tokyo~withdrawn-train~kyoto', 2)];
    expect(judgeLegs(legs).kind).toBe('unpriced_legs');
  });

  test('a trip with no fare entered has no outcome', () => {
    expect(judgeLegs([buildCoveredLeg(null)]).kind).toBe('no_fares');
  });

  test('a trip that starts before the first price takes that price', () => {
    expect(judgeLegs([buildCoveredLeg(1000)], { startDate: '2017-02-05' }).verdict.passPriceYen).toBe(50000);
  });

  test('it ignores where the pass is collected', () => {
    expect(judgeLegs([buildRouteLeg('takayama~hida-takayama~nagoya', 1)]).verdict.uncoveredYen).toBe(0);
  });

  test('it ignores the route of a plan in use', () => {
    const leg = buildRouteLeg('tokyo~nozomi~kyoto', 1, { plannedSegmentId: 'tokyo~hikari-okayama~kyoto' });
    expect(judgeLegs([leg]).verdict).toMatchObject({ payPerRideYen: 14170, uncoveredYen: 4960 });
  });

  test.each([
    [14, 'ordinary', 80000 + 40000, 84000 + 42000],
    [21, 'green', 140000 + 70000, 147000 + 74000],
  ])('an adult and a child pay for %i days in %s', (passDays, passClass, expectedYen, expectedAgencyYen) => {
    const { verdict, agencyVerdict } = judgeLegs([buildCoveredLeg(1000)], { passDays, passClass, children: 1 });
    expect([verdict.passPriceYen, agencyVerdict.passPriceYen]).toEqual([expectedYen, expectedAgencyYen]);
  });
});

describe('the window', () => {
  test('starts later when that covers the dearer leg', () => {
    expect(findNotice('better_start', buildClassicTrip([1, 3, 5, 6, 8]).legs).fix).toMatchObject({
      settings: { passDays: 7, passStartDate: '2027-03-07' },
      verdict: { savingYen: -30 },
    });
  });

  test('stays when no pass comes close', () => {
    expect(judgeLegs([buildCoveredLeg(1000, '2027-03-20')]).notices).toEqual([]);
  });

  test('a 9-day trip is told what 14 days would cost, and not advised to buy them', () => {
    const { notices, decisiveNotices } = judgeLegs(buildClassicTrip([1, 3, 5, 6, 9]).legs);
    const notice = notices.find(({ kind }) => kind === 'longer_than_pass');
    expect(notice).toMatchObject({ spanDays: 9, longerPass: { gainYen: 50000 + 14400 - 80000, isAdvised: false } });
    expect(decisiveNotices).not.toContain(notice);
  });

  test('a longer pass is advised when it pays', () => {
    const legs = [buildCoveredLeg(45000), buildCoveredLeg(45000, '2027-03-15')];
    expect(findNotice('longer_than_pass', legs).longerPass).toMatchObject({
      isAdvised: true,
      fix: { settings: { passDays: 14 }, verdict: { savingYen: 10000 } },
    });
  });

  test('a longer pass that only loses less is not advised', () => {
    const legs = [buildCoveredLeg(35000), buildCoveredLeg(35000, '2027-03-15')];
    expect(findNotice('longer_than_pass', legs).longerPass).toMatchObject({ gainYen: 5000, isAdvised: false });
  });

  test('a 5-day trip on a 21-day pass is told of the 7-day pass', () => {
    expect(findNotice('shorter_pass', buildClassicTrip([1, 2, 3, 4, 5]).legs, { passDays: 21 })).toMatchObject({
      gainYen: 50000,
      fix: { settings: { passDays: 7 }, verdict: { outcome: 'buy' } },
    });
  });
});

describe('notices', () => {
  test('the classic route has only the agents’ price', () => {
    expect(judgeLegs(buildClassicTrip().legs).notices).toMatchObject([{ kind: 'agency_price' }]);
  });

  test('a leg that starts in another city is reported', () => {
    const legs = [buildRouteLeg('tokyo~nozomi~kyoto', 1), buildRouteLeg('shin-osaka~nozomi~tokyo', 2)];
    const { end, start } = findNotice('route_gap', legs);
    expect([end.id, start.id]).toEqual(['kyoto', 'shin-osaka']);
  });

  test('a leg that starts at another station of the same city is not', () => {
    const legs = [buildRouteLeg('kyoto~nozomi~tokyo', 1), buildRouteLeg('shinagawa~nozomi~kyoto', 2)];
    expect(judgeLegs(legs).notices).toHaveLength(0);
  });

  test.each([
    ['green_pass_with_ordinary_seats', 'green', 'reserved', 'green', 18720],
    ['ordinary_pass_with_green_seats', 'ordinary', 'green', 'reserved', 13850],
  ])('%s is fixed by changing the seats', (kind, passClass, seat, expectedSeat, expectedYen) => {
    const legs = [buildRouteLeg('tokyo~hikari-okayama~kyoto', 1, { seat })];
    const { fix } = findNotice(kind, legs, { passClass });
    expect([applyFix(legs, fix).legs[0].seat, fix.verdict.payPerRideYen]).toEqual([expectedSeat, expectedYen]);
  });

  test('an own fare that is not entered is reported', () => {
    expect(findNotice('missing_fares', [buildCoveredLeg(1000), buildCoveredLeg(null)]).legIndexes).toEqual([1]);
  });

  test('a leg after the last known calendar date is reported', () => {
    expect(judgeLegs([buildCoveredLeg(1000, '2029-05-01')]).notices).toEqual([{ kind: 'beyond_known_fares' }]);
  });
});

describe('properties', () => {
  const legArbitrary = fc
    .record({ fareYen: fc.nat(40000), dayOffset: fc.nat(25), isCoveredByPass: fc.boolean() })
    .map(({ dayOffset, ...fare }) => buildOwnFareLeg({ ...fare, date: addIsoDays(START_DATE, dayOffset) }));
  const legsArbitrary = fc
    .array(legArbitrary, { minLength: 1, maxLength: 10 })
    .map((legs) => legs.sort((a, b) => a.date.localeCompare(b.date)));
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
      const { verdict, notices } = judgeLegs(legs);
      const fixes = notices.flatMap((notice) => notice.fix ?? notice.longerPass?.fix ?? []);
      const ranks = [verdict, ...fixes.map((fix) => fix.verdict)].map(({ outcome }) => outcomes.indexOf(outcome));
      const otherOutcome = judgeLegs(legs, { passDays, passStartDate: addIsoDays(START_DATE, dayOffset) }).verdict
        .outcome;
      expect(outcomes.indexOf(otherOutcome)).toBeLessThanOrEqual(Math.max(...ranks));
    });
    fc.assert(property, parameters);
  });

  test('each window offered has the verdict that the trip gets with it', () => {
    const segmentIdArbitrary = fc.constantFrom(
      'tokyo~nozomi~kyoto',
      'tokyo~hikari-okayama~kyoto',
      'shinjuku~azusa~matsumoto',
      'shinagawa~yokosuka-local~shimbashi',
    );
    const routeLegsArbitrary = fc
      .array(fc.tuple(segmentIdArbitrary, fc.integer({ min: 1, max: 25 }), fc.constantFrom(...SEATS)), { minLength: 1 })
      .map((rows) => rows.sort((a, b) => a[1] - b[1]).map(([id, day, seat]) => buildRouteLeg(id, day, { seat })));
    const fieldsArbitrary = fc.record({
      passClass: fc.constantFrom(...PASS_CLASSES),
      children: fc.nat(1),
      seatedInfants: fc.nat(1),
    });
    const property = fc.property(routeLegsArbitrary, fieldsArbitrary, (legs, fields) => {
      const trip = buildTrip({ startDate: START_DATE, ...fields });
      for (const { settings, verdict } of runTask(listBestWindows(judgeLegs(legs, fields).singleFares, trip))) {
        expect(verdict).toEqual(judgeLegs(legs, { ...fields, ...settings }).verdict);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
