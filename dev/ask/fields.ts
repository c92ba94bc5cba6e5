import { z } from 'zod';

import { SEATS } from '@/constants/tripOptions';
import { getNetwork } from '@/models/content/network';
import { MAX_REQUIRED_RIDE_COUNT } from '@/models/routing/findRoute';
import { getPatterns } from '@/models/routing/patterns';
import { listOperatorIds } from '@/models/segments';

function listOperatorIdsByName(name: string): string[] {
  if (name === 'JR') return listOperatorIds('jr');
  return [...getNetwork().operators.values()].filter((operator) => operator.nameEn === name).map(({ id }) => id);
}

function isTrainId(trainId: string): boolean {
  return [...getPatterns().values()].some(({ service }) => service.trainId === trainId);
}

const operatorNameSchema = z
  .string()
  .refine((name) => listOperatorIdsByName(name).length > 0, { error: ({ input }) => `Unknown operator "${input}"` });

const trainIdSchema = z.string().refine(isTrainId, { error: ({ input }) => `Unknown train "${input}"` });

/** The fields that a `segments` question and a trip's leg share. `operators` is parsed to operator ids. */
export const journeySchema = z.object({
  from: z.string(),
  to: z.string(),
  seat: z.enum(SEATS).default('reserved'),
  operators: z
    .array(operatorNameSchema)
    .transform((names) => names.flatMap(listOperatorIdsByName))
    .optional(),
  trains: z.array(trainIdSchema).max(MAX_REQUIRED_RIDE_COUNT).optional(),
});
