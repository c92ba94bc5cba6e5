import { countChanges } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import { minBy } from '@/utils/collections';

import { getUntaxedYen, type PricedRoute } from './buildSegment';
import { isRouteByMode } from './modeRoutes';
import { ridesNozomiOrMizuho } from '@/models/routing/nozomi';
import { getQueryFilters } from './queryFilters';
import { hasInfrequentRide, ridesUnusualLink } from './recommendation';
import type { RouteRequest } from './types';

/** Few visitors would pay more than this to arrive a minute sooner. */
const MAX_YEN_PER_SAVED_MINUTE = 150;

/** Running times are rough, so a saving of at least MIN_SAVING_YEN is worth this many minutes more. */
const TIME_TOLERANCE_MINUTES = 2;
const MIN_SAVING_YEN = 50;

function getMaxExtraMinutes(savingYen: number): number {
  return savingYen / MAX_YEN_PER_SAVED_MINUTE + (savingYen >= MIN_SAVING_YEN ? TIME_TOLERANCE_MINUTES : 0);
}

/** True if `alternative` costs less than `recommended`, and is no worse except for a few minutes that the saving repays. */
function isBetterValue(alternative: PricedRoute, recommended: PricedRoute, request: RouteRequest): boolean {
  const { mode, fromStationId, toStationId } = request;
  const savingYen = getUntaxedYen(recommended) - getUntaxedYen(alternative);
  const maxExtraMinutes = ridesUnusualLink(alternative.route) ? 0 : getMaxExtraMinutes(savingYen);
  const isOffMode = (route: Route) => mode !== undefined && !isRouteByMode(route, mode);
  const usesOtherStation = (route: Route) => route.fromStationId !== fromStationId || route.toStationId !== toStationId;
  const addsDrawback = [ridesNozomiOrMizuho, hasInfrequentRide, isOffMode, usesOtherStation].some(
    (hasDrawback) => hasDrawback(alternative.route) && !hasDrawback(recommended.route),
  );
  return (
    savingYen > 0 &&
    alternative.route.minutes <= recommended.route.minutes + maxExtraMinutes &&
    countChanges(alternative.route) <= countChanges(recommended.route) &&
    !addsDrawback
  );
}

/** The router chose `recommended` without prices. Returns it, or one of `candidates` that their prices show to be better. */
export function selectBestValue(
  request: RouteRequest,
  recommended: PricedRoute,
  candidates: readonly PricedRoute[],
): PricedRoute {
  const isNamedItinerary = request.trainIds !== undefined || getQueryFilters(request).fareSystemFilters.length > 1;
  if (isNamedItinerary) return recommended;
  const alternative = minBy(
    candidates.filter((candidate) => isBetterValue(candidate, recommended, request)),
    (candidate) => candidate.route.minutes,
  );
  return alternative ? selectBestValue(request, alternative, candidates) : recommended;
}
