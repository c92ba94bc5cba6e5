import { memoizeByIdentity } from '@/utils/lazy';

import { canStopOver, isInZone, type StopoverTicket } from './ticket';
import { buildTrack, getRangeTenthsKm, listCommonRanges, type Track, type TrackRange } from './track';

/** The part of one journey that a stopover ticket pays for. */
export interface TicketUse extends TrackRange {
  /** How far along its route the ticket has been used afterwards. Infinity once a gate has kept it. */
  usedTenthsKm: number;
}

/** A shorter ride crosses a town. It is paid for on its own, so that the ticket stays in the traveller's pocket. */
export const MIN_USE_TENTHS_KM = 150;

const getTicketTrack = memoizeByIdentity((ticket: StopoverTicket) => buildTrack(ticket.group.rides));

/** Extends `range` to an end of its track that it reaches inside the ticket's city zone at that end. */
export function includeCityZones({ originZone, destinationZone }: StopoverTicket, range: TrackRange): TrackRange {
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

/** Lists the ways to use `ticket` on `track`. The holder may skip some of its route, but never go back along it. */
export function listTicketUses(ticket: StopoverTicket, track: Track, usedTenthsKm: number): TicketUse[] {
  const ticketTrack = getTicketTrack(ticket);
  return listCommonRanges(track, ticketTrack).flatMap((common) => {
    const getTicketTenthsKm = (index: number) => track.tenthsKm[index]! + common.offsetTenthsKm;
    const [firstIndex, ...laterIndexes] = listCutIndexes(ticket, track).filter(
      (index) =>
        index >= common.firstIndex &&
        index <= common.lastIndex &&
        getTicketTenthsKm(index) >= usedTenthsKm &&
        ticketTrack.indexByStationId.has(track.stationIds[index]!),
    );
    return laterIndexes.flatMap((lastIndex) => {
      const stationId = track.stationIds[lastIndex]!;
      const range = { track, firstIndex: firstIndex!, lastIndex };
      const isExit = lastIndex === laterIndexes.at(-1) || ticket.junctionIds.includes(stationId);
      if (!isExit || getRangeTenthsKm(range) < MIN_USE_TENTHS_KM) return [];
      const endsTicket =
        getTicketTenthsKm(lastIndex) === ticketTrack.tenthsKm.at(-1) || isInZone(ticket.destinationZone, stationId);
      if (!endsTicket && !canStopOver(ticket, stationId)) return [];
      return { ...includeCityZones(ticket, range), usedTenthsKm: endsTicket ? Infinity : getTicketTenthsKm(lastIndex) };
    });
  });
}
