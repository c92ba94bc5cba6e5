import { passRecords, visitorTicketRecords } from '@/models/content/loader/products';
import { getRequired, groupBy, indexById } from '@/utils/collections';

import type { Entitlement, Pass, Product, ProductGroup, VisitorTicket } from './types';

export const PASSES: readonly Pass[] = passRecords;

export const PRODUCTS: readonly Product[] = [
  ...PASSES.flatMap((family) => family.products.map((record): Product => ({ ...record, kind: 'pass', family }))),
  ...visitorTicketRecords.flatMap((family) =>
    family.products.map((record): Product => ({ ...record, kind: 'visitor_ticket', family })),
  ),
];

const PASSES_BY_ID = indexById(PASSES);
const PRODUCTS_BY_ID = indexById(PRODUCTS);
const PRODUCTS_BY_FAMILY = groupBy(PRODUCTS, (product) => product.family);

const GROUP_KINDS = ['national', 'regional', 'city', 'private', 'visitor_ticket'] as const;

/** For ids from user data or a link, which may be unknown. */
export function findPass(passId: string): Pass | undefined {
  return PASSES_BY_ID.get(passId);
}

/** For ids from user data or a link, which may be unknown. */
export function findProduct(productId: string): Product | undefined {
  return PRODUCTS_BY_ID.get(productId);
}

export function listProducts(family: Pass | VisitorTicket): readonly Product[] {
  return getRequired(PRODUCTS_BY_FAMILY, family);
}

/** Lists everything that a plan compares and that a traveller can say they hold. */
export function listProductGroups(): ProductGroup[] {
  const families = [...PRODUCTS_BY_FAMILY]
    .map(([family, products]) => ({ family, products }))
    .sort((first, second) => first.family.name.localeCompare(second.family.name, 'en'));
  const familiesByKind = groupBy(families, ({ family }) => ('scope' in family ? family.scope : 'visitor_ticket'));
  return GROUP_KINDS.map((kind) => ({ kind, families: getRequired(familiesByKind, kind) }));
}

export function getEntitlement(product: Product): Entitlement {
  return product.kind === 'pass' ? product.family : product;
}

export function isPass(entitlement: Entitlement): entitlement is Pass {
  return 'scope' in entitlement;
}

/** True for two passes that cannot be valid on the same day. */
export function sharesIssuer(first: Entitlement, second: Entitlement): boolean {
  return isPass(first) && isPass(second) && first.issuerIds.some((issuerId) => second.issuerIds.includes(issuerId));
}
