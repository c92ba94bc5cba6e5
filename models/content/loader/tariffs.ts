import icAreaFiles from '@/assets/content/ic-areas';
import addOnFile from '@/assets/content/tariffs/jr/add-ons.json';
import barrierFreeFile from '@/assets/content/tariffs/jr/barrier-free-charge.json';
import cityZoneFile from '@/assets/content/tariffs/jr/city-zones.json';
import routeRuleFile from '@/assets/content/tariffs/jr/route-rules.json';
import specialFareFile from '@/assets/content/tariffs/jr/special-fares.json';
import suburbanAreaFiles from '@/assets/content/tariffs/jr/suburban-areas';
import tableFiles from '@/assets/content/tariffs/jr/tables';
import tariffFiles from '@/assets/content/tariffs/operators';
import taxFile from '@/assets/content/tariffs/taxes.json';
import discountFile from '@/assets/content/tariffs/transfer-discounts.json';
import type { TaxRecord } from '@/models/content/schemas/fares';
import type { IcAreaRecord } from '@/models/content/schemas/icAreas';
import type {
  AddOnRevision,
  BarrierFreeRevision,
  JrTable,
  RouteRules,
  SpecialFareRevision,
  SuburbanAreaRecord,
  ZonedCityRecord,
} from '@/models/content/schemas/jrFares';
import type { OperatorTariff, TransferDiscount } from '@/models/content/schemas/operatorFares';

export const jrTables = tableFiles as readonly JrTable[];
export const specialFareRevisions = specialFareFile as readonly SpecialFareRevision[];
export const addOnRevisions = addOnFile as readonly AddOnRevision[];
export const barrierFreeRevisions = barrierFreeFile as readonly BarrierFreeRevision[];
export const routeRules = routeRuleFile as RouteRules;
export const suburbanAreaRecords = suburbanAreaFiles as readonly SuburbanAreaRecord[];
export const zonedCityRecords = cityZoneFile.cities as readonly ZonedCityRecord[];
export const icAreaRecords = icAreaFiles as readonly IcAreaRecord[];
export const operatorTariffs = tariffFiles as readonly OperatorTariff[];
export const transferDiscounts = discountFile as TransferDiscount[];
export const taxes = taxFile as readonly TaxRecord[];
