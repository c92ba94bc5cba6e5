import type { Segment } from '@/models/segments/types';
import type { LegDraft, RouteJourney } from '@/models/trips/types';

import type { ParsedLegForm } from './legFormValues';

export interface LegDrafts {
  outbound: LegDraft;
  /** Null without a return journey. */
  inbound: LegDraft | null;
}

function buildRouteDraft({ id, fromStationId, toStationId, options }: Segment, isReturn: boolean): LegDraft {
  const journey: RouteJourney = { kind: 'route', fromStationId, toStationId, segmentId: id, seat: options.seat };
  return { ...journey, date: options.date, isReturn };
}

export function buildRouteDrafts(segment: Segment, returnSegment: Segment | null): LegDrafts {
  return { outbound: buildRouteDraft(segment, false), inbound: returnSegment && buildRouteDraft(returnSegment, true) };
}

/** Returns null if an endpoint is missing. */
export function buildOwnFareDrafts(form: ParsedLegForm & { kind: 'own_fare' }): LegDrafts | null {
  const { kind, from, to, date, returnDate, fareYen, childFareYen, isCoveredByPass } = form;
  if (!from || !to) return null;
  const fare = { kind, fareYen, childFareYen, isCoveredByPass };
  return {
    outbound: { ...fare, from, to, date, isReturn: false },
    inbound: returnDate === null ? null : { ...fare, from: to, to: from, date: returnDate, isReturn: true },
  };
}
