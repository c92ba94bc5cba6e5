import { places } from '@/models/content/loader/places';
import { findCity } from '@/models/content/search/cities';
import { getKeys } from '@/models/content/search/keys';
import { splitName } from '@/models/content/search/normalize';
import { getMainStation, isBase, isPlace } from '@/models/content/search/places';
import { getProminence, MAJOR_PLACE_PROMINENCE, WELL_KNOWN_PROMINENCE } from '@/models/content/search/prominence';
import { listExactMatches } from '@/models/content/search/termMatches';
import type { Candidate, Place, Target } from '@/models/content/search/types';
import { minBy } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';
import { memoizeByIdentity } from '@/utils/lazy';

/** Places this close share a base even across a city's boundary. */
const MAX_LOCAL_DISTANCE_KM = 13;

/** Places this close are seen in one outing. */
export const SAME_OUTING_KM = 25;

/** Within the first distance, a place is usually seen from the base, and beyond the second, usually not. */
export const SHORT_DAY_TRIP_KM = 60;
export const LONG_DAY_TRIP_KM = 150;

const MIN_METROPOLIS_RADIUS_KM = 10;

/** An airport serves the bases within this distance. */
export const MAX_AIRPORT_DISTANCE_KM = 100;

const findStationCity = memoizeByIdentity(findCity);

export const getSeparationKm = (first: Candidate, second: Candidate) => getDistanceKm(first.target, second.target);

export const hasKind = (candidate: Candidate | null | undefined, kind: Place['kind']) =>
  !!candidate && isPlace(candidate.target) && candidate.target.kind === kind;

export const isMajor = ({ target }: Candidate) => isPlace(target) && target.isMajor === true;

export const isWellKnown = ({ target }: Candidate) => isPlace(target) || getProminence(target) >= WELL_KNOWN_PROMINENCE;

/** Says whether `candidate` is one of the large cities that travellers more often stay in than visit for a day. */
export const isMetropolis = ({ target }: Candidate) =>
  isPlace(target) &&
  (target.radiusKm ?? 0) >= MIN_METROPOLIS_RADIUS_KM &&
  getProminence(target) > MAJOR_PLACE_PROMINENCE;

export const isAirport = (candidate: Candidate | null | undefined) => hasKind(candidate, 'airport');

/** Says whether `candidate` is a town, resort, region or station, rather than a sight, a district or an airport. */
export const isTown = (candidate: Candidate) =>
  !isPlace(candidate.target) || (isBase(candidate.target) && !isAirport(candidate));

/** An island is not in the city from which its ferry or flight leaves. */
export function findCityOf({ target, station }: Candidate): Place | undefined {
  const isBeyondNetwork = isPlace(target) && !!target.onward && getDistanceKm(target, station) > SAME_OUTING_KM;
  return isBeyondNetwork ? undefined : findStationCity(station);
}

/** Says whether a traveller would see both places from one hotel without leaving town. */
export function isLocal(first: Candidate, second: Candidate): boolean {
  if (first.target === second.target || getSeparationKm(first, second) <= MAX_LOCAL_DISTANCE_KM) return true;
  const city = findCityOf(first);
  return city !== undefined && city === findCityOf(second);
}

/** A mention or a reading. */
interface Located {
  candidate: Candidate | null;
}

/** `isLocal`, and false if either is absent or not covered. */
export const isNear = (first: Located, second: Located | undefined) =>
  !!first.candidate && !!second?.candidate && isLocal(first.candidate, second.candidate);

/** Both must have a candidate. */
export const getKmBetween = (first: Located, second: Located) => getSeparationKm(first.candidate!, second.candidate!);

/** Lists the cities after which `airport` is named in any of its names. */
function listServedCities(airport: Target): Candidate[] {
  const names = [airport.nameEn, ...((isPlace(airport) && airport.aliases) || [])];
  const candidates = names.flatMap((name) => listExactMatches(getKeys(splitName(name).slice(0, 1))));
  return candidates.filter((candidate) => hasKind(candidate, 'city'));
}

/** Returns the best-known city that `airport` serves: Sapporo for New Chitose. */
export function findServedCity(airport: Candidate): Candidate | undefined {
  return minBy(listServedCities(airport.target), ({ cost }) => cost);
}

/** Returns the nearest airport that serves `city`, of the major ones if it has any. */
export function findCityAirport(city: Candidate): Candidate | undefined {
  const getKm = (airport: Place) => getDistanceKm(airport, city.target);
  const airports = places
    .filter((place) => place.kind === 'airport' && getKm(place) <= MAX_AIRPORT_DISTANCE_KM)
    .filter((place) => listServedCities(place).some(({ target }) => target === city.target));
  const majorAirports = airports.filter((place) => place.isMajor);
  const airport = minBy(majorAirports.length > 0 ? majorAirports : airports, getKm);
  return airport && { ...city, target: airport, station: getMainStation(airport) };
}
