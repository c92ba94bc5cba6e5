import type { Product } from '@/models/passes/types';

import type { Exclusion } from './types';

export const NO_EXCLUSION: Exclusion = { keys: [], firstDay: 0, lastDay: 0 };

export function areExclusive(first: Exclusion, second: Exclusion): boolean {
  return (
    first.firstDay <= second.lastDay &&
    second.firstDay <= first.lastDay &&
    first.keys.some((key) => second.keys.includes(key))
  );
}

/** Passes of one issuer never overlap, and a traveller buys each one-way ticket once at most. */
export function getExclusion({ product, firstDay }: { product: Product; firstDay: number }): Exclusion {
  if (product.kind === 'pass')
    return { keys: product.family.issuerIds, firstDay, lastDay: firstDay + product.days - 1 };
  return { keys: product.isRoundTrip ? [] : [product.family.id], firstDay: -Infinity, lastDay: Infinity };
}
