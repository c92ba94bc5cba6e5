import type {
  PassProductRecord,
  PassRecord,
  TicketProductRecord,
  VisitorTicketRecord,
} from '@/models/content/schemas/products';
import type { EstimateReason, FarePart } from '@/models/tariff/types';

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

export type PassCoverage = 'covered' | 'partial' | 'not_covered';

/** What one pass holder still pays for a route. */
export interface PassCharge {
  /** The Miyajima visitor tax alone does not make a route `partial`. */
  coverage: PassCoverage;
  /** Everything the holder pays, the visitor tax included. */
  owedYen: number;
  /** What `owedYen` buys. Empty when the pass pays nothing. */
  owedParts: readonly FarePart[];
  /** The coverage of each ride, by ride index. */
  rideCoverages: readonly PassCoverage[];
  estimateReasons: readonly EstimateReason[];
}
