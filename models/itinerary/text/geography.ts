import { findCity } from '@/models/content/search/cities';
import { getKeys } from '@/models/content/search/keys';
import { splitName } from '@/models/content/search/normalize';
import { isBase, isPlace } from '@/models/content/search/places';
import { getProminence, WELL_KNOWN_PROMINENCE } from '@/models/content/search/prominence';
import { listExactMatches } from '@/models/content/search/termMatches';
import type { Candidate, Place } from '@/models/content/search/types';
import { minBy } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';
import { memoizeByIdentity } from '@/utils/lazy';

/** Places this close share a base even across a city's boundary. */
const MAX_LOCAL_DISTANCE_KM = 13;

/** Within the first distance, a place is usually seen from the base, and beyond the second, usually not. */
export const SHORT_DAY_TRIP_KM = 60;
export const LONG_DAY_TRIP_KM = 150;

/** An airport serves the bases within this distance. */
export const MAX_AIRPORT_DISTANCE_KM = 100;

const findStationCity = memoizeByIdentity(findCity);

export const getSeparationKm = (first: Candidate, second: Candidate) => getDistanceKm(first.target, second.target);

export const hasKind = (candidate: Candidate | null | undefined, kind: Place['kind']) =>
  !!candidate && isPlace(candidate.target) && candidate.target.kind === kind;

export const isMajor = ({ target }: Candidate) => isPlace(target) && target.isMajor === true;

export const isWellKnown = ({ target }: Candidate) => isPlace(target) || getProminence(target) >= WELL_KNOWN_PROMINENCE;

export const isAirport = (candidate: Candidate | null | undefined) => hasKind(candidate, 'airport');

/** Says whether `candidate` is a town, resort, region or station, rather than a sight, a district or an airport. */
export const isTown = (candidate: Candidate) =>
  !isPlace(candidate.target) || (isBase(candidate.target) && !isAirport(candidate));

export const findCityOf = ({ station }: Candidate) => findStationCity(station);

/** Says whether a traveller would see both places from one hotel without leaving town. */
export function isLocal(first: Candidate, second: Candidate): boolean {
  if (getSeparationKm(first, second) <= MAX_LOCAL_DISTANCE_KM) return true;
  const city = findCityOf(first);
  return city !== undefined && city === findCityOf(second);
}

/** Returns the best-known city after which `airport` is named in any of its names: Sapporo for New Chitose. */
export function findServedCity({ target }: Candidate): Candidate | undefined {
  const names = [target.nameEn, ...((isPlace(target) && target.aliases) || [])];
  const cities = names.flatMap((name) => listExactMatches(getKeys(splitName(name).slice(0, 1))));
  return minBy(
    cities.filter((city) => hasKind(city, 'city')),
    ({ cost }) => cost,
  );
}
