import { type Seat, SEATS } from '@/constants/tripOptions';
import type { Section } from '@/models/content/types';
import type { Ride, RideFilter, Service } from '@/models/routing/types';
import { resolveSeat } from '@/models/tariff/seats';
import type { FareOptions } from '@/models/tariff/types';
import { memoizeByIdentity } from '@/utils/lazy';

import type { Pass } from './catalog';

/** How much of the price of a section is paid for. A higher level leaves less to pay. */
export const COVER_LEVELS = { none: 0, baseFare: 1, allButNozomiTicket: 2, full: 3 } as const;

/** The cover level of each section of a route, by ride index and section index. */
export type CoverLevels = readonly (readonly number[])[];

export type SeatOptions = Pick<FareOptions, 'date' | 'seat'>;

/** Returns the level that `pass` gives to `service` inside its area. */
function getTrainLevel(pass: Pass, { trainId }: Service, seat: Seat | null): number {
  if (trainId === null || seat === null) return COVER_LEVELS.full;
  if (pass.excludedTrainIds?.includes(trainId)) return COVER_LEVELS.none;
  const { seat: highestSeat, onlyTrainIds, exceptTrainIds, nozomiTicketTrainIds } = pass.surcharges;
  const includesTrain = (onlyTrainIds?.includes(trainId) ?? true) && !exceptTrainIds?.includes(trainId);
  if (!includesTrain || SEATS.indexOf(seat) > SEATS.indexOf(highestSeat)) return COVER_LEVELS.baseFare;
  return nozomiTicketTrainIds?.includes(trainId) ? COVER_LEVELS.allButNozomiTicket : COVER_LEVELS.full;
}

/** A ticket starts only where the train calls, so the track between two stops is covered whole or not at all. */
function getRideLevels(ride: Ride, level: number, isInArea: (section: Section) => boolean): number[] {
  const { sections, stopIds } = ride;
  const levels = new Array<number>(sections.length).fill(COVER_LEVELS.none);
  let startIndex = 0;
  let isHopInArea = true;
  for (let index = 0; index < sections.length; index++) {
    const section = sections[index]!;
    isHopInArea &&= isInArea(section);
    if (index < sections.length - 1 && !stopIds.includes(section.toStationId)) continue;
    if (isHopInArea) levels.fill(level, startIndex, index + 1);
    startIndex = index + 1;
    isHopInArea = true;
  }
  return levels;
}

/** Returns what `pass` pays for on `rides`, ignoring its reservation limit. `extraSections` extends its area. */
export function getPassLevels(
  pass: Pass,
  rides: readonly Ride[],
  options: SeatOptions,
  extraSections?: ReadonlySet<Section>,
): CoverLevels {
  const { unlimited, throughTrainOnly } = pass.getSections();
  return rides.map((ride, index) => {
    const isThroughTrain = ride.isThrough || (rides[index + 1]?.isThrough ?? false);
    const isInArea = (section: Section) =>
      unlimited.has(section) || (isThroughTrain && throughTrainOnly.has(section)) || !!extraSections?.has(section);
    return getRideLevels(
      ride,
      getTrainLevel(pass, ride.service, resolveSeat(ride, options.seat, options.date)),
      isInArea,
    );
  });
}

/**
 * Returns the filter of the rides on which a holder of `pass` in an ordinary seat pays nothing. It is memoized because
 * the router compiles a filter once per function identity.
 */
export const getPassFilter = memoizeByIdentity((pass: Pass): RideFilter => {
  const { all } = pass.getSections();
  return (service, section) => all.has(section) && getTrainLevel(pass, service, 'unreserved') === COVER_LEVELS.full;
});
