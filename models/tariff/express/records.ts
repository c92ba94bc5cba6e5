/** The schema of assets/content/trains, calendars/seasons and the surcharge files under tariffs. */
import type { Seat } from '@/constants/tripOptions';
import type { HolidayPeak, YearlyPeriod } from '@/models/tariff/holidays';
import type {
  Amount,
  Band,
  ChildRounding,
  PairTable,
  Period,
  Provenance,
  TariffRevision,
} from '@/models/tariff/records';
import type { Season } from '@/models/tariff/types';
import type { IsoDate } from '@/utils/dates';

/** `isConfirmed` is false when the choice of the train's surcharge table is recalled. */
export interface Train extends Provenance {
  /** The `trainId` of its services. */
  id: string;
  seats: Seat[];
  /** Dates on which the train has no unreserved cars. */
  allReservedPeriods?: Period[];
  /** The holidays in which that is expected again, once the published periods have run out. */
  allReservedPeaks?: HolidayPeak[];
  /**
   * A limited express's table for each fare system: `jr` or an operator id. A through train omits a fare system whose
   * part is included in another's surcharge. Absent on a shinkansen.
   */
  expressTableIds?: Partial<Record<string, string>>;
  /** Absent on a train with one price all year. */
  calendarId?: string;
  /** The Green charge on JR track. Required when `seats` includes `green`. */
  greenChargeId?: string;
  /** True when a reserved or Green seat pays the shinkansen table's `fastAddOnYen`. */
  hasFastAddOn?: boolean;
}

export interface RevisedRecord<Row extends TariffRevision> {
  id: string;
  revisions: Row[];
}

export interface ExpressRevision extends TariffRevision {
  childRounding: ChildRounding;
  /** The part of a band's price that an unreserved or Green ticket does not pay. Defaults to 0. */
  seatFeeYen?: number;
  /** What a railway other than JR adds for a Green seat on its part of a through train. */
  flatGreenCharge?: Amount;
  /** A reserved seat in the regular season, by operating distance. */
  bands: Band[];
  /** Each replaces `bands` for `seat` on a ride between two of `stationIds`, if one of its own bands matches. */
  stretchRates?: { stationIds: string[]; seat: 'unreserved' | 'reserved'; bands: Band[] }[];
}

/** `rows[id][i]` is the value between station `id` and `stationIds[i]`. A branch omits the rows of its main line. */
export interface TriangularMatrix {
  /** In line order. */
  stationIds: string[];
  rows: Partial<Record<string, number[]>>;
}

export interface ShinkansenRevision extends TariffRevision {
  seatFeeYen: number;
  /** A ticket that passes both of these stations contains two seat fees. */
  secondSeatFeeStationIds?: [string, string];
  /** The Green charge is due separately on each side of this station. */
  greenSplitStationId?: string;
  /** A reserved seat on a standard train in the regular season. */
  reservedYen: TriangularMatrix;
  /** The pairs whose unreserved price is not `reservedYen` less its seat fees. */
  specialUnreservedYen?: PairTable<number>;
  /** Lists only the stations where a train with `hasFastAddOn` calls. */
  fastAddOnYen?: TriangularMatrix;
  unconfirmedPairs?: PairTable<boolean>;
}

export interface GreenChargeRevision extends TariffRevision {
  bands: Band[];
}

/** A change between a limited express and a shinkansen that is sold as one discounted surcharge. */
export interface ExpressConnection {
  stationId: string;
  trainIds: string[];
  /** The shinkansen ride must start and end at these stations. */
  shinkansenStationIds: string[];
  revisions: (TariffRevision & { percent: number; extraYen?: PairTable<number> })[];
}

/** A rise whose full table is unpublished. Once it is published, a revision of that table replaces this record. */
export interface AnnouncedRise extends TariffRevision {
  charge: 'fast_add_on' | 'green';
  trainIds: string[];
  lineIds: string[];
  knownRiseYen: PairTable<number>;
  /** Displayed for an affected pair that `knownRiseYen` lacks. */
  estimateReason: string;
}

export interface SeasonRecord {
  name: Season;
  adjustmentYen: number;
}

interface CalendarRevision extends TariffRevision {
  validUntil: IsoDate;
  /** A date in none of the periods is in the regular season. */
  seasons: (SeasonRecord & { isConfirmed?: boolean; periods: Period[] })[];
}

export interface ForecastRule extends SeasonRecord {
  days:
    | 'all'
    | 'friday_to_sunday_or_long_weekend'
    | 'long_weekend_or_its_eve'
    | 'monday_to_thursday_except_holiday_or_its_eve';
  periods: YearlyPeriod[];
}

export interface CalendarRecord extends RevisedRecord<CalendarRevision> {
  /** For a date that no revision holds. The first rule that matches applies, and otherwise the regular season. */
  forecast?: Provenance & { rules: ForecastRule[] };
}
