/** The schema of assets/content/tariffs/operators and transfer-discounts.json. */
import type { AddOn, Amount, Band, Link, PairTable, TariffRevision } from '@/models/tariff/records';

export interface FareScale {
  /** A flat fare is one band without `upToKm`. */
  bands: Band[];
  /** Final prices: no add-on applies to them. */
  specialFares?: PairTable<Amount>;
  addOns?: AddOn[];
  /** Each adds the band for the distance ridden on its `lineIds`. */
  distanceAddOns?: { lineIds: string[]; bands: Band[] }[];
}

export interface OperatorRevision extends TariffRevision, FareScale {
  /** By line id. A stretch on such a line is priced on its own scale, and added to the rest of the same ticket. */
  lineScales?: Record<string, FareScale>;
  flatChildYen?: number;
  flatChildIcYen?: number;
}

export interface OperatorTariff {
  id: string;
  /** Displayed before "fare". */
  name: string;
  operatorId: string;
  /** Restricts the tariff to these lines, which need a separate ticket from the operator's other lines. */
  lineIds?: string[];
  /** True when JR sells one ticket for its own track on both sides of this railway (通過連絡運輸). */
  isJrThroughLine?: boolean;
  acceptsIc: boolean;
  /** Absent unless the gates are confirmed to take contactless bank cards. `{}` means every station. */
  bankCards?: { onlyStationIds?: string[]; exceptStationIds?: string[] };
  /** Each link replaces any track between its stations. At 0 km, it makes them one station for a change of train. */
  links?: Link[];
  revisions: OperatorRevision[];
}

export interface TransferDiscount {
  label: string;
  tariffIds: [string, string];
  /** Station ids, in the order of `tariffIds`. */
  interchanges: [string, string][];
  revisions: (TariffRevision & { discountYen: number })[];
}
