import { buildItinerary, replaceStays } from '@/models/itinerary/buildItinerary';
import type { Itinerary, ItineraryEdit, Stay, Stop } from '@/models/itinerary/types';
import { runTask } from '@/utils/task';

import { addStop, addVisit, insertStop } from './addStop';
import { addNight, makeDayTrip, moveStay, removeNight, removeStay } from './stayEdits';
import { findStopPosition, moveItem, spliceItems } from './stayLists';

type StayEdit = Exclude<ItineraryEdit, { kind: 'set_mode' }>;
type StopEdit = Extract<ItineraryEdit, { stop: Stop }>;

/** Spends the night of the visit's day there, and returns to the base for the stay's later nights. */
function splitStay({ base, days }: Stay, dayOffset: number, visit: Stop): Stay[] {
  const visits = days[dayOffset]!;
  const visitIndex = visits.indexOf(visit);
  const laterDays = days.slice(dayOffset + 1);
  return [
    { base, days: days.slice(0, dayOffset) },
    ...visits.slice(0, visitIndex).map((stop) => ({ base: stop, days: [] })),
    { base: visit, days: [visits.slice(visitIndex + 1)] },
    ...(laterDays.length > 0 ? [{ base: { ...base }, days: laterDays }] : []),
  ];
}

function editVisit(stays: readonly Stay[], stay: Stay, dayOffset: number, edit: StopEdit): readonly Stay[] {
  const visits = stay.days[dayOffset]!;
  const visitIndex = visits.indexOf(edit.stop);
  const replaceStay = (...newStays: Stay[]) => spliceItems(stays, stays.indexOf(stay), 1, ...newStays);
  const replaceVisits = (newVisits: readonly Stop[]) =>
    newVisits === visits ? stays : replaceStay({ ...stay, days: spliceItems(stay.days, dayOffset, 1, newVisits) });

  switch (edit.kind) {
    case 'insert_before':
      return replaceVisits(spliceItems(visits, visitIndex, 0, edit.newStop));
    case 'replace':
      return replaceVisits(spliceItems(visits, visitIndex, 1, edit.newStop));
    case 'remove':
      return replaceVisits(spliceItems(visits, visitIndex, 1));
    case 'move':
      return replaceVisits(moveItem(visits, visitIndex, edit.step));
    case 'move_visit':
      return addVisit(replaceVisits(spliceItems(visits, visitIndex, 1)), edit.dayIndex, edit.stop);
    case 'make_stay':
      return replaceStay(...splitStay(stay, dayOffset, edit.stop));
    default:
      return stays;
  }
}

function editBase(stays: readonly Stay[], stay: Stay, edit: StopEdit): readonly Stay[] {
  const stayIndex = stays.indexOf(stay);
  const replaceStay = (...newStays: Stay[]) => spliceItems(stays, stayIndex, 1, ...newStays);

  switch (edit.kind) {
    case 'insert_before':
      return insertStop(stays, stayIndex, edit.newStop);
    case 'replace':
      return replaceStay({ ...stay, base: edit.newStop });
    case 'remove':
      return removeStay(stays, stay);
    case 'move':
      return moveStay(stays, stay, edit.step);
    case 'make_day_trip':
      return makeDayTrip(stays, stay);
    case 'make_stay':
      return stay.days.length === 0 ? replaceStay(addNight(stay)) : stays;
    case 'add_night':
      return replaceStay(addNight(stay));
    case 'remove_night':
      return replaceStay(...removeNight(stay));
    default:
      return stays;
  }
}

/** Returns `stays` itself if `edit` does not apply, such as a move past either end. */
function editStays(stays: readonly Stay[], edit: StayEdit): readonly Stay[] {
  if (edit.kind === 'add') return addStop(stays, edit.newStop);
  if (edit.kind === 'add_visit') return addVisit(stays, edit.dayIndex, edit.newStop);
  const position = findStopPosition(stays, edit.stop);
  if (!position) return stays;
  const { stay, dayOffset } = position;
  return dayOffset === null ? editBase(stays, stay, edit) : editVisit(stays, stay, dayOffset, edit);
}

export function canEditItinerary({ stays }: Itinerary, edit: StayEdit): boolean {
  return editStays(stays, edit) !== stays;
}

/** Applies `edit`, after which the later legs follow. Returns `itinerary` itself if `edit` does not apply. */
export function editItinerary(itinerary: Itinerary, edit: ItineraryEdit): Itinerary {
  const { stays, connections, unusedRecords } = itinerary;
  if (edit.kind === 'set_mode') {
    const { connection, mode } = edit;
    if (mode === connection.mode && connection.legs.length > 0) return itinerary;
    const record = { from: connection.from, to: connection.to, mode };
    const records = connections.map((other) => (other === connection ? record : other));
    return buildItinerary(stays, itinerary, [...records, ...unusedRecords]);
  }
  const newStays = editStays(stays, edit);
  return newStays === stays ? itinerary : runTask(replaceStays(itinerary, newStays));
}
