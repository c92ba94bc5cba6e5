import type { Ride } from '@/models/routing/types';
import { sumTenthsKm } from '@/models/content/lineSections';
import { groupBy } from '@/utils/collections';

import type { DatedLeg, Stretch } from './problem';

/** Shorter rides cross a town. They are paid for on their own. */
export const MIN_LINK_TENTHS_KM = 150;

/** The validity of a ticket of 3,200 km, which is longer than Japan. */
const MAX_VALID_DAY_COUNT = 17;

/** The part of a stretch that is on a stopover ticket. */
export interface Link {
  stretch: Stretch;
  day: number;
  rides: readonly Ride[];
  /** Connections without a surcharge, before and after `rides`, that branch off the ticket's route. */
  leadingRides: readonly Ride[];
  trailingRides: readonly Ride[];
  tenthsKm: number;
  /** Every station but the last. */
  passedStationIds: ReadonlySet<string>;
}

/** Links of successive legs, each starting at the station where the previous one ended. */
export type Chain = readonly Link[];

const isConnection = (rides: readonly Ride[]) => rides.every((ride) => ride.service.trainId === null);

function listLinks(stretch: Stretch, day: number): Link[] {
  const links: Link[] = [];
  for (let startIndex = 0; startIndex < stretch.rides.length; startIndex++) {
    for (let endIndex = stretch.rides.length; endIndex > startIndex; endIndex--) {
      const leadingRides = stretch.rides.slice(0, startIndex);
      const trailingRides = stretch.rides.slice(endIndex);
      if (!isConnection(leadingRides) || !isConnection(trailingRides)) break;
      const rides = stretch.rides.slice(startIndex, endIndex);
      const sections = rides.flatMap((ride) => ride.sections);
      const tenthsKm = sumTenthsKm(sections);
      if (tenthsKm < MIN_LINK_TENTHS_KM) break;
      const passedStationIds = new Set(sections.map((section) => section.fromStationId));
      links.push({ stretch, day, rides, leadingRides, trailingRides, tenthsKm, passedStationIds });
    }
  }
  return links;
}

function meetsItself(chain: Chain, next: Link): boolean {
  for (const stationId of next.passedStationIds) {
    for (const link of chain) if (link.passedStationIds.has(stationId)) return true;
  }
  return chain.at(-1)!.rides.at(-1)!.sections.at(-1)!.fromStationId === next.rides[0]!.sections[0]!.toStationId;
}

/** Returns the links that can start a chain, and a function that lists a chain's extensions by one link. */
export function createChainGraph(stretches: readonly Stretch[], legs: readonly DatedLeg[]) {
  const links = stretches.flatMap((stretch) =>
    stretch.baseFare ? listLinks(stretch, legs[stretch.legIndex]!.day) : [],
  );
  const linksByStationId = groupBy(links, ({ rides }) => rides[0]!.fromStationId);

  function listExtensions(chain: Chain): Chain[] {
    const { stretch, rides } = chain.at(-1)!;
    const lastDay = chain[0]!.day + MAX_VALID_DAY_COUNT - 1;
    return (linksByStationId.get(rides.at(-1)!.toStationId) ?? [])
      .filter((next) => next.stretch.legIndex > stretch.legIndex && next.day <= lastDay && !meetsItself(chain, next))
      .map((next) => [...chain, next]);
  }

  return { firstLinks: links.filter(({ leadingRides }) => leadingRides.length === 0), listExtensions };
}
