import { isRouteFixed } from '@/models/plan/routeChanges';
import { evaluatePlan } from '@/models/trips/evaluation/evaluatePlan';
import { adoptPlan } from '@/models/trips/planEdits';
import type { Leg, LegDraft, Trip, TripSettings } from '@/models/trips/records';
import { findCheapestFix, listBestWindows } from '@/models/trips/verdict/windows';
import { addIsoDays, countDaysBetween, type IsoDate } from '@/utils/dates';
import { runTask } from '@/utils/task';
import { getPassWindow } from '@/utils/tripDates';

import type { Suggestion } from './suggestions/types';
import type { ItineraryLeg } from './types';

type PassWindow = Pick<TripSettings, 'passDays' | 'passStartDate'>;

interface SavedTrip {
  trip: Trip;
  legs: readonly Leg[];
}

/** A leg with a booking, a note or the traveller's own fare, which an edit moves or removes. */
export interface AffectedLeg {
  leg: Leg;
  /** Null if it is removed. */
  newDate: IsoDate | null;
}

/** Returns the length and start of the national pass with which `legs` cost least. */
export function findCheapestPassWindow(legs: readonly LegDraft[], settings: TripSettings): PassWindow {
  const terms = { ...settings, today: settings.startDate };
  const windows = legs.length > 0 ? runTask(listBestWindows(evaluatePlan(legs, [], terms), terms)) : [];
  const { passDays, passStartDate } = findCheapestFix(windows)?.settings ?? settings;
  return { passDays, passStartDate };
}

function indexDatesById(legs: readonly ItineraryLeg[]): Map<string | undefined, IsoDate> {
  return new Map(legs.map(({ id, date }) => [id, date]));
}

/** Moves `date` as far as the first remaining leg from that date has moved. */
function shiftDateWithLegs(date: IsoDate, oldLegs: readonly Leg[], newLegs: readonly ItineraryLeg[]): IsoDate {
  const newDatesById = indexDatesById(newLegs);
  const leg = oldLegs.find((candidate) => candidate.date >= date && newDatesById.has(candidate.id));
  return leg ? addIsoDays(date, countDaysBetween(leg.date, newDatesById.get(leg.id)!)) : date;
}

/** The verdict's pass stays at its cheapest if it was, and otherwise follows its legs. Once a pass is bought it holds. */
function movePassWindow({ trip, legs }: SavedTrip, newLegs: readonly ItineraryLeg[]): Partial<PassWindow> {
  if (trip.purchases.some(({ kind, isBought }) => kind === 'pass' && isBought)) return {};
  const cheapest = findCheapestPassWindow(legs, trip);
  const wasCheapest =
    legs.length > 0 && cheapest.passDays === trip.passDays && cheapest.passStartDate === trip.passStartDate;
  if (wasCheapest) return findCheapestPassWindow(newLegs, trip);
  const firstDate = shiftDateWithLegs(getPassWindow(trip).firstDate, legs, newLegs);
  return { passStartDate: trip.passStartDate && firstDate > trip.startDate ? firstDate : null };
}

/** Returns the edit for the store's `editTrip` that gives `saved` the legs `newLegs`. What is bought keeps its dates. */
export function buildLegsEdit(saved: SavedTrip, newLegs: readonly ItineraryLeg[]) {
  const purchases = saved.trip.purchases.map((purchase) =>
    purchase.isBought
      ? purchase
      : { ...purchase, startDate: shiftDateWithLegs(purchase.startDate, saved.legs, newLegs) },
  );
  return { fields: { ...movePassWindow(saved, newLegs), purchases }, legs: newLegs };
}

/** A plan in use is replaced by the suggestion's, which is what gives the promised total. */
export function buildSuggestionEdit(saved: SavedTrip, { itinerary, plan }: Suggestion) {
  const edit = buildLegsEdit(saved, itinerary.legs);
  if (!saved.trip.isPlanInUse) return edit;
  const { fields, legs } = adoptPlan(plan);
  return { fields: { ...edit.fields, ...fields }, legs };
}

/** A flight counts as booked even without a time or seat. */
export function isBookedLeg(leg: LegDraft): boolean {
  return isRouteFixed(leg) || (leg.kind === 'own_fare' && leg.mode === 'flight');
}

/** Lists the booked trains and the flights that `newLegs` moves, and the traveller's entries that it removes. */
export function listAffectedLegs(oldLegs: readonly Leg[], newLegs: readonly ItineraryLeg[]): AffectedLeg[] {
  const newDatesById = indexDatesById(newLegs);
  return oldLegs.flatMap((leg) => {
    const newDate = newDatesById.get(leg.id) ?? null;
    const losesNote = Boolean(leg.note) && !newLegs.some(({ note }) => note === leg.note);
    const losesFare = leg.kind === 'own_fare' && Boolean(leg.fareYen) && newDate === null;
    return newDate !== leg.date && (isBookedLeg(leg) || losesNote || losesFare) ? { leg, newDate } : [];
  });
}
