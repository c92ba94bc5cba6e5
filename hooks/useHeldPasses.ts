import { useMemo } from 'react';

import type { Pass } from '@/models/passes/types';
import type { PassChoice } from '@/models/store/types';
import type { IsoDate } from '@/utils/dates';

import { useEngine } from './useEngine';
import { useTrips } from './useTrips';

export type HeldPasses = ReturnType<typeof useHeldPasses>;

/** Resolves `choice` to the passes that a ride on `date` is answered for. A chosen pass that is gone is no choice. */
export function useHeldPasses(choice: PassChoice, date: IsoDate) {
  const { findPass, getNationalPass, listHeldPurchases, listPasses } = useEngine();
  const trips = useTrips();
  return useMemo(() => {
    const heldPurchases = listHeldPurchases(trips, date);
    const chosenPass = choice.kind === 'pass' ? findPass(choice.passId) : undefined;
    const tripPasses = choice.kind === 'no_pass' ? [] : listPasses(heldPurchases);
    const passes: readonly Pass[] = chosenPass ? [chosenPass] : tripPasses;
    const passIds = passes.map(({ id }) => id);
    const isUnknown = passes.length === 0 && choice.kind !== 'no_pass';
    return {
      passes,
      passIds,
      /** True when nothing is held or chosen. The chips are then the national pass's, and the steps use no pass. */
      isUnknown,
      chipPassIds: isUnknown ? [getNationalPass('ordinary').id] : passIds,
      heldPurchases,
    };
  }, [choice, date, trips, findPass, getNationalPass, listHeldPurchases, listPasses]);
}
