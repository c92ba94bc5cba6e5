import { places } from '@/models/content/loader/places';
import type { Station } from '@/models/content/types';
import { createLazyGetter, memoizeByIdentity } from '@/utils/lazy';

import { getMainStation, isBase, isPlace } from './places';
import { COMMON_STATION_IDS, isShinkansenLine } from './summaries';
import type { Target } from './types';

/** Every place reaches this, and so do the larger interchanges. */
export const WELL_KNOWN_PROMINENCE = 2.5;
export const MAJOR_PLACE_PROMINENCE = 7;

const getMainStationIds = createLazyGetter(() => new Set(places.map((place) => place.stationIds[0])));

function getStationProminence({ id, lines }: Station): number {
  return (
    Math.min(lines.length, 5) / 2 +
    (lines.some(isShinkansenLine) ? 1.5 : 0) +
    (getMainStationIds().has(id) ? 1.5 : 0) +
    (COMMON_STATION_IDS.includes(id) ? 3 : 0)
  );
}

/** Estimates how likely a visitor is to mean `target`, from 0 to 10. */
export const getProminence = memoizeByIdentity((target: Target): number => {
  if (!isPlace(target)) return getStationProminence(target);
  const ownProminence = target.isMajor ? MAJOR_PLACE_PROMINENCE : WELL_KNOWN_PROMINENCE;
  const mainStation = getMainStation(target);
  // A town or district ranks just ahead of its own station. A sight gains nothing from a large station nearby.
  const ownsStation = target.nameJa === mainStation.nameJa || (isBase(target) && target.isMajor);
  return ownsStation ? Math.max(ownProminence, getStationProminence(mainStation) + 1) : ownProminence;
});
