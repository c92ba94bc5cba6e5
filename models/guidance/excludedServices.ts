import { sumTenthsKm } from '@/models/content/lineSections';
import { getValidityLookup } from '@/models/passes/areas';
import { COVER_LEVELS, getServiceLevel } from '@/models/passes/coverage';
import type { Pass } from '@/models/passes/types';
import { getPatterns, type Pattern } from '@/models/routing/patterns';
import { getBoardingPlatforms } from '@/models/routing/platforms';
import { buildRides } from '@/models/routing/rides';
import type { Ride } from '@/models/routing/types';
import { getFirstSection, isShinkansenRide } from '@/models/tariff/rideGroups';
import { resolveSeat } from '@/models/tariff/seats';
import type { RidePart } from '@/models/trips/evaluation/types';
import type { IsoDate } from '@/utils/dates';
import type { BilingualName } from '@/utils/i18n';

/** Over a shorter distance nobody takes an express in place of an ordinary train. */
const MIN_EXPRESS_TENTHS_KM = 200;

/** Returns the ride on `pattern` that a traveller might board in place of `ride`. */
function findAlternativeRide(ride: Ride, pattern: Pattern): Ride | undefined {
  const { service, stopIds, forwardSections, backwardSections } = pattern;
  const { fromStationId } = ride;
  if (service.mode !== ride.service.mode || !stopIds.includes(fromStationId)) return undefined;
  if (service.mode !== 'rail') return buildRides({ ...ride, serviceId: service.id })?.[0];
  if (!service.hasSurcharge) return undefined;

  const firstSection = getFirstSection(ride);
  const sharesTrack = forwardSections.includes(firstSection) || backwardSections.includes(firstSection);
  if (isShinkansenRide(ride) && sharesTrack) return { ...ride, service, sections: [firstSection] };

  const toStationId = ride.stopIds.filter((stationId) => stopIds.includes(stationId)).at(-1)!;
  const alternative = buildRides({ serviceId: service.id, fromStationId, toStationId })?.[0];
  const isLikely =
    alternative &&
    sumTenthsKm(alternative.sections) >= MIN_EXPRESS_TENTHS_KM &&
    getBoardingPlatforms(alternative).fareSystemId === getBoardingPlatforms(ride).fareSystemId;
  return isLikely ? alternative : undefined;
}

/** Returns what to call `alternative`, or null if `pass` pays for it in full. */
function findExcludedName(pass: Pass, ride: Ride, alternative: Ride, date: IsoDate): BilingualName | null {
  const { service, sections } = alternative;
  const getValidity = getValidityLookup(pass);
  const outsideSection = sections.find((section) => !getValidity(section));
  if (service.mode !== 'rail') return outsideSection?.line ?? null;
  // From the ordinary platforms, the choice is the shinkansen as a whole and not one of its trains.
  if (isShinkansenRide(alternative) && !isShinkansenRide(ride)) return outsideSection?.line ?? null;
  const level = getServiceLevel(pass, service, resolveSeat(alternative, 'unreserved', date));
  return outsideSection || level < COVER_LEVELS.full ? service : null;
}

/** Lists what goes the same way as `part` but costs extra with the pass that pays for `part`. */
export function listExcludedServices(part: RidePart, date: IsoDate): BilingualName[] {
  const { ride, baseFare, surcharge } = part;
  const product = baseFare.kind === 'purchase' && 'product' in baseFare.purchase ? baseFare.purchase.product : null;
  if (product?.kind !== 'pass' || ride.isThrough || surcharge?.kind === 'charge') return [];
  if (part.extraCharges.some(({ label }) => label.kind === 'nozomi_ticket')) return [];

  const namesByEnglishName = new Map<string, BilingualName>();
  for (const pattern of getPatterns().values()) {
    const alternative = findAlternativeRide(ride, pattern);
    const name = alternative && findExcludedName(product.family, ride, alternative, date);
    if (name) namesByEnglishName.set(name.nameEn, name);
  }
  return [...namesByEnglishName.values()];
}
