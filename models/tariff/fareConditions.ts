import { linkRecords } from '@/models/content/loader/links';
import {
  announcedRises,
  expressConnections,
  expressTables,
  greenChargeTables,
  nozomiTicket,
  shinkansenTables,
} from '@/models/content/loader/surcharges';
import {
  addOnRevisions,
  barrierFreeRevisions,
  jrTables,
  operatorTariffs,
  specialFareRevisions,
  taxes,
  transferDiscounts,
} from '@/models/content/loader/tariffs';
import type { Ride } from '@/models/routing/types';
import type { IsoDate } from '@/utils/dates';
import { createLazyGetter, memoizeByValue } from '@/utils/lazy';

import { getSeasonAdjustment } from './express/seasons';
import { findTrain } from './express/trains';
import { isForecastAllReserved, resolveSeat } from './seats';
import type { SeatOptions } from './types';

interface Revision {
  validFrom: IsoDate;
}

/** The latest first. */
const listRevisionDates = createLazyGetter(() => {
  const tariffs: readonly { revisions: readonly Revision[] }[] = [
    ...jrTables,
    ...operatorTariffs,
    ...transferDiscounts,
    ...linkRecords.flatMap(({ fares }) => fares),
    ...shinkansenTables,
    ...expressTables,
    ...expressConnections,
    ...greenChargeTables,
    ...taxes,
    nozomiTicket,
  ];
  const revisions = tariffs
    .flatMap((tariff) => tariff.revisions)
    .concat(addOnRevisions, specialFareRevisions, barrierFreeRevisions, announcedRises);
  return [...new Set(revisions.map(({ validFrom }) => validFrom))].sort().reverse();
});

/** Returns the first day on which every tariff is the same as on `date`. */
export const findRevisionDate = memoizeByValue(
  (date: IsoDate): IsoDate => listRevisionDates().find((revisionDate) => revisionDate <= date) ?? date,
);

/** Two sets of options with equal results give `rides`, and any part of them, the same seats and fares. */
export function formatFareConditions(rides: readonly Ride[], { date, seat }: SeatOptions): string {
  let conditions = findRevisionDate(date);
  for (const ride of rides) {
    const train = findTrain(ride);
    if (!train) continue;
    const rideSeat = resolveSeat(ride, seat, date);
    const mayNeedReservation = rideSeat === 'unreserved' && isForecastAllReserved(ride, date);
    const { season, yen, marginYen } = getSeasonAdjustment(train.calendarId, date);
    conditions += `,${rideSeat} ${mayNeedReservation} ${season} ${yen} ${marginYen}`;
  }
  return conditions;
}
