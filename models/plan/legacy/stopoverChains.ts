import { sumTenthsKm } from '@/models/content/lineSections';
import { sliceRide } from '@/models/routing/rides';
import type { Ride } from '@/models/routing/types';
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

const getPairKey = (fromStationId: string, toStationId: string) => `${fromStationId} ${toStationId}`;

/** Lists the short connections between an end of `stretch` and its express, such as Osaka to Shin-Osaka. */
function listFeederRides({ rides }: Stretch): Ride[] {
  if (isConnection(rides)) return [];
  return [rides[0]!, rides.at(-1)!].filter(
    (ride) => isConnection([ride]) && sumTenthsKm(ride.sections) < MIN_LINK_TENTHS_KM,
  );
}

/**
 * Splits a ride without a surcharge where another leg's feeder doubles back along it. A ticket from Kyoto to Hiroshima
 * can then be broken at Shin-Osaka by a traveller who stays on the Special Rapid to Osaka.
 */
function splitAtFeeder(ride: Ride, feederKeys: ReadonlySet<string>): Ride[] {
  if (!isConnection([ride])) return [ride];
  const isFeederEnd = (stationId: string) =>
    feederKeys.has(getPairKey(ride.toStationId, stationId)) ||
    feederKeys.has(getPairKey(stationId, ride.fromStationId));
  const splitStationId = ride.stopIds.slice(1, -1).find(isFeederEnd);
  if (!splitStationId) return [ride];
  const splitIndex = ride.sections.findIndex((section) => section.fromStationId === splitStationId);
  return [sliceRide(ride, 0, splitIndex), sliceRide(ride, splitIndex, ride.sections.length)];
}

function listLinks(stretch: Stretch, stretchRides: readonly Ride[], day: number): Link[] {
  const links: Link[] = [];
  for (let startIndex = 0; startIndex < stretchRides.length; startIndex++) {
    for (let endIndex = stretchRides.length; endIndex > startIndex; endIndex--) {
      const leadingRides = stretchRides.slice(0, startIndex);
      const trailingRides = stretchRides.slice(endIndex);
      if (!isConnection(leadingRides) || !isConnection(trailingRides)) break;
      const rides = stretchRides.slice(startIndex, endIndex);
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
  const jrStretches = stretches.filter(({ baseFare }) => baseFare !== null);
  const feederKeys = new Set(
    jrStretches.flatMap(listFeederRides).map((ride) => getPairKey(ride.fromStationId, ride.toStationId)),
  );
  const links = jrStretches.flatMap((stretch) => {
    const rides = stretch.rides.flatMap((ride) => splitAtFeeder(ride, feederKeys));
    return listLinks(stretch, rides, legs[stretch.legIndex]!.day);
  });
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
