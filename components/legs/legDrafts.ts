import { OWN_FARE_MODES } from '@/constants/tripOptions';
import type { LegRoutes } from '@/hooks/useLegRoutes';
import type { LastStretch } from '@/models/content/search/types';
import type { Segment } from '@/models/segments/types';
import type { JourneyDraft, RoundTrip } from '@/models/store/legEdits';
import type { Leg, LegDraft } from '@/models/trips/records';
import { getLocalName } from '@/utils/i18n';

import type { EndStretch, ParsedLegForm } from './legFormValues';

/** A last stretch with the fare that the traveller entered for it. */
type PricedStretch = LastStretch & { fareYen: number };

function getPlaceIds({ from, to }: ParsedLegForm, isReturn: boolean) {
  const [origin, destination] = isReturn ? [to, from] : [from, to];
  return { fromPlaceId: origin?.placeId, toPlaceId: destination?.placeId };
}

function buildRouteDraft(form: ParsedLegForm, segment: Segment, isReturn: boolean): LegDraft {
  const { id: segmentId, fromStationId, toStationId, options } = segment;
  const { date, seat } = options;
  return { kind: 'route', fromStationId, toStationId, segmentId, seat, date, isReturn, ...getPlaceIds(form, isReturn) };
}

/** Returns null if no route is selected. */
function buildRouteDrafts(form: ParsedLegForm, { segment, returnSegment }: LegRoutes): RoundTrip<LegDraft> | null {
  if (!segment) return null;
  return {
    outbound: buildRouteDraft(form, segment, false),
    inbound: returnSegment && buildRouteDraft(form, returnSegment, true),
  };
}

/** Returns null if an endpoint is missing. */
function buildOwnFareDrafts(form: ParsedLegForm & { kind: 'own_fare' }): RoundTrip<LegDraft> | null {
  const { kind, from, to, date, returnDate, fareYen, childFareYen, isCoveredByPass } = form;
  if (!from || !to) return null;
  const fare = { kind, fareYen, childFareYen, isCoveredByPass, mode: form.mode ?? undefined };
  return {
    outbound: { ...fare, from, to, date, isReturn: false, ...getPlaceIds(form, false) },
    inbound:
      returnDate === null
        ? null
        : { ...fare, from: to, to: from, date: returnDate, isReturn: true, ...getPlaceIds(form, true) },
  };
}

/** Adds an own-fare leg for each of `stretches` at an end of `leg`, which then ends at the station and not the place. */
function buildJourney(leg: LegDraft, stretches: readonly PricedStretch[]): JourneyDraft {
  const journey: JourneyDraft = { precedingLegs: [], leg, followingLegs: [] };
  if (leg.kind !== 'route') return journey;

  for (const { place, station, mode, fareYen } of stretches) {
    const placeEnd = { stationId: station.id, name: getLocalName(place) };
    const stationEnd = { stationId: station.id, name: getLocalName(station) };
    const stretchLeg = {
      kind: 'own_fare',
      date: leg.date,
      isReturn: leg.isReturn,
      mode: OWN_FARE_MODES.find((ownFareMode) => ownFareMode === mode),
      fareYen,
      childFareYen: null,
      isCoveredByPass: false,
    } as const;
    if (place.id === leg.fromPlaceId) {
      journey.precedingLegs.push({ ...stretchLeg, from: placeEnd, to: stationEnd, fromPlaceId: place.id });
      journey.leg = { ...journey.leg, fromPlaceId: undefined };
    }
    if (place.id === leg.toPlaceId) {
      journey.followingLegs.push({ ...stretchLeg, from: stationEnd, to: placeEnd, toPlaceId: place.id });
      journey.leg = { ...journey.leg, toPlaceId: undefined };
    }
  }
  return journey;
}

interface DraftContext {
  routes: LegRoutes;
  stretches: readonly EndStretch[];
  /** The saved return, if only its date can have changed. */
  keptReturn: Leg | null;
}

/** Returns the legs that `form` describes, or null if it is incomplete. */
export function buildDrafts(form: ParsedLegForm, context: DraftContext): RoundTrip<JourneyDraft> | null {
  const { routes, stretches, keptReturn } = context;
  const drafts = form.kind === 'own_fare' ? buildOwnFareDrafts(form) : buildRouteDrafts(form, routes);
  if (!drafts) return null;

  const inbound = keptReturn && form.returnDate ? { ...keptReturn, date: form.returnDate } : drafts.inbound;
  const pricedStretches = stretches.flatMap(({ end, stretch }) => {
    const fareYen = form.kind === 'route' ? form.stretchFares[end] : null;
    return fareYen === null ? [] : { ...stretch, fareYen };
  });
  return {
    outbound: buildJourney(drafts.outbound, pricedStretches),
    inbound: inbound && buildJourney(inbound, pricedStretches),
  };
}
