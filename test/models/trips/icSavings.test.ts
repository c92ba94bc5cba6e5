/** The expected amounts are differences between published paper and IC fares. */
import { evaluatePlan } from '@/models/trips';
import { buildLegDraft, buildPlanInput, buildPurchase } from '@/test/support/plannedTrips';

function getForgoneYen(legInputs, productIds, overrides = {}) {
  const [legs, terms] = buildPlanInput(legInputs, overrides);
  const purchases = productIds.map((productId) => buildPurchase(productId, 1, { isBought: true }));
  return evaluatePlan(legs, purchases, terms).forgoneIcSavingYen;
}

test('single fares forgo no IC saving', () => {
  expect(getForgoneYen(['1 shibuya>asakusa'], [], { operatorIds: ['tokyo-metro'] })).toBe(0);
});

test('a pass forgoes the IC saving of each traveller', () => {
  const overrides = { operatorIds: ['tokyo-metro'], adults: 2 };
  expect(getForgoneYen(['1 shibuya>asakusa'], ['tokyo-metro-24'], overrides)).toBe(2 * (260 - 252));
});

test('a pass forgoes a child’s flat IC fare on Odakyu', () => {
  const overrides = { operatorIds: ['odakyu'], children: 1 };
  const legTexts = ['1 shinjuku>fujisawa local'];
  expect(getForgoneYen(legTexts, ['enoshima-kamakura-shinjuku'], overrides)).toBe(610 - 607 + (310 - 50));
});

test('a pass forgoes nothing on a ride that it does not pay for', () => {
  expect(getForgoneYen(['1 shibuya>asakusa'], ['jrp-ord-7'], { operatorIds: ['tokyo-metro'] })).toBe(0);
});

test('a pass forgoes nothing where no IC card works', () => {
  expect(getForgoneYen(['1 hanamaki>kamaishi local'], ['jrp-ord-7'], { children: 1 })).toBe(0);
});

test('a changed route forgoes the larger IC saving of the traveller’s own route', () => {
  const ownLeg = buildLegDraft('1 shinagawa>yokohama local', { operatorIds: ['keikyu'] });
  const { segmentId } = buildLegDraft('1 shinagawa>yokohama local', { operatorIds: ['jr-east'] });
  const keikyuSavingYen = 320 - 313 + (160 - 75);
  const jrSavingYen = 350 - 341 + (170 - 170);
  const legs = [{ ...ownLeg, plannedSegmentId: segmentId }];
  expect(getForgoneYen(legs, [], { children: 1 })).toBe(keikyuSavingYen - jrSavingYen);
});
