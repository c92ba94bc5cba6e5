import * as v from 'valibot';

import type { Leg, LegDraft } from '@/models/trips/records';
import type { Services } from '@/utils/ports';

import { orderLegs } from './legOrder';
import { legDraftSchema, tripFieldsSchema } from './savedDataSchema';
import type { TripFields, TripWithLegs } from './types';

// Every record passes through the saved-data schema, which drops unknown fields and throws on an invalid value, so
// that the store never holds data that the next launch would reject.

export type RecordServices = Pick<Services, 'createId' | 'getNow'>;

/** `orderLegs` assigns the final `order`. */
export function createLegRecord(draft: LegDraft, id: string, tripId: string): Leg {
  return { ...v.parse(legDraftSchema, draft), id, tripId, order: 0 };
}

export function createTripRecord(
  fields: TripFields,
  legDrafts: readonly LegDraft[],
  services: RecordServices,
): TripWithLegs {
  const id = services.createId();
  const createdAt = services.getNow().toISOString();
  return {
    trip: { ...v.parse(tripFieldsSchema, fields), id, createdAt, updatedAt: createdAt },
    legs: orderLegs(legDrafts.map((draft) => createLegRecord(draft, services.createId(), id))),
  };
}
