import { findPass, listProducts } from '@/models/passes/catalog';
import type { Segment } from '@/models/segments/types';
import type { LegDraft, Party, Purchase } from '@/models/trips/records';
import { runTask } from '@/utils/task';

import { evaluateInSteps } from './evaluatePlan';
import type { EvaluatedRouteLeg } from './types';

/** Evaluates `segment` for a party that has the passes `passIds` in hand and valid. Unknown ids are ignored. */
export function evaluateSegment(segment: Segment, passIds: readonly string[], party: Party): EvaluatedRouteLeg {
  const { id: segmentId, fromStationId, toStationId } = segment;
  const { date, seat } = segment.options;
  const leg: LegDraft = { kind: 'route', segmentId, fromStationId, toStationId, date, seat, isReturn: false };
  const purchases = passIds
    .flatMap((passId) => findPass(passId) ?? [])
    .map((pass): Purchase => ({ kind: 'pass', productId: listProducts(pass)[0]!.id, startDate: date, isBought: true }));
  const terms = { ...party, startDate: date, today: date, livesInJapan: false };
  const plan = runTask(evaluateInSteps({ legs: [leg], purchases, terms, plannedSegmentIds: [], isHypothetical: true }));
  const [result] = plan.legs;
  if (result?.kind !== 'route') throw new Error(`Segment "${segmentId}" has no fare on ${date}`);
  return result;
}
