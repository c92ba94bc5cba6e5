import type { Entitlement } from '@/models/passes/types';

import type { Right } from './types';

export interface RightRegistry {
  rights: readonly Right[];
  /** Returns the same right for the same arguments. */
  getRight: (legIndex: number, key: string) => Right;
  /** Returns undefined unless `getRight` has had these arguments. */
  findRight: (legIndex: number, key: string) => Right | undefined;
}

export function createRightRegistry(): RightRegistry {
  const rights: Right[] = [];
  const rightsByLeg: Map<string, Right>[] = [];
  function getRight(legIndex: number, key: string): Right {
    const legRights = (rightsByLeg[legIndex] ??= new Map());
    let right = legRights.get(key);
    if (!right) {
      right = { index: rights.length, legIndex };
      rights.push(right);
      legRights.set(key, right);
    }
    return right;
  }
  return { rights, getRight, findRight: (legIndex, key) => rightsByLeg[legIndex]?.get(key) };
}

/** A product bought for the under-sixes too is a right of its own, because only it pays for reserved seats. */
export function getProductRightKey({ id }: Entitlement, includesSeatedInfants: boolean): string {
  return includesSeatedInfants ? `${id} with infants` : id;
}
