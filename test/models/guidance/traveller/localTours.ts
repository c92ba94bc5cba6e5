import * as fc from 'fast-check';

import { getNetwork } from '@/models/content/network';
import { findSegments } from '@/models/segments';

import { isInArea } from './products';

const STOP_COUNT = 4;

/** Returns a day's tour of random stops in the area of `pass`, from and to the start of its round trip if it has one. */
export function buildLocalTour(pass, date, seed) {
  const areaStationIds = [...getNetwork().lines.values()]
    .flatMap((line) => line.forwardSections)
    .filter((section) => isInArea(pass.area, section))
    .flatMap(({ fromStationId, toStationId }) => [fromStationId, toStationId]);
  const stopIds = fc.sample(fc.noBias(fc.constantFrom(...areaStationIds)), { seed, numRuns: STOP_COUNT });
  const homeId = pass.roundTrip?.[0].stationIds[0] ?? areaStationIds[0];
  const stationIds = [homeId, ...stopIds, homeId];
  return stationIds.slice(1).flatMap((toStationId, index) => {
    const fields = { fromStationId: stationIds[index], toStationId, date, seat: 'reserved' };
    const { choices } = findSegments({ ...fields, traveller: 'adult' });
    return choices ? { ...fields, kind: 'route', segmentId: choices[0].segment.id } : [];
  });
}
