import type { Store } from '@reduxjs/toolkit';

import type { Leg, LegDraft } from '@/models/trips/records';
import { createCopyName } from '@/utils/tripNames';
import type { IsoDate } from '@/utils/dates';

import { checkLimits, refuseEdit } from './checkLimits';
import { applyRoundTripEdit, type JourneyDraft, type RoundTrip } from './legEdits';
import { moveLegToIndex } from './legOrder';
import { selectLeg, selectLegs, selectTrip } from './selectors';
import { applyEdit, buildDuplicate, buildFieldsEdit } from './tripEdits';
import { createLegRecord, createTripRecord, type RecordServices } from './tripRecords';
import { tripDeleted, tripEdited, tripRestored, tripsAdded } from './tripsSlice';
import type { EditResult, LegEntry, RootState, TripEdit, TripFields, TripWithLegs, UndoableResult } from './types';
import { buildUndoEdit } from './undoEdit';

/** Returns the operations on trips and legs. Each reads the current state, and is stored whole or refused whole. */
export function createTripActions(store: Store<RootState>, services: RecordServices) {
  const getSavedData = () => store.getState().savedData;

  function findRecord(tripId: string): TripWithLegs | undefined {
    const trip = selectTrip(getSavedData(), tripId);
    return trip && { trip, legs: selectLegs(getSavedData(), tripId) };
  }

  function createTrip(fields: TripFields, legDrafts: readonly LegDraft[] = []): EditResult<{ tripId: string }> {
    const record = createTripRecord(fields, legDrafts, services);
    const refusal = checkLimits(getSavedData(), [record]);
    if (refusal) return refusal;
    store.dispatch(tripsAdded([record]));
    return { kind: 'done', tripId: record.trip.id };
  }

  /** Stores the fields and legs that `getEdit` returns, as they are: unlike `updateTrip`, it moves no date or seat. */
  function editTrip(tripId: string, getEdit: (current: TripWithLegs) => TripEdit): UndoableResult {
    const before = findRecord(tripId);
    if (!before) return refuseEdit('trip_missing');
    const after = applyEdit(before, getEdit(before), services);
    const refusal = checkLimits(getSavedData(), [after]);
    if (refusal) return refusal;
    store.dispatch(tripEdited(after));
    return { kind: 'done', undo: () => editTrip(tripId, (current) => buildUndoEdit(before, after, current)) };
  }

  /** Dates follow a new `startDate`, except those in `changes` and of bought purchases. Seats follow `passClass`. */
  function updateTrip(tripId: string, changes: Partial<TripFields>): UndoableResult {
    return editTrip(tripId, (current) => buildFieldsEdit(current, changes));
  }

  function duplicateTrip(tripId: string): EditResult<{ tripId: string }> {
    const record = findRecord(tripId);
    if (!record) return refuseEdit('trip_missing');
    const { fields, legs } = buildDuplicate(record);
    const usedNames = new Set(getSavedData().trips.map(({ name }) => name));
    return createTrip({ ...fields, name: createCopyName(fields.name, usedNames) }, legs);
  }

  function restoreTrip(record: TripWithLegs, index: number): EditResult {
    if (findRecord(record.trip.id)) return { kind: 'done' };
    const refusal = checkLimits(getSavedData(), [record]);
    if (refusal) return refusal;
    store.dispatch(tripRestored({ ...record, index }));
    return { kind: 'done' };
  }

  function deleteTrip(tripId: string): UndoableResult {
    const record = findRecord(tripId);
    if (!record) return refuseEdit('trip_missing');
    const index = getSavedData().trips.indexOf(record.trip);
    store.dispatch(tripDeleted(tripId));
    return { kind: 'done', undo: () => restoreTrip(record, index) };
  }

  /** Each new leg becomes the last of its date. */
  function addLegs(tripId: string, drafts: readonly LegDraft[]): UndoableResult {
    const newLegs = drafts.map((draft) => createLegRecord(draft, services.createId(), tripId));
    return editTrip(tripId, ({ legs }) => ({ legs: [...legs, ...newLegs] }));
  }

  /** Edits the legs of the trip that holds the leg `legId`. */
  function editLegs(legId: string, getLegs: (legs: readonly Leg[], leg: Leg) => LegEntry[]): UndoableResult {
    const leg = selectLeg(getSavedData(), legId);
    if (!leg) return refuseEdit('leg_missing');
    return editTrip(leg.tripId, ({ legs }) => ({ legs: getLegs(legs, leg) }));
  }

  /** Saves the leg form, which was opened on `opened`. A leg keeps its id, note and booking. */
  function updateRoundTrip(opened: RoundTrip<Leg>, drafts: RoundTrip<JourneyDraft>): UndoableResult {
    return editLegs(opened.outbound.id, (legs) => applyRoundTripEdit(legs, opened, drafts));
  }

  function deleteLeg(legId: string): UndoableResult {
    return editLegs(legId, (legs) => legs.filter(({ id }) => id !== legId));
  }

  /**
   * `toIndex` is the leg's index in the trip after the move. The leg takes `date`, by default its own, or else the
   * nearest date that keeps the legs in date order.
   */
  function moveLeg(legId: string, toIndex: number, date?: IsoDate): UndoableResult {
    return editLegs(legId, (legs, leg) => moveLegToIndex(legs, { ...leg, date: date ?? leg.date }, toIndex));
  }

  return { createTrip, editTrip, updateTrip, duplicateTrip, deleteTrip, addLegs, updateRoundTrip, deleteLeg, moveLeg };
}
