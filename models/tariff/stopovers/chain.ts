import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import { getRangeTenthsKm, getWholeRange, listCommonRanges, type Track, type TrackRange } from './track';

/**
 * The route of one ticket through several journeys: the part of each journey's track that the ticket covers. What is
 * ridden off it, such as Yamashina to Kyoto and back, is a side fare.
 */
export interface Chain {
  ranges: readonly TrackRange[];
  /** The sum of the lengths of `ranges`. */
  tenthsKm: number;
  /** True once the route has met itself, where a one-way ticket has to end. */
  isClosed: boolean;
}

interface Meeting {
  /** Each station that both tracks pass, in the order of the later track. */
  sharedStations: readonly { earlierIndex: number; laterIndex: number }[];
  /** Where a ticket goes from the earlier track to the later one. */
  junction: { earlierIndex: number; laterIndex: number } | undefined;
}

const NO_MEETING: Meeting = { sharedStations: [], junction: undefined };

function sharesStation(first: Track, second: Track): boolean {
  if (first.stationIds.length > second.stationIds.length) return sharesStation(second, first);
  return first.stationIds.some((stationId) => second.indexByStationId.has(stationId));
}

/** The junction is where the later track parts from the earlier one, after running with it or back along it. */
function findMeeting(earlier: Track, later: Track): Meeting {
  if (!sharesStation(earlier, later)) return NO_MEETING;
  const sharedStations: Meeting['sharedStations'][number][] = [];
  later.stationIds.forEach((stationId, laterIndex) => {
    const earlierIndex = earlier.indexByStationId.get(stationId);
    if (earlierIndex !== undefined) sharedStations.push({ earlierIndex, laterIndex });
  });
  const first = sharedStations[0];
  if (!first || sharedStations.length === 1) return { sharedStations, junction: first };

  const retracedStations = sharedStations.filter(
    ({ earlierIndex, laterIndex }) =>
      earlier.tenthsKm[first.earlierIndex]! - earlier.tenthsKm[earlierIndex]! ===
      later.tenthsKm[laterIndex]! - later.tenthsKm[first.laterIndex]!,
  );
  if (retracedStations.length > 1) return { sharedStations, junction: retracedStations.at(-1) };
  const commonRange = listCommonRanges(later, earlier).find(({ firstIndex }) => firstIndex === first.laterIndex);
  const commonEnd = sharedStations.find(({ laterIndex }) => laterIndex === commonRange?.lastIndex);
  return { sharedStations, junction: commonEnd ?? first };
}

const getMeetingFinder = memoizeByIdentity((earlier: Track) =>
  memoizeByIdentity((later: Track) => findMeeting(earlier, later)),
);

export const startChain = memoizeByIdentity((track: Track): Chain => ({
  ranges: [getWholeRange(track)],
  tenthsKm: track.totalTenthsKm,
  isClosed: false,
}));

/** Returns undefined unless some chain that ends with `earlier` can go on with `later`. */
function findJunction(earlier: Track, later: Track): Meeting['junction'] {
  const { junction } = getMeetingFinder(earlier)(later);
  return junction && junction.earlierIndex > 0 && junction.laterIndex < later.edges.length ? junction : undefined;
}

export function listSharedStations(earlier: Track, later: Track): Meeting['sharedStations'] {
  return getMeetingFinder(earlier)(later).sharedStations;
}

/** Lists the indexes in `later` of the stations beyond its junction with `earlier` that `earlier` passes too. */
export function listLaterMeetingIndexes(earlier: Track, later: Track): number[] {
  const { junction, sharedStations } = getMeetingFinder(earlier)(later);
  return junction ? sharedStations.slice(sharedStations.indexOf(junction) + 1).map(({ laterIndex }) => laterIndex) : [];
}

function buildExtension(chain: Chain, track: Track): Chain | null {
  const lastRange = chain.ranges.at(-1)!;
  const junction = !chain.isClosed && findJunction(lastRange.track, track);
  if (!junction) return null;
  const { earlierIndex, laterIndex: firstIndex } = junction;
  if (earlierIndex <= lastRange.firstIndex) return null;

  const ranges = chain.ranges.slice(0, -1);
  ranges.push({ track: lastRange.track, firstIndex: lastRange.firstIndex, lastIndex: earlierIndex });
  let closingIndex = Infinity;
  for (const range of ranges) {
    const closure = getMeetingFinder(range.track)(track).sharedStations.find(
      (shared) =>
        shared.laterIndex > firstIndex &&
        shared.earlierIndex >= range.firstIndex &&
        shared.earlierIndex < range.lastIndex,
    );
    if (closure) closingIndex = Math.min(closingIndex, closure.laterIndex);
  }
  ranges.push({ track, firstIndex, lastIndex: Math.min(closingIndex, track.stationIds.length - 1) });
  return { ranges, tenthsKm: sumBy(ranges, getRangeTenthsKm), isClosed: closingIndex < Infinity };
}

const getExtender = memoizeByIdentity((chain: Chain) =>
  memoizeByIdentity((track: Track) => buildExtension(chain, track)),
);

/** Returns null if `track` does not lead on from the last track of `chain`. The same tracks give the same instance. */
export function extendChain(chain: Chain, track: Track): Chain | null {
  return getExtender(chain)(track);
}
