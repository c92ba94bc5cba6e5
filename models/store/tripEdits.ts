import * as v from 'valibot';

import { DEFAULT_SEATS, type PassClass } from '@/constants/tripOptions';
import type { Leg, LegDraft, Purchase } from '@/models/trips/records';
import { indexById } from '@/utils/collections';
import { addIsoDays, countDaysBetween } from '@/utils/dates';

import { isSameValue } from './changes';
import { orderLegs } from './legOrder';
import { tripFieldsSchema } from './savedDataSchema';
import { createLegRecord, type RecordServices } from './tripRecords';
import type { LegEntry, TripEdit, TripFields, TripWithLegs } from './types';

/** Moves a trip by `shiftDays`, with its legs, its pass start and the purchases that are not bought. */
export function shiftTrip({ trip, legs }: TripWithLegs, shiftDays: number): TripWithLegs {
  if (shiftDays === 0) return { trip, legs };

  const shiftPurchase = (purchase: Purchase) =>
    purchase.isBought ? purchase : { ...purchase, startDate: addIsoDays(purchase.startDate, shiftDays) };
  return {
    trip: {
      ...trip,
      startDate: addIsoDays(trip.startDate, shiftDays),
      passStartDate: trip.passStartDate && addIsoDays(trip.passStartDate, shiftDays),
      purchases: trip.purchases.map(shiftPurchase),
    },
    legs: legs.map((leg) => ({ ...leg, date: addIsoDays(leg.date, shiftDays) })),
  };
}

/** An unreserved seat belongs to neither class, and a seat that is booked or ridden cannot change. */
function changeSeatClass(leg: Leg, oldClass: PassClass, newClass: PassClass): Leg {
  if (leg.kind !== 'route' || leg.isRidden || leg.seatNumber) return leg;
  return leg.seat === DEFAULT_SEATS[oldClass] ? { ...leg, seat: DEFAULT_SEATS[newClass] } : leg;
}

/** Returns the edit that sets `changes`. Dates follow a new `startDate`, and seats follow a new `passClass`. */
export function buildFieldsEdit(current: TripWithLegs, changes: Partial<TripFields>): TripEdit {
  const shiftDays = changes.startDate ? countDaysBetween(current.trip.startDate, changes.startDate) : 0;
  const { trip, legs } = shiftTrip(current, shiftDays);
  const fields = { ...trip, ...changes };
  if (fields.passClass === trip.passClass) return { fields, legs };
  return { fields, legs: legs.map((leg) => changeSeatClass(leg, trip.passClass, fields.passClass)) };
}

/** Returns the fields and legs of a duplicate, on which nothing is bought, booked, ticked or ridden. */
export function buildDuplicate({ trip, legs }: TripWithLegs): { fields: TripFields; legs: LegDraft[] } {
  const purchases = trip.isPlanInUse ? trip.purchases.map((purchase) => ({ ...purchase, isBought: false })) : [];
  return {
    fields: { ...trip, purchases, checklistTicks: {} },
    legs: legs.map(({ isRidden, carNumber, seatNumber, ...draft }) => draft),
  };
}

/** A planned route stands in for one route of the traveller's, so it is dropped when that route changes. */
function dropStalePlannedRoute(draft: LegDraft, storedLeg: Leg | undefined): LegDraft {
  if (draft.kind !== 'route' || storedLeg?.kind !== 'route') return draft;
  const { plannedSegmentId, ...unplannedDraft } = draft;
  const isStale = draft.segmentId !== storedLeg.segmentId && plannedSegmentId === storedLeg.plannedSegmentId;
  return isStale ? unplannedDraft : draft;
}

/** Prices are memoised by identity, so an unchanged leg, and an unchanged list, keep theirs. */
function buildLegs(current: TripWithLegs, entries: readonly LegEntry[], services: RecordServices) {
  const storedLegsById = indexById(current.legs);
  const legs = orderLegs(
    entries.map((entry) => {
      const id = entry.id ?? services.createId();
      const storedLeg = storedLegsById.get(id);
      if (entry === storedLeg) return storedLeg;
      const leg = createLegRecord(dropStalePlannedRoute(entry, storedLeg), id, current.trip.id);
      return storedLeg && isSameValue(storedLeg, { ...leg, order: storedLeg.order }) ? storedLeg : leg;
    }),
  );
  const isUnchanged = legs.length === current.legs.length && legs.every((leg, index) => leg === current.legs[index]);
  return isUnchanged ? current.legs : legs;
}

/** Returns the records that `edit` gives. Throws if one of them would not be valid saved data. */
export function applyEdit(current: TripWithLegs, edit: TripEdit, services: RecordServices): TripWithLegs {
  const fields = v.parse(tripFieldsSchema, { ...current.trip, ...edit.fields });
  if (fields.passStartDate === fields.startDate) fields.passStartDate = null;
  const legs = buildLegs(current, edit.legs ?? current.legs, services);
  if (indexById(legs).size < legs.length) throw new Error('edit.legs holds two entries with the same id');
  return { trip: { ...current.trip, ...fields, updatedAt: services.getNow().toISOString() }, legs };
}
