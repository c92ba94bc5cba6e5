import { z } from 'zod';

import lineFiles from '@/assets/content/lines';
import operatorFile from '@/assets/content/operators.json';
import serviceFiles from '@/assets/content/services';
import stationFiles from '@/assets/content/stations';
import { groupBy } from '@/utils/collections';

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const nameFields = { id: idSchema, nameEn: z.string().min(1), nameJa: z.string().min(1) };

const operatorSchema = z.strictObject({ ...nameFields, group: z.enum(['jr', 'subway', 'other']) });

const CITY_AREAS = ['tokyo', 'kyoto', 'osaka', 'hiroshima', 'airports'];
const REGION_AREAS = ['hokkaido', 'tohoku', 'kanto', 'chubu', 'kansai', 'chugoku', 'shikoku', 'kyushu', 'okinawa'];

const stationSchema = z.strictObject({
  ...nameFields,
  reading: z.string().regex(/^[ぁ-ゖー・]+$/),
  lat: z.number().min(24).max(46),
  lon: z.number().min(122).max(146),
  area: z.enum([...CITY_AREAS, ...REGION_AREAS]),
  nearestCoveredStationId: idSchema.optional(),
});

const stopSchema = z.strictObject({
  stationId: idSchema,
  tenthsKm: z.int().nonnegative(),
  fareTenthsKm: z.int().positive().optional(),
  number: z
    .string()
    .regex(/^[A-Za-z]*\d+$/)
    .optional(),
  operatorId: idSchema.optional(),
  isLocalClass: z.boolean().optional(),
  isInOsakaZone: z.boolean().optional(),
  kmBasis: z.enum(['recalled', 'estimated']).optional(),
});

const lineSchema = z.strictObject({
  ...nameFields,
  operatorId: idSchema,
  mode: z.enum([
    'shinkansen',
    'mini_shinkansen',
    'rail',
    'subway',
    'monorail',
    'guideway',
    'tram',
    'funicular',
    'ferry',
  ]),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  isLoop: z.boolean().optional(),
  stops: z.array(stopSchema).min(2),
});

const noteSchema = z.strictObject({
  text: z.string().min(1),
  toStationIds: z.array(idSchema).optional(),
  viaStationId: idSchema.optional(),
});

const serviceSchema = z.strictObject({
  ...nameFields,
  kind: z.enum(['shinkansen', 'limited_express', 'rapid', 'local', 'ferry']),
  trainId: idSchema.optional(),
  route: z.array(z.strictObject({ lineId: idSchema, stationIds: z.array(idSchema).min(2) })).min(1),
  usualStopIds: z.array(idSchema).min(2),
  occasionalStopIds: z.array(idSchema).optional(),
  minutes: z.int().positive(),
  trainsPerHour: z.number().positive(),
  timingPoints: z.record(idSchema, z.int().positive()).optional(),
  restrictedStopGroups: z.array(z.array(idSchema).min(2)).optional(),
  landmarkStationIds: z.array(idSchema).optional(),
  notes: z.array(noteSchema).optional(),
});

describe.each([
  ['operator', operatorSchema, operatorFile],
  ['station', stationSchema, stationFiles.flatMap((file) => file.stations)],
  ['line', lineSchema, lineFiles],
  ['service', serviceSchema, serviceFiles],
])('%s records', (_recordType, schema, records) => {
  test('match their schema', () => {
    const errors = records.flatMap((record) => {
      const result = schema.safeParse(record);
      return result.success ? [] : [`${record.id}: ${z.prettifyError(result.error)}`];
    });
    expect(errors).toEqual([]);
  });

  test('have unique ids', () => {
    const groups = [...groupBy(records, (record) => record.id).values()];
    expect(groups.filter((group) => group.length > 1)).toEqual([]);
  });
});
