import { greenChargeTables } from '@/models/content/loader/surcharges';
import { findRevisionInForce } from '@/models/content/revisions';
import { listEstimateReasons } from '@/models/tariff/estimates';
import { buildFare, buildUnpriced } from '@/models/tariff/fareResults';
import { getChargedTenthsKm } from '@/models/tariff/jr/routeRules';
import { findBand } from '@/models/tariff/lookups';
import { isJrRide, isShinkansenRide, listStretches, type RideGroup, type Stretch } from '@/models/tariff/rideGroups';
import type { FareResult } from '@/models/tariff/types';
import { sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

import { getAnnouncedRise } from './announcedRises';
import { findTrain } from './trains';
import type { Supplement, SurchargeRate } from './types';

const LABEL = { kind: 'green_charge' } as const;

type GreenStretch = Pick<Stretch, 'ride' | 'tenthsKm'>;

/** A limited express is charged for the same distance as its surcharge. */
function listGreenStretches(group: RideGroup, splitStationId: string | undefined): GreenStretch[] {
  return group.rides.some(isShinkansenRide)
    ? listStretches(group.rides, (section) => section.fromStationId === splitStationId)
    : [{ ride: group.firstRide, tenthsKm: getChargedTenthsKm(group) }];
}

function findStretchCharge({ ride, tenthsKm }: GreenStretch, date: IsoDate): Supplement | undefined {
  const table = greenChargeTables.find(({ id }) => id === findTrain(ride)?.greenChargeId);
  const revision = table && findRevisionInForce(table.revisions, date);
  const band = revision && findBand(revision.bands, tenthsKm);
  return band && { yen: band.yen, estimateReasons: listEstimateReasons(revision, band) };
}

/** JR charges by its own distance, separately on each side of `splitStationId`. */
function listJrCharges(
  group: RideGroup,
  splitStationId: string | undefined,
  date: IsoDate,
): (Supplement | undefined)[] {
  const charges = listGreenStretches(group, splitStationId).map((stretch) => findStretchCharge(stretch, date));
  return [...charges, getAnnouncedRise('green', group, date)];
}

/** Prices Green seats on the rides of `group`. A child pays in full. */
export function priceGreenCharge(group: RideGroup, rate: SurchargeRate, date: IsoDate): FareResult {
  const charges = isJrRide(group.firstRide)
    ? listJrCharges(group, rate.greenSplitStationId, date)
    : [rate.flatGreenCharge];
  if (!charges.every((charge) => charge !== undefined)) return buildUnpriced(group, LABEL);

  const amount = { yen: sumBy(charges, ({ yen }) => yen) };
  return buildFare(group, {
    kind: 'green',
    label: LABEL,
    adult: amount,
    child: amount,
    estimateReasons: charges.flatMap(({ estimateReasons }) => estimateReasons),
  });
}
