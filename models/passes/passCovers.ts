import type { Route } from '@/models/routing/types';
import { groupRides } from '@/models/tariff/rideGroups';

import { getArea } from './areas';
import { COVER_LEVELS, getServiceLevel } from './coverage';
import type { Cover } from './covers';
import type { DatedRoute } from './datedRoute';
import type { Span } from './spans';
import type { Pass } from './types';
import { DIRECTION_USAGES, NO_USAGE } from './usage';

type Direction = keyof typeof DIRECTION_USAGES;

export function isThroughTrain({ rides }: Route, rideIndex: number): boolean {
  return rides[rideIndex]!.isThrough || (rides[rideIndex + 1]?.isThrough ?? false);
}

/** True if the ride of `span`, which lies on a pass-through of `pass`, meets its conditions. */
export function isPassThroughRide({ rides }: Route, { rideIndex, startIndex }: Span, pass: Pass): boolean {
  const { sections, fromStationId, toStationId } = rides[rideIndex]!;
  const passThrough = getArea(pass.area).findPassThrough(sections[startIndex]!);
  if (!passThrough?.stationIds.includes(fromStationId) || !passThrough.stationIds.includes(toStationId)) return false;
  const { onwardLineIds } = passThrough;
  const adjacentSections = [rides[rideIndex - 1]?.sections.at(-1), rides[rideIndex + 1]?.sections[0]];
  return !onwardLineIds || adjacentSections.some((section) => section && onwardLineIds.includes(section.line.id));
}

/** Returns the cover with unlimited reservations, using one `direction` of the pass's round trip or neither. */
function createCover(datedRoute: DatedRoute, pass: Pass, direction?: Direction): Cover {
  const { route, spans, seats } = datedRoute;
  const levels = spans.map((span) => {
    const { rideIndex, validities } = span;
    const validity = validities.get(pass);
    if (!validity) return COVER_LEVELS.none;
    const isValid =
      validity === 'unlimited' ||
      validity === direction ||
      (validity === 'through_train' && isThroughTrain(route, rideIndex)) ||
      (validity === 'pass_through' && isPassThroughRide(route, span, pass));
    if (!isValid) return COVER_LEVELS.none;
    return getServiceLevel(pass, route.rides[rideIndex]!.service, seats[rideIndex]!, validity);
  });
  const usage = direction ? DIRECTION_USAGES[direction] : NO_USAGE;
  return { entitlement: pass, levels, usage, usesTravelDay: pass.maxTravelDays !== undefined, reservations: [] };
}

/** Lists each choice of the trains of `cover` that take a free reservation, with the others paid for. */
function listReservationChoices({ route, spans, seats }: DatedRoute, pass: Pass, cover: Cover): Cover[] {
  const rules = pass.reservations;
  let covers = [cover];
  if (!rules || !seats.includes('reserved')) return covers;
  for (const { rides, firstRide, firstRideIndex } of groupRides(route.rides, (_train, ride) => ride.isThrough)) {
    const range = { firstRideIndex, lastRideIndex: firstRideIndex + rides.length - 1 };
    const isReservedSpan = spans.map(
      ({ rideIndex }, spanIndex) =>
        rideIndex >= firstRideIndex &&
        rideIndex <= range.lastRideIndex &&
        seats[rideIndex] === 'reserved' &&
        cover.levels[spanIndex] === COVER_LEVELS.full,
    );
    if (!isReservedSpan.includes(true)) continue;
    const feeYen = rules.feeYenByTrainId?.[firstRide.service.trainId!] ?? rules.feeYen;
    covers = covers.flatMap((base) => [
      {
        ...base,
        usage: { ...base.usage, reservations: base.usage.reservations + 1 },
        reservations: [...base.reservations, { ...range, feeYen: 0 }],
      },
      feeYen
        ? { ...base, reservations: [...base.reservations, { ...range, feeYen }] }
        : {
            ...base,
            levels: base.levels.map((level, index) => (isReservedSpan[index] ? COVER_LEVELS.baseFare : level)),
          },
    ]);
  }
  return covers;
}

function listDirectedCovers(datedRoute: DatedRoute, pass: Pass, direction?: Direction): Cover[] {
  if (direction && !datedRoute.spans.some(({ validities }) => validities.get(pass) === direction)) return [];
  const cover = createCover(datedRoute, pass, direction);
  return cover.levels.some((level) => level > COVER_LEVELS.none) ? listReservationChoices(datedRoute, pass, cover) : [];
}

export function listPassCovers(datedRoute: DatedRoute, pass: Pass): Cover[] {
  const covers = listDirectedCovers(datedRoute, pass);
  if (!pass.roundTrip) return covers;
  return covers.concat(
    listDirectedCovers(datedRoute, pass, 'outbound'),
    listDirectedCovers(datedRoute, pass, 'inbound'),
  );
}
