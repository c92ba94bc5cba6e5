import * as v from 'valibot';

import { SEATS } from '@/constants/tripOptions';
import { getNetwork } from '@/models/content/network';
import { MAX_REQUIRED_RIDE_COUNT } from '@/models/routing/findRoute';
import { TRAVEL_MODES } from '@/models/routing/modes';
import { getPatterns } from '@/models/routing/patterns';
import { listOperatorIds } from '@/models/segments';
import { isIsoDate } from '@/utils/dates';

function listOperatorIdsByName(name: string): string[] {
  if (name === 'JR') return listOperatorIds('jr');
  return [...getNetwork().operators.values()].filter((operator) => operator.nameEn === name).map(({ id }) => id);
}

function isTrainId(trainId: string): boolean {
  return [...getPatterns().values()].some(({ service }) => service.trainId === trainId);
}

const operatorNameSchema = v.pipe(
  v.string(),
  v.check(
    (name) => listOperatorIdsByName(name).length > 0,
    ({ input }) => `Unknown operator "${input}"`,
  ),
);

const trainIdSchema = v.pipe(
  v.string(),
  v.check(isTrainId, ({ input }) => `Unknown train "${input}"`),
);

export const dateSchema = v.pipe(
  v.string(),
  v.check(isIsoDate, ({ input }) => `Invalid date "${input}"`),
);

/** The fields that a `segments` question and a trip's leg share. `operators` is parsed to operator ids. */
export const journeySchema = v.object({
  from: v.string(),
  to: v.string(),
  seat: v.optional(v.picklist(SEATS), 'reserved'),
  operators: v.optional(
    v.pipe(
      v.array(operatorNameSchema),
      v.transform((names) => names.flatMap(listOperatorIdsByName)),
    ),
  ),
  mode: v.pipe(
    v.optional(v.picklist([...TRAVEL_MODES, 'flight'])),
    v.transform((mode) => (mode === 'flight' ? undefined : mode)),
  ),
  trains: v.optional(v.pipe(v.array(trainIdSchema), v.maxLength(MAX_REQUIRED_RIDE_COUNT))),
});
