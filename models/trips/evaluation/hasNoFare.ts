import type { EvaluatedLeg } from './types';

/** Such a leg is left out of every total. */
export function hasNoFare(evaluatedLeg: EvaluatedLeg): boolean {
  return evaluatedLeg.kind === 'unpriced' || (evaluatedLeg.kind === 'own_fare' && evaluatedLeg.leg.fareYen === null);
}
