import { turnsBackAt } from '@/models/tariff/paths';
import { memoizeByIdentity } from '@/utils/lazy';

import { canStopOver, isInZone, type StopoverTicket } from './ticket';
import { buildTrack, listCommonRanges, type Track, type TrackRange } from './track';

/** The part of one journey that a stopover ticket pays for. */
export interface TicketUse extends TrackRange {
  /** How far along its route the ticket has been used afterwards. Infinity once a gate has kept it. */
  usedTenthsKm: number;
  /** True if it is exactly one of the journeys that the ticket was made from. */
  isAsBought: boolean;
}

/** A station of a journey's track, with its distance along the ticket. */
interface CutPoint {
  index: number;
  stationId: string;
  tenthsKm: number;
}

/** A shorter ride crosses a town. It is paid for on its own, so that the ticket stays in the traveller's pocket. */
export const MIN_USE_TENTHS_KM = 150;

const getTicketTrack = memoizeByIdentity((ticket: StopoverTicket) => buildTrack(ticket.group.rides));

/** Extends `range` to an end of its track that it reaches inside the ticket's city zone at that end. */
function includeCityZones({ originZone, destinationZone }: StopoverTicket, range: TrackRange): TrackRange {
  const { track, firstIndex, lastIndex } = range;
  const { stationIds } = track;
  const startsInZone = stationIds.slice(0, firstIndex + 1).every((id) => isInZone(originZone, id));
  const endsInZone = stationIds.slice(lastIndex).every((id) => isInZone(destinationZone, id));
  return {
    track,
    firstIndex: startsInZone ? 0 : firstIndex,
    lastIndex: endsInZone ? stationIds.length - 1 : lastIndex,
  };
}

/** Lists the station indexes at which `track` can join or leave the ticket: its sections' ends, and the junctions. */
function listCutIndexes({ junctionIds }: StopoverTicket, { rides, stationIds }: Track): number[] {
  const sections = rides.flatMap((ride) => ride.sections);
  const indexes = [0];
  let sectionIndex = 0;
  for (let index = 1; index < stationIds.length; index++) {
    const isSectionEnd = stationIds[index] === sections[sectionIndex]!.toStationId;
    if (isSectionEnd) sectionIndex++;
    if (isSectionEnd || junctionIds.includes(stationIds[index]!)) indexes.push(index);
  }
  return indexes;
}

/** Lists, for each range of `track` that is on the route of `ticket`, the stations where a use can start or end. */
function listCutPoints(ticket: StopoverTicket, track: Track): CutPoint[][] {
  const ticketTrack = getTicketTrack(ticket);
  return listCommonRanges(track, ticketTrack).map(({ firstIndex, lastIndex, offsetTenthsKm }) =>
    listCutIndexes(ticket, track)
      .filter((index) => index >= firstIndex && index <= lastIndex)
      .map((index) => ({
        index,
        stationId: track.stationIds[index]!,
        tenthsKm: track.tenthsKm[index]! + offsetTenthsKm,
      }))
      .filter(({ stationId }) => ticketTrack.indexByStationId.has(stationId)),
  );
}

const getCutPointLister = memoizeByIdentity((ticket: StopoverTicket) =>
  memoizeByIdentity((track: Track) => listCutPoints(ticket, track)),
);

/** A fixed route is charged by its shorter way, but the ticket holds on the way ridden, as at Nishi-Oi. */
function isOnFixedRouteDetour(ticket: StopoverTicket, stationId: string): boolean {
  const track = getTicketTrack(ticket);
  const index = track.stationIds.indexOf(stationId);
  const isDoubledBack = index !== track.indexByStationId.get(stationId) || turnsBackAt(track, index);
  return !isDoubledBack && !isInZone(ticket.originZone, stationId);
}

function createUse(ticket: StopoverTicket, track: Track, entry: CutPoint, exit: CutPoint): TicketUse | null {
  if (exit.tenthsKm - entry.tenthsKm < MIN_USE_TENTHS_KM) return null;
  const isEnd =
    exit.tenthsKm === getTicketTrack(ticket).totalTenthsKm || isInZone(ticket.destinationZone, exit.stationId);
  if (!isEnd && !canStopOver(ticket, exit.stationId) && !isOnFixedRouteDetour(ticket, exit.stationId)) return null;
  const { group, junctionIds } = ticket;
  const journeyIndex = [group.firstRide.fromStationId, ...junctionIds].indexOf(entry.stationId);
  return {
    ...includeCityZones(ticket, { track, firstIndex: entry.index, lastIndex: exit.index }),
    // Staff may keep a ticket that is shown in its destination's zone, even with a side fare.
    usedTenthsKm: isEnd || isInZone(ticket.destinationZone, track.stationIds.at(-1)!) ? Infinity : exit.tenthsKm,
    isAsBought: junctionIds[journeyIndex] === exit.stationId,
  };
}

/** Lists the ways to use `ticket` on `track`. The holder may skip some of its route, but never go back along it. */
export function listTicketUses(ticket: StopoverTicket, track: Track, usedTenthsKm: number): TicketUse[] {
  return getCutPointLister(ticket)(track).flatMap((points) => {
    const entry = points.find(({ tenthsKm }) => tenthsKm >= usedTenthsKm);
    if (!entry) return [];
    const exits = points.filter((point) => point === points.at(-1) || ticket.junctionIds.includes(point.stationId));
    return exits.flatMap((exit) => createUse(ticket, track, entry, exit) ?? []);
  });
}
