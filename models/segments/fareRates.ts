import { FARES_AS_OF } from '@/constants/dataVersion';
import { findLinkFare, isPaidPerRide } from '@/models/content/links';
import type { StopRecord } from '@/models/content/schemas/network';
import type { Line } from '@/models/content/types';
import { TYPICAL_FARE_RATE } from '@/models/routing/goalCosts';
import type { Pattern } from '@/models/routing/patterns';
import { buildRides } from '@/models/routing/rides';
import { getLineServiceId } from '@/models/routing/serviceDefinitions';
import type { FareRate, FareRateEstimator } from '@/models/routing/types';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

/** About the lowest fare of a subway or private railway. */
const RAILWAY_ENTRY_YEN = 160;

/** Returns the adult fare from the first stop of `line` to `stop`. */
function findFareYen(line: Line, stop: StopRecord): number | null {
  const fromStationId = line.stops[0]!.stationId;
  const rides = buildRides({ serviceId: getLineServiceId(line), fromStationId, toStationId: stop.stationId });
  const fare = rides && priceBaseFares(rides, { date: FARES_AS_OF, seat: 'unreserved' });
  return fare?.kind === 'priced' ? sumBy(fare.parts, ({ adult }) => adult.yen) : null;
}

/** Fits a rate to the fare of the longest ride on the line. */
const fitFareRate = memoizeByIdentity((line: Line): FareRate => {
  if (line.forwardSections[0]!.operator.group === 'jr') return TYPICAL_FARE_RATE;

  const farthestStop = line.stops.at(line.isLoop ? Math.floor(line.stops.length / 2) : -1)!;
  const yen = findFareYen(line, farthestStop);
  if (yen === null) return TYPICAL_FARE_RATE;
  const entryYen = isPaidPerRide(line) ? yen : Math.min(yen, RAILWAY_ENTRY_YEN);
  return { entryYen, yenPerKm: (yen - entryYen) / (farthestStop.tenthsKm / 10) };
});

/** It only guides the search for a cheap route. */
export const estimateFareRate: FareRateEstimator = (line, stops) => {
  if (!line.link) return fitFareRate(line);
  const fare = stops && findLinkFare(line.link, stops[0]!.stationId, stops[1]!.stationId);
  return { entryYen: fare?.revisions[0]!.adultYen ?? 0, yenPerKm: 0 };
};

/** Typical reserved-seat surcharges. `entryYen` is paid once for trains that share a ticket, and `rideYen` for each. */
const SURCHARGE_RATES = {
  none: { entryYen: 0, rideYen: 0, yenPerKm: 0 },
  shinkansen: { entryYen: 1900, rideYen: 0, yenPerKm: 7 },
  fastShinkansen: { entryYen: 1900, rideYen: 300, yenPerKm: 7 },
  jrExpress: { entryYen: 0, rideYen: 1000, yenPerKm: 8 },
  privateExpress: { entryYen: 0, rideYen: 450, yenPerKm: 8 },
};

const FAST_SHINKANSEN_TRAIN_IDS = ['nozomi', 'mizuho', 'hayabusa', 'komachi'];

export function estimateSurchargeRate({ service: { kind, trainId }, forwardSections }: Pattern) {
  if (trainId === null) return SURCHARGE_RATES.none;
  if (FAST_SHINKANSEN_TRAIN_IDS.includes(trainId)) return SURCHARGE_RATES.fastShinkansen;
  if (kind === 'shinkansen') return SURCHARGE_RATES.shinkansen;
  return forwardSections[0]!.operator.group === 'jr' ? SURCHARGE_RATES.jrExpress : SURCHARGE_RATES.privateExpress;
}
