import type { ChildRounding } from '@/models/content/schemas/surcharges';
import type { EstimateReason, SurchargeKind } from '@/models/tariff/types';

/** An adult's regular-season prices for one surcharge ticket. */
export interface SurchargeRate {
  kind: SurchargeKind;
  reservedYen: number;
  unreservedYen: number;
  /** The total of the seat fees in `reservedYen`. */
  seatFeesYen: number;
  /** The season adjustment applies once for each seat fee. */
  seatFeeCount: number;
  calendarId: string | undefined;
  greenSplitStationId?: string;
  flatGreenCharge?: Supplement;
  childRounding: ChildRounding;
  estimateReasons: readonly EstimateReason[];
}

/** An amount that is added to a rate. */
export interface Supplement {
  yen: number;
  estimateReasons: readonly EstimateReason[];
}
