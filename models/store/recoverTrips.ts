import * as v from 'valibot';

import { MAX_PURCHASES_PER_TRIP } from '@/constants/limits';
import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import type { LegDraft } from '@/models/trips/records';
import { getRecoveredTripName } from '@/utils/tripNames';

import { backupLegFields, backupLegSchema, backupPurchaseSchema, backupTripFieldsSchema } from './backupSchema';
import { listValidItems, pickValidFields, toArray, toObject } from './damagedJson';
import type { BackupTrip, Loss, TripFields } from './types';

/** `leg` is null if a required field is invalid. An invalid optional field is left out. */
function recoverLeg(value: unknown): { leg: LegDraft | null; isIntact: boolean } {
  const result = v.safeParse(backupLegSchema, value, { abortEarly: true });
  if (result.success) return { leg: result.output, isIntact: true };
  const partialResult = v.safeParse(backupLegSchema, pickValidFields(backupLegFields, value), { abortEarly: true });
  return { leg: partialResult.success ? partialResult.output : null, isIntact: false };
}

/** An invalid field takes its default. Returns null if neither `source` nor a leg gives a start date. */
function recoverTripFields(source: Record<string, unknown>, legs: readonly LegDraft[]): TripFields | null {
  const result = v.safeParse(backupTripFieldsSchema, {
    ...TRIP_DEFAULTS,
    name: getRecoveredTripName(),
    startDate: legs[0]?.date,
    ...pickValidFields(backupTripFieldsSchema.entries, source),
    purchases: listValidItems(backupPurchaseSchema, source.purchases).slice(0, MAX_PURCHASES_PER_TRIP),
  });
  return result.success ? result.output : null;
}

function recoverTrip(value: unknown): { trip: BackupTrip | null; losses: Loss[] } {
  const source = toObject(value);
  const legResults = toArray(source.legs).map(recoverLeg);
  const legs = legResults.flatMap(({ leg }) => leg ?? []);
  const fields = recoverTripFields(source, legs);
  if (!fields) return { trip: null, losses: [] };

  const tripName = fields.name;
  const legNumbers = legResults.flatMap(({ leg }, index) => (leg ? [] : index + 1));
  const losses: Loss[] = [];
  if (!v.is(backupTripFieldsSchema, value)) losses.push({ kind: 'trip_details', tripName });
  if (!Array.isArray(source.legs)) losses.push({ kind: 'leg_list', tripName });
  if (legNumbers.length > 0) losses.push({ kind: 'legs', tripName, legNumbers });
  if (legResults.some(({ leg, isIntact }) => leg && !isIntact)) losses.push({ kind: 'leg_details', tripName });
  return { trip: { ...fields, legs }, losses };
}

/** Reads trips in the shape of a backup file. It keeps every valid part, and lists the others. */
export function recoverTrips(values: readonly unknown[]): { trips: BackupTrip[]; losses: Loss[] } {
  const results = values.map(recoverTrip);
  const trips = results.flatMap(({ trip }) => trip ?? []);
  const losses = results.flatMap((result) => result.losses);
  const tripCount = values.length - trips.length;
  return { trips, losses: tripCount > 0 ? [{ kind: 'trips', tripCount }, ...losses] : losses };
}
