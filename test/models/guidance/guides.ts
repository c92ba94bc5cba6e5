import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { buildSegmentGuide, buildTripGuide } from '@/models/guidance';
import { findSegments, getSegment } from '@/models/segments';
import { evaluatePlan } from '@/models/trips';
import { findAdvice } from '@/test/models/plan/findAdvice';
import { addIsoDays } from '@/utils/dates';

/** A Friday in the regular season. */
export const DATE = '2027-02-05';
export const NATIONAL_PASS_ID = 'japan-rail-pass-ordinary';

const TERMS = { ...TRIP_DEFAULTS, startDate: DATE, today: '2027-01-15' };

/** `journey` is a segment id, or `from>to` for the recommended way, which may be followed by a train's id. */
export function findSegment(journey, { seat = 'reserved', date = DATE } = {}) {
  const options = { date, seat, traveller: 'adult' };
  if (journey.includes('~')) return getSegment(journey, options);
  const [fromStationId, toStationId, trainId] = journey.split(/[> ]/);
  return findSegments({ ...options, fromStationId, toStationId, trainIds: trainId && [trainId] }).choices[0].segment;
}

export function guideRide(journey, { passId, seat, paysByIcCard = true, ...party } = {}) {
  return buildSegmentGuide(findSegment(journey, { seat }), passId ? [passId] : [], {
    party: { ...TERMS, ...party },
    paysByIcCard,
  });
}

/** Each of `legTexts` is a day number and a journey for `findSegment`. */
export function buildLegs(legTexts) {
  return legTexts.map((legText) => {
    const [, day, journey] = legText.match(/^(\d+) (.+)/);
    const date = addIsoDays(DATE, day - 1);
    const { id, fromStationId, toStationId } = findSegment(journey, { date });
    return { kind: 'route', segmentId: id, fromStationId, toStationId, date, seat: 'reserved', isReturn: false };
  });
}

/** Without `purchases`, the guides follow the best plan. */
export function guideTrip(legs, { purchases, paysByIcCard = true, ...overrides } = {}) {
  const terms = { ...TERMS, ...overrides };
  const plan = purchases ? evaluatePlan(legs, purchases, terms) : findAdvice(legs, terms).best;
  return { plan, terms, guides: legs.map((_, legIndex) => buildTripGuide(plan, legIndex, terms, { paysByIcCard })) };
}

export const buildProductPurchase = (kind, productId, isBought = false) => ({
  kind,
  productId,
  startDate: DATE,
  isBought,
});

export function buildStopoverPurchase(legs, isBought = false) {
  return { kind: 'stopover_ticket', segmentIds: legs.map((leg) => leg.segmentId), startDate: DATE, isBought };
}

export const listSteps = ({ steps }, kind) => steps.filter((step) => step.kind === kind);

export const listKinds = (items) => items.map(({ kind }) => kind);

export const listTickets = (guide) => listSteps(guide, 'buy').flatMap(({ order }) => order.tickets);

/** Formats each gate or door as "exit insert fare+express > fare": its action, what goes in and what comes back. */
export function listChecks({ steps }) {
  return steps
    .filter(({ action }) => action)
    .map(({ gate, door, action, items, returnedItems = [], dueTickets }) => {
      const returned =
        gate && gate !== 'entry' && returnedItems.length > 0 && `> ${listKinds(returnedItems).join('+')}`;
      const due = dueTickets.map(({ partyYen }) => `¥${partyYen}`);
      return [gate ?? door, action, listKinds(items).join('+'), returned, ...due].filter(Boolean).join(' ');
    });
}
