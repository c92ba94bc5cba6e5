import * as v from 'valibot';

import { yearlyPeriodSchema } from './calendars';
import {
  contentTextSchema,
  idListSchema,
  idPairSchema,
  idSchema,
  isoDateSchema,
  positiveIntegerSchema,
} from './common';
import { namedRecordSchema } from './network';

const suspensionSchema = v.strictObject({
  firstDate: isoDateSchema,
  /** Absent while no reopening date is known. */
  lastDate: v.optional(isoDateSchema),
  /** A whole sentence. */
  reason: contentTextSchema,
});
export type Suspension = v.InferOutput<typeof suspensionSchema>;

/** The days on which a service runs. */
const calendarSchema = v.strictObject({
  season: v.optional(yearlyPeriodSchema),
  /** Within these days it runs only at weekends and on public holidays. */
  weekendsOnlySeason: v.optional(yearlyPeriodSchema),
  suspensions: v.optional(v.array(suspensionSchema)),
});
export type ServiceCalendar = v.InferOutput<typeof calendarSchema>;

/** Whether a seat must be booked apart from paying the fare. A train's reserved seats are part of its surcharge. */
const reservationSchema = v.picklist(['none', 'advised', 'required']);
export type Reservation = v.InferOutput<typeof reservationSchema>;

const noteSchema = v.strictObject({
  text: contentTextSchema,
  /** Limits the note to a ride that ends at one of these stations. */
  toStationIds: v.optional(idListSchema),
  /** Limits the note to a ride that starts at, passes or ends at this station. */
  viaStationId: v.optional(idSchema),
});

/** What every kind of service says of when it runs. */
export const operationSchema = v.strictObject({
  /** Departures a day in each direction. If absent, it is estimated from the line. */
  runsPerDay: v.optional(positiveIntegerSchema),
  /** The parts of the route, between two of its stations, that have fewer runs. */
  sparseParts: v.optional(v.array(v.strictObject({ stationIds: idPairSchema, runsPerDay: positiveIntegerSchema }))),
  /** Absent for a service that runs every day. */
  calendar: v.optional(calendarSchema),
  /** Defaults to `none`. */
  reservation: v.optional(reservationSchema),
  /** Stops made by fewer than about 85% of the trains. */
  occasionalStopIds: v.optional(idListSchema),
  /** Stations that every train passes, on track where it otherwise stops everywhere. */
  passedStationIds: v.optional(idListSchema),
  /** The stations that platform signs give as the direction. A ride names the next one ahead. */
  landmarkStationIds: v.optional(idListSchema),
  notes: v.optional(v.array(noteSchema)),
});
export type Operation = v.InferOutput<typeof operationSchema>;

const serviceKindSchema = v.picklist(['shinkansen', 'limited_express', 'rapid', 'local']);
export type ServiceKind = v.InferOutput<typeof serviceKindSchema>;

const routePieceSchema = v.strictObject({
  lineId: idSchema,
  /** On a loop, the train takes the shorter arc between consecutive stations. */
  stationIds: v.pipe(idListSchema, v.minLength(2)),
  stopsEverywhere: v.optional(v.literal(true)),
});

/** A stopping pattern. It runs in both directions, unless one of its lines is one-way. */
const serviceSchema = v.strictObject({
  ...namedRecordSchema.entries,
  ...operationSchema.entries,
  kind: serviceKindSchema,
  /** Present only on a train with a surcharge. Patterns of one train share it. */
  trainId: v.optional(idSchema),
  /** The lines ridden, in order. */
  route: v.pipe(v.array(routePieceSchema), v.minLength(1)),
  /** The line that signs name for this train at every station, if it starts on another line's track. */
  signedLineId: v.optional(idSchema),
  /** The stops beyond those of the pieces that have `stopsEverywhere`. */
  usualStopIds: v.optional(idListSchema),
  /** End-to-end running time. */
  minutes: positiveIntegerSchema,
  /** Running time from the first stop to intermediate stops, by station id. Other stops are interpolated. */
  timingPoints: v.optional(v.record(idSchema, positiveIntegerSchema)),
  runsPerDay: positiveIntegerSchema,
  /** The stops at either end of the route, terminus included, between which the train carries no passengers. */
  restrictedStopGroups: v.optional(v.array(v.pipe(idListSchema, v.minLength(2)))),
});
export type ServiceRecord = v.InferOutput<typeof serviceSchema>;

export const fileSchemas = {
  'services/*.json': serviceSchema,
  /** By line id: what is known of the stopping service that each line has without a record of its own. */
  'stoppingServices.json': v.record(idSchema, operationSchema),
};
