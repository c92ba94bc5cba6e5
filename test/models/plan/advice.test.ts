import { searchAdvice } from '@/models/plan';
import { buildLegDraft, buildPlanInput, buildPurchase, buildStopoverPurchase } from '@/test/support/plannedTrips';

import { findAdvice } from './findAdvice';

const advise = (legInputs, overrides) => findAdvice(...buildPlanInput(legInputs, overrides));
const withPlanInUse = (...purchases) => ({ purchases, isPlanInUse: true });

const KYOTO_RETURN = ['1 tokyo>kyoto hikari', '5 kyoto>tokyo hikari'];
const HIROSHIMA_RETURN = ['1 shin-osaka>hiroshima sakura', '5 hiroshima>shin-osaka sakura'];
const TWO_KYOTO_RETURNS = [...KYOTO_RETURN, '6 tokyo>kyoto hikari', '7 kyoto>tokyo hikari'];

test.each([
  ['single fares', KYOTO_RETURN, [['best', 'single_fares'], ['national_pass']]],
  ['the national pass', TWO_KYOTO_RETURNS, [['best', 'national_pass'], ['single_fares']]],
  ['a regional pass', HIROSHIMA_RETURN, [['best'], ['single_fares'], ['national_pass']]],
])('the bars when the best plan is %s', (_name, legTexts, expectedRoles) => {
  expect(advise(legTexts).comparison.map(({ roles }) => roles)).toEqual(expectedRoles);
});

test('the runners-up are distinct plans, the cheapest first', () => {
  expect(advise(HIROSHIMA_RETURN).runnersUp.map(({ kind, plan }) => [kind, plan.totalYen])).toEqual([
    ['without_pass', 7900 + 10420],
    ['single_fares', 2 * 10420],
    ['national_pass', 50000],
  ]);
});

test('one pass is a runner-up to a mix of purchases', () => {
  const legTexts = ['1 kansai-airport>shin-osaka haruka', '7 shin-osaka>hiroshima', '8 hiroshima>shin-osaka'];
  const { plan } = advise(legTexts, { preference: 'keep_routes' }).runnersUp.find(({ kind }) => kind === 'one_pass');
  expect(plan.purchases.map(({ product }) => product.id)).toEqual(['kansai-hiroshima']);
});

test('the national pass is no runner-up for someone who lives in Japan', () => {
  expect(advise(HIROSHIMA_RETURN, { livesInJapan: true }).runnersUp.map(({ kind }) => kind)).not.toContain(
    'national_pass',
  );
});

describe('the hint of a lower price', () => {
  const advisePair = (legText) => advise([legText], { preference: 'keep_routes', adults: 2 });

  test('gives the party’s saving', () => {
    expect(advisePair('1 himeji>kyoto hikari').lowestPriceHint.savingYen).toBe(2 * 3060);
  });

  test('is left out below ¥1,000 a traveller', () => {
    expect(advisePair('1 kansai-airport>namba-nankai rapit').lowestPriceHint === null).toBe(true);
  });
});

describe('a plan in use', () => {
  test('that is the best has no offer', () => {
    const { inUse } = advise(HIROSHIMA_RETURN, withPlanInUse(buildPurchase('kansai-hiroshima')));
    expect([inUse.isBest, inUse.offer]).toEqual([true, null]);
  });

  test('stays the best against a plan that is only as good', () => {
    const legTexts = ['2 shin-osaka>hiroshima sakura', '3 hiroshima>shin-osaka sakura'];
    expect(advise(legTexts, withPlanInUse(buildPurchase('kansai-hiroshima'))).inUse.isBest).toBe(true);
  });

  test('stays the best once a leg is removed, if the longer ticket is the one that lasts', () => {
    const legTexts = ['1 tokyo>kyoto hikari', '7 kyoto>hiroshima hikari+sakura', '7 hiroshima>hakata sakura'];
    const terms = { ...withPlanInUse(buildStopoverPurchase(legTexts)), livesInJapan: true, preference: 'lowest_price' };
    expect(advise(legTexts.slice(0, 2), terms).best.totalYen).toBeLessThanOrEqual(14080 + 5490 + 4700);
  });

  test('is still followed while a cheaper plan is offered', () => {
    const { followed, inUse } = advise(HIROSHIMA_RETURN, withPlanInUse());
    expect([followed.totalYen, inUse.offer]).toEqual([2 * 10420, { reason: 'cheaper', savingYen: 3840 }]);
  });

  test('is outdated once a purchase pays for nothing', () => {
    const { inUse } = advise(KYOTO_RETURN, withPlanInUse(buildPurchase('kansai-hiroshima')));
    expect(inUse.offer).toEqual({ reason: 'outdated', savingYen: 17000 });
  });

  test('is not offered a pass that would have had to start before today', () => {
    expect(advise(HIROSHIMA_RETURN, { ...withPlanInUse(), today: '2027-03-06' }).inUse.offer).toBeNull();
  });
});

test('a leg whose route is gone is left out of the plan', () => {
  const deadLeg = { ...buildLegDraft(KYOTO_RETURN[1]), segmentId: 'kyoto~withdrawn~tokyo' };
  const { totalYen, omittedLegIndexes } = advise([KYOTO_RETURN[0], deadLeg]).best;
  expect([totalYen, omittedLegIndexes]).toEqual([13850, [1]]);
});

test('a trip without legs has an empty plan', () => {
  expect(advise([]).best.totalYen).toBe(0);
});

test.each([
  [40, 'exact'],
  [41, 'best_found'],
])('a trip of %i legs is %s', (legCount, expectedStatus) => {
  expect(advise(new Array(legCount).fill(buildLegDraft('1 tokyo>ueno'))).status).toBe(expectedStatus);
});

test('the Lowest price runner-up is the best plan under that preference', () => {
  const legTexts = ['1 tokyo>kyoto', '3 kyoto>himeji', '3 himeji>kansai-airport'];
  const { plan } = advise(legTexts).runnersUp.find(({ kind }) => kind === 'lowest_price');
  expect(plan.totalYen).toBe(advise(legTexts, { preference: 'lowest_price' }).best.totalYen);
});

test('a long trip that has not been routed gets a first answer, and then its best plan ahead of the runners-up', () => {
  const stationIds = [
    'kanda',
    'akihabara',
    'nippori',
    'tabata',
    'sugamo',
    'mejiro',
    'yoyogi',
    'ebisu',
    'meguro',
    'osaki',
  ];
  const legTexts = stationIds.slice(1).map((stationId, index) => `1 ${stationIds[index]}>${stationId}`);
  const answers = [...searchAdvice(...buildPlanInput(legTexts))].filter(Boolean);
  expect(answers.map(({ status, best }) => [status, best.totalYen])).toEqual([
    ['searching', 870],
    ['searching', 870],
  ]);
});
