import type { PassClass, PassDays } from '@/constants/tripOptions';
import type { RideFilter } from '@/models/routing/types';

import { findPass, listProducts } from './catalog';
import { getPassFilter } from './coverage';
import type { Pass, Product } from './types';

export function getNationalPass(passClass: PassClass): Pass {
  return findPass(`japan-rail-pass-${passClass}`)!;
}

export function getNationalProduct({ passClass, passDays }: { passClass: PassClass; passDays: PassDays }): Product {
  return listProducts(getNationalPass(passClass)).find(({ days }) => days === passDays)!;
}

export function isNationalProduct(product: Product): boolean {
  return product.kind === 'pass' && product.family.scope === 'national';
}

export function getNationalPassPurchaseUrl(): string {
  return getNationalPass('ordinary').url;
}

/** Returns the filter of the rides that cost a holder nothing, which excludes Nozomi and Mizuho. */
export function getNationalPassFilter(): RideFilter {
  return getPassFilter(getNationalPass('ordinary'));
}
