import QuickLRU from 'quick-lru';

import { sumTenthsKm } from '@/models/content/lineSections';
import type { Section } from '@/models/content/types';
import { formatRidesKey, sliceRide } from '@/models/routing/rides';
import type { Ride } from '@/models/routing/types';
import { findSuburbanArea, type SuburbanArea } from '@/models/tariff/jr/suburbanAreas';
import { getRiddenPath, type TrackPath } from '@/models/tariff/jr/track';
import { createRideGroup, type RideGroup } from '@/models/tariff/rideGroups';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

/** Every station that connecting JR rides pass. The arrays are by station index. */
export interface Track extends TrackPath {
  rides: readonly Ride[];
  /** From the first station. */
  tenthsKm: readonly number[];
  totalTenthsKm: number;
  /** The part of `tenthsKm` on companies that add to the standard fare. */
  addOnTenthsKm: readonly number[];
  /** The later index of a station that is passed twice. */
  indexByStationId: ReadonlyMap<string, number>;
  suburbanArea: SuburbanArea | undefined;
}

/** The stations of a track from `firstIndex` to `lastIndex`, inclusive. */
export interface TrackRange {
  track: Track;
  firstIndex: number;
  lastIndex: number;
}

/** A range that another track also runs over. Adding `offsetTenthsKm` converts a distance to that track's. */
interface CommonRange extends TrackRange {
  offsetTenthsKm: number;
}

const STANDARD_FARE_OPERATOR_IDS = new Set(['jr-central', 'jr-west']);

const trackCache = new QuickLRU<string, Track>({ maxSize: 200 });

export function buildTrack(rides: readonly Ride[]): Track {
  const { stationIds, edges } = getRiddenPath(createRideGroup(rides, 0));
  const tenthsKm = [0];
  const addOnTenthsKm = [0];
  const indexByStationId = new Map([[stationIds[0]!, 0]]);
  edges.forEach((edge, index) => {
    tenthsKm.push(tenthsKm[index]! + edge.tenthsKm);
    addOnTenthsKm.push(addOnTenthsKm[index]! + (STANDARD_FARE_OPERATOR_IDS.has(edge.operator.id) ? 0 : edge.tenthsKm));
    indexByStationId.set(stationIds[index + 1]!, index + 1);
  });
  return {
    rides,
    stationIds,
    edges,
    tenthsKm,
    totalTenthsKm: tenthsKm[edges.length]!,
    addOnTenthsKm,
    indexByStationId,
    suburbanArea: findSuburbanArea(rides),
  };
}

/** Equal rides usually get the same instance, so that results can be cached by its identity. */
export function getTrack(rides: readonly Ride[]): Track {
  return getOrInsert(trackCache, formatRidesKey(rides), () => buildTrack(rides));
}

export function getWholeRange(track: Track): TrackRange {
  return { track, firstIndex: 0, lastIndex: track.stationIds.length - 1 };
}

/** Distinguishes the ranges of one track. */
export function getRangeKey({ track, firstIndex, lastIndex }: TrackRange): number {
  return firstIndex * track.stationIds.length + lastIndex;
}

export function getRangeTenthsKm({ track, firstIndex, lastIndex }: TrackRange): number {
  return track.tenthsKm[lastIndex]! - track.tenthsKm[firstIndex]!;
}

/**
 * Lists the ranges of `track` that `other` runs over in the same direction. Two ways between two stations count as
 * one, like a shinkansen and the older line beside it, if they have the same length on the same fare tables.
 */
export function listCommonRanges(track: Track, other: Track): CommonRange[] {
  const ranges: (CommonRange & { addOnOffsetTenthsKm: number })[] = [];
  let otherIndex: number | undefined;
  track.stationIds.forEach((stationId, index) => {
    // Either track may pass a station twice, so the neighbouring stations decide which visit is meant.
    const continuesRange = otherIndex !== undefined && other.stationIds[otherIndex + 1] === stationId;
    otherIndex = continuesRange ? otherIndex! + 1 : findDepartureIndex(other, stationId, track.stationIds[index + 1]);
    if (otherIndex === undefined) return;
    const offsetTenthsKm = other.tenthsKm[otherIndex]! - track.tenthsKm[index]!;
    const addOnOffsetTenthsKm = other.addOnTenthsKm[otherIndex]! - track.addOnTenthsKm[index]!;
    const range = ranges.at(-1);
    if (range?.offsetTenthsKm === offsetTenthsKm && range.addOnOffsetTenthsKm === addOnOffsetTenthsKm) {
      range.lastIndex = index;
    } else {
      ranges.push({ track, firstIndex: index, lastIndex: index, offsetTenthsKm, addOnOffsetTenthsKm });
    }
  });
  return ranges.filter(({ firstIndex, lastIndex }) => firstIndex < lastIndex);
}

/** Returns the index of `stationId`, preferring the visit that is followed by `nextStationId`. */
function findDepartureIndex(track: Track, stationId: string, nextStationId: string | undefined): number | undefined {
  const index = track.indexByStationId.get(stationId);
  if (index === undefined || nextStationId === undefined) return index;
  const nextIndex = track.indexByStationId.get(nextStationId) ?? 0;
  return track.stationIds[nextIndex - 1] === stationId ? nextIndex - 1 : index;
}

function buildSlice({ track, firstIndex, lastIndex }: TrackRange): RideGroup {
  const { stationIds } = track;
  const rides: Ride[] = [];
  let firstRideIndex = 0;
  let index = 0;
  for (const ride of track.rides) {
    const rideStartIndex = index;
    const sections: Section[] = [];
    for (const section of ride.sections) {
      const sectionStartIndex = index;
      index = stationIds.indexOf(section.toStationId, index + 1);
      if (index <= firstIndex || sectionStartIndex >= lastIndex) continue;
      if (sectionStartIndex >= firstIndex && index <= lastIndex) sections.push(section);
      else {
        const range = {
          track,
          firstIndex: Math.max(sectionStartIndex, firstIndex),
          lastIndex: Math.min(index, lastIndex),
        };
        sections.push(cutSection(section, range));
      }
    }
    if (index <= firstIndex) firstRideIndex++;
    else if (rideStartIndex >= firstIndex && index <= lastIndex) rides.push(ride);
    else if (sections.length > 0) {
      const isThrough = ride.isThrough || rideStartIndex < firstIndex;
      const share = sumTenthsKm(sections) / sumTenthsKm(ride.sections);
      rides.push(sliceRide({ ...ride, sections, isThrough, minutes: ride.minutes * share }, 0, sections.length));
    }
  }
  return createRideGroup(rides, firstRideIndex);
}

const getSliceCache = memoizeByIdentity((_track: Track) => new Map<number, RideGroup>());

/**
 * Returns the rides over `range`, which must not be empty. An end inside a section, such as Yamashina on the
 * shinkansen, gives a section of its own that no line lists.
 */
export function sliceTrack(range: TrackRange): RideGroup {
  return getOrInsert(getSliceCache(range.track), getRangeKey(range), () => buildSlice(range));
}

function cutSection(section: Section, range: TrackRange): Section {
  const { stationIds, edges } = range.track;
  const tenthsKm = getRangeTenthsKm(range);
  return {
    ...section,
    wholeSection: section.wholeSection ?? section,
    fromStationId: stationIds[range.firstIndex]!,
    toStationId: stationIds[range.lastIndex]!,
    tenthsKm,
    fareTenthsKm: tenthsKm,
    isInOsakaZone: edges.slice(range.firstIndex, range.lastIndex).every((edge) => edge.isInOsakaZone),
  };
}
