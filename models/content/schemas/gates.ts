import * as v from 'valibot';

import { idListSchema, idSchema } from './common';

const gatesSchema = v.strictObject({
  /** Stations with no gate between a railway's ordinary trains and its shinkansen or funicular. */
  gatelessChangeStationIds: idListSchema,
  /** Subways on which some changes lead outside the gates, where only an orange gate returns a paper ticket. */
  orangeGateOperatorIds: idListSchema,
  /** Trams and local buses that take the fare on boarding. The others take it on alighting. */
  payOnBoardingLineIds: idListSchema,
  /** Railways whose platforms lie behind the same gates. */
  sharedGates: v.array(v.strictObject({ stationId: idSchema, fareSystemIds: v.pipe(idListSchema, v.minLength(2)) })),
});
export type GatesRecord = v.InferOutput<typeof gatesSchema>;

export const fileSchemas = { 'gates.json': gatesSchema };
