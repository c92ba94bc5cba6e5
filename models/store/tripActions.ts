import type { Store } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { Leg, LegDraft } from '@/models/trips/types';
import { addIsoDays, countDaysBetween, type IsoDate } from '@/utils/dates';

import { checkLimits } from './checkLimits';
import { insertLeg, moveLegToIndex, orderLegs, replaceLeg } from './legOrder';
import { tripFieldsSchema } from './savedDataSchema';
import { selectLeg, selectLegs, selectTrip } from './selectors';
import { createCopyName, createLegRecord, createTripRecord, type RecordServices } from './tripRecords';
import { tripDeleted, tripEdited, tripsAdded } from './tripsSlice';
import type { EditResult, Refusal, RootState, TripFields } from './types';

const TRIP_MISSING: Refusal = { kind: 'refused', message: 'This trip has been deleted.' };
const LEG_MISSING: Refusal = { kind: 'refused', message: 'This leg has been deleted.' };

/** Returns the operations on trips and legs. Each is synchronous and reads the current state. */
export function createTripActions(store: Store<RootState>, services: RecordServices) {
  const getSavedData = () => store.getState().savedData;
  const getTimestamp = () => services.getNow().toISOString();

  function createTrip(fields: TripFields, legDrafts: readonly LegDraft[] = []): EditResult<{ tripId: string }> {
    const record = createTripRecord(fields, legDrafts, services);
    const refusal = checkLimits(getSavedData(), [record]);
    if (refusal) return refusal;
    store.dispatch(tripsAdded([record]));
    return { kind: 'done', tripId: record.trip.id };
  }

  /** A new `startDate` shifts the legs by the same days, and also the pass start unless `changes` includes it. */
  function updateTrip(tripId: string, changes: Partial<TripFields>): EditResult {
    const trip = selectTrip(getSavedData(), tripId);
    if (!trip) return TRIP_MISSING;

    const shiftDays = countDaysBetween(trip.startDate, changes.startDate ?? trip.startDate);
    const passStartDate = trip.passStartDate && addIsoDays(trip.passStartDate, shiftDays);
    const fields = v.parse(tripFieldsSchema, { ...trip, passStartDate, ...changes });
    if (fields.passStartDate === fields.startDate) fields.passStartDate = null;

    const shiftLeg = (leg: Leg) => ({ ...leg, date: addIsoDays(leg.date, shiftDays) });
    const legs = shiftDays === 0 ? undefined : selectLegs(getSavedData(), tripId).map(shiftLeg);
    store.dispatch(tripEdited({ trip: { ...trip, ...fields, updatedAt: getTimestamp() }, legs }));
    return { kind: 'done' };
  }

  function duplicateTrip(tripId: string): EditResult<{ tripId: string }> {
    const savedData = getSavedData();
    const trip = selectTrip(savedData, tripId);
    if (!trip) return TRIP_MISSING;
    const usedNames = new Set(savedData.trips.map(({ name }) => name));
    return createTrip({ ...trip, name: createCopyName(trip.name, usedNames) }, selectLegs(savedData, tripId));
  }

  function deleteTrip(tripId: string): void {
    store.dispatch(tripDeleted(tripId));
  }

  function editLegs(tripId: string, getNextLegs: (legs: readonly Leg[]) => Leg[], { canGrow = true } = {}): EditResult {
    const savedData = getSavedData();
    const trip = selectTrip(savedData, tripId);
    if (!trip) return TRIP_MISSING;
    const record = { trip: { ...trip, updatedAt: getTimestamp() }, legs: getNextLegs(selectLegs(savedData, tripId)) };
    const refusal = canGrow ? checkLimits(savedData, [record]) : null;
    if (refusal) return refusal;
    store.dispatch(tripEdited(record));
    return { kind: 'done' };
  }

  /** Each new leg becomes the last of its date. Either all drafts are added or none is. */
  function addLegs(tripId: string, drafts: readonly LegDraft[]): EditResult {
    const newLegs = drafts.map((draft) => createLegRecord(draft, services.createId(), tripId));
    return editLegs(tripId, (legs) => orderLegs([...legs, ...newLegs]));
  }

  function updateLeg(legId: string, draft: LegDraft): EditResult {
    const leg = selectLeg(getSavedData(), legId);
    if (!leg) return LEG_MISSING;
    return editLegs(leg.tripId, (legs) => replaceLeg(legs, createLegRecord(draft, legId, leg.tripId)));
  }

  function deleteLeg(legId: string): void {
    const leg = selectLeg(getSavedData(), legId);
    if (leg) editLegs(leg.tripId, (legs) => orderLegs(legs.filter(({ id }) => id !== legId)), { canGrow: false });
  }

  /** Undoes `deleteLeg`. `leg` is the record as it was before the deletion. */
  function restoreLeg(leg: Leg): EditResult {
    if (selectLeg(getSavedData(), leg.id)) return { kind: 'done' };
    return editLegs(leg.tripId, (legs) => insertLeg(legs, leg));
  }

  /**
   * `toIndex` is the leg's index in the trip after the move. The leg takes `date`, by default its own, or else the
   * nearest date that keeps the legs in date order.
   */
  function moveLeg(legId: string, toIndex: number, date?: IsoDate): void {
    const leg = selectLeg(getSavedData(), legId);
    if (!leg) return;
    const datedLeg = date ? { ...leg, date } : leg;
    editLegs(leg.tripId, (legs) => moveLegToIndex(legs, datedLeg, toIndex), { canGrow: false });
  }

  return { createTrip, updateTrip, duplicateTrip, deleteTrip, addLegs, updateLeg, deleteLeg, restoreLeg, moveLeg };
}
