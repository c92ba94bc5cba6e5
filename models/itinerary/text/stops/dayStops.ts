import { getKmBetween, isAirport, isNear, isTown, SAME_OUTING_KM } from '../geography';
import { findNight, type Night } from './nights';
import { createStay } from './stays';
import type { Day, DraftStop, Visit } from './types';
import { mergeRepeats, repeatsBase } from './visits';

const createVisitStop = (visit: Visit): DraftStop => ({ ...visit, role: 'visit' });

/** Lists the visits of a moving day that precede the arrival at `stay`. */
function listWaypoints(stay: DraftStop, { visits, base }: Day): Visit[] {
  const areAtStay = visits.map((visit) => isNear(visit, stay));
  const arrivalIndex = areAtStay.lastIndexOf(true);
  const stayIndex = visits.findIndex(({ lexeme }) => lexeme === stay.lexeme);
  // A hotel in a column of its own says nothing of the order of the day.
  const isStayInOrder = stay.overnight === 'here' && stay.clause.cell.column !== 'lodging';
  return visits.filter((visit, index) => {
    if (isAirport(visit.candidate)) return true;
    if (areAtStay[index]) {
      return index < stayIndex && (isStayInOrder || visit.isOrigin || (isTown(visit.candidate) && visit.isDestination));
    }
    if (visit.isDayTrip) return index < stayIndex && !!base && !visit.isDayAssumed;
    if (index < arrivalIndex || visit.isOrigin || visit.isEnRoute) return true;
    return !!base && getKmBetween(visit, stay) > SAME_OUTING_KM && getKmBetween(base, visit) < getKmBetween(base, stay);
  });
}

/** Orders a day that ends at a new base: what lies on the way, the stay, then what is seen from it. */
function listMoveStops(anchor: Visit, night: Night, day: Day): DraftStop[] {
  const stay = { ...createStay(anchor, day), isRoleAssumed: night.isAssumed };
  const waypoints = new Set(listWaypoints(stay, day));
  const visits = day.visits.filter((visit) => !repeatsBase(visit, stay) && !repeatsBase(visit, day.base));
  const laterVisits = mergeRepeats(visits.filter((visit) => !waypoints.has(visit)));
  return [
    ...mergeRepeats(visits.filter((visit) => waypoints.has(visit))).map(createVisitStop),
    stay,
    // The stay has taken over the mode of the ride into town.
    ...laterVisits.map((visit) =>
      createVisitStop(isNear(visit, stay) && visit.mode === stay.mode ? { ...visit, mode: null } : visit),
    ),
  ];
}

/** Returns the airport from which the traveller leaves Japan on `day`, if any. */
function findDepartureAirport({ visits, base, isLast }: Day): Visit | undefined {
  const index = visits.map(({ candidate }) => isAirport(candidate)).lastIndexOf(true);
  const airport = visits[index];
  if (!isLast || !airport || airport.overnight === 'here' || (!base && index === 0)) return undefined;
  const goesOn = (visit: Visit) => visit.isDestination || (visit.overnight !== null && !isNear(visit, base));
  return visits.slice(index + 1).some(goesOn) ? undefined : airport;
}

/** "Kyoto, by train from Tokyo" starts in Tokyo. */
function putOriginsFirst({ visits, base }: Day): readonly Visit[] {
  if (visits.every((visit) => isNear(visit, base))) return visits;
  const leavesBase = (visit: Visit) => visit.isOrigin && isNear(visit, base) && !isAirport(visit.candidate);
  return [...visits.filter(leavesBase), ...visits.filter((visit) => !leavesBase(visit))];
}

/** Lists the stops of one day in travel order. */
export function listDayStops(writtenDay: Day): DraftStop[] {
  const day = { ...writtenDay, visits: putOriginsFirst(writtenDay) };
  const newVisits = mergeRepeats(day.visits.filter((visit) => !repeatsBase(visit, day.base)));
  const airport = findDepartureAirport(day);
  if (airport) {
    const others = newVisits.filter(({ candidate }) => candidate.target !== airport.candidate.target);
    return [...others.map(createVisitStop), { ...airport, role: 'end' }];
  }
  const night = findNight(day);
  if (night.visit) return listMoveStops(night.visit, night, day);
  const doubtfulVisit = night.isAssumed ? newVisits.find((visit) => !isNear(visit, day.base)) : undefined;
  return newVisits.map((visit) => ({ ...visit, role: 'visit', isRoleAssumed: visit === doubtfulVisit }));
}
