import type {
  PassProductRecord,
  PassRecord,
  TicketProductRecord,
  VisitorTicketRecord,
} from '@/models/content/schemas/products';

export type Pass = PassRecord;

export type VisitorTicket = VisitorTicketRecord;

/** One length or version of `family`, which holds the name and conditions that its products share. */
export interface PassProduct extends PassProductRecord {
  kind: 'pass';
  family: Pass;
}

export interface TicketProduct extends TicketProductRecord {
  kind: 'visitor_ticket';
  family: VisitorTicket;
}

export type Product = PassProduct | TicketProduct;

/** What decides the rides that a product pays for. All products of one pass pay for the same rides. */
export type Entitlement = Pass | TicketProduct;

export interface ProductGroup {
  kind: Pass['scope'] | 'visitor_ticket';
  /** In order of name. The products of each are in order of length. */
  families: readonly { family: Pass | VisitorTicket; products: readonly Product[] }[];
}
