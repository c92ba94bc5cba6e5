import { FARES_AS_OF } from '@/constants/dataVersion';
import { isPaidPerRide } from '@/models/content/links';
import type { StopRecord } from '@/models/content/schemas/network';
import type { Line } from '@/models/content/types';
import { TYPICAL_FARE_RATE } from '@/models/routing/goalCosts';
import { buildRides } from '@/models/routing/rides';
import { getLineServiceId } from '@/models/routing/serviceDefinitions';
import type { FareRateEstimator } from '@/models/routing/types';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { sumFareYen } from '@/models/tariff/fareResults';
import { memoizeByIdentity } from '@/utils/lazy';

/** About the lowest fare of a subway or private railway. */
const RAILWAY_ENTRY_YEN = 160;

/** Returns the adult fare from the first stop of `line` to `stop`. */
function findFareYen(line: Line, stop: StopRecord): number | null {
  const fromStationId = line.stops[0]!.stationId;
  const rides = buildRides({ serviceId: getLineServiceId(line), fromStationId, toStationId: stop.stationId });
  const fare = rides && priceBaseFares(rides, { date: FARES_AS_OF, seat: 'unreserved', traveller: 'adult' });
  return fare?.kind === 'priced' ? sumFareYen(fare.parts) : null;
}

/** Fits a rate to the fare of the longest ride on the line. It only guides the search for a cheap route. */
export const estimateFareRate: FareRateEstimator = memoizeByIdentity((line: Line) => {
  if (line.link) return { entryYen: line.link.fares[0]!.revisions[0]!.adultYen, yenPerKm: 0 };
  if (line.forwardSections[0]!.operator.group === 'jr') return TYPICAL_FARE_RATE;

  const farthestStop = line.stops.at(line.isLoop ? Math.floor(line.stops.length / 2) : -1)!;
  const yen = findFareYen(line, farthestStop);
  if (yen === null) return TYPICAL_FARE_RATE;
  const entryYen = isPaidPerRide(line) ? yen : Math.min(yen, RAILWAY_ENTRY_YEN);
  return { entryYen, yenPerKm: (yen - entryYen) / (farthestStop.tenthsKm / 10) };
});
