import type { ChildRounding } from '@/models/tariff/records';

/** An adult's regular-season prices for one surcharge ticket. */
export interface SurchargeRate {
  /** Displayed text, such as "Shinkansen surcharge". */
  label: string;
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
  estimateReasons: readonly string[];
}

/** An amount that is added to a rate. */
export interface Supplement {
  yen: number;
  estimateReasons: readonly string[];
}
