import { evaluatePlan } from '@/models/trips';
import { addBoughtProduct, adoptPlan, dropPlan, removePurchase, setBought } from '@/models/trips/planEdits';
import { buildPlanInput, buildPurchase } from '@/test/support/plannedTrips';

const PASS = buildPurchase('jrp-ord-7');
const BOUGHT_PASS = { ...PASS, isBought: true };
const [[LEG], TERMS] = buildPlanInput(['1 tokyo>kyoto nozomi']);
const REROUTED_LEG = { ...LEG, plannedSegmentId: 'tokyo~hikari-okayama~kyoto' };

test.each([
  ['a changed route', REROUTED_LEG],
  ['no planned route where the leg keeps its own', LEG],
])('using a plan stores its purchases and %s', (_name, leg) => {
  expect(adoptPlan(evaluatePlan([leg], [PASS], TERMS))).toStrictEqual({
    fields: { purchases: [PASS], isPlanInUse: true },
    legs: [leg],
  });
});

test('dropping a plan keeps only what is bought', () => {
  const trip = { purchases: [BOUGHT_PASS, buildPurchase('tokunai')], isPlanInUse: true };
  expect(dropPlan(trip, [REROUTED_LEG])).toStrictEqual({
    fields: { purchases: [BOUGHT_PASS], isPlanInUse: false },
    legs: [LEG],
  });
});

test.each([
  ['marks a purchase of the plan in use', [PASS], true, true, [BOUGHT_PASS]],
  ['stores a recommended purchase', [], false, true, [BOUGHT_PASS]],
  ['undone leaves the purchase in the plan in use', [BOUGHT_PASS], true, false, [PASS]],
  ['undone removes it without a plan in use', [BOUGHT_PASS], false, false, []],
])('"I’ve bought this" %s', (_name, purchases, isPlanInUse, isBought, expected) => {
  expect(setBought({ purchases, isPlanInUse }, PASS, isBought).fields.purchases).toEqual(expected);
});

test('a product that the traveller has is stored once, with its kind', () => {
  const ticket = buildPurchase('haruka-kyoto', 1, { isBought: true });
  const { fields } = addBoughtProduct({ purchases: [ticket], isPlanInUse: false }, 'haruka-kyoto', ticket.startDate);
  expect(fields.purchases).toEqual([{ ...ticket, kind: 'visitor_ticket' }]);
});

test('removing a purchase leaves the same product on another day', () => {
  const laterPass = buildPurchase('jrp-ord-7', 8);
  expect(removePurchase({ purchases: [PASS, laterPass] }, PASS).fields.purchases).toEqual([laterPass]);
});
