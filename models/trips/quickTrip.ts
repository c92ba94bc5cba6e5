import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { DEFAULT_SEATS } from '@/constants/tripOptions';
import { getStation } from '@/models/content/network';
import { getLocality } from '@/models/content/search/cities';
import type { PlaceName } from '@/models/content/search/types';
import { findSegments } from '@/models/segments';
import { runTask } from '@/utils/task';

import { evaluatePlan } from './evaluation/evaluatePlan';
import { type Journey, listJourneys } from './stops';
import type { LegDraft, QuickAssumptions, QuickTrip, Stop, TripSettings } from './types';
import { findCheapestFix, listBestWindows } from './verdict/windows';

/** Returns a leg on the recommended route, or null if `journey` has no priced route. */
function draftLeg(journey: Journey, { passClass }: QuickAssumptions): LegDraft | null {
  const { fromStationId, toStationId, date } = journey;
  const seat = DEFAULT_SEATS[passClass];
  const search = findSegments({ fromStationId, toStationId, date, seat, traveller: 'adult' });
  return search.kind === 'found' ? { ...journey, kind: 'route', segmentId: search.choices[0].segment.id, seat } : null;
}

/** Routes an itinerary of stops, and picks the national pass's best length and start date. */
export function buildQuickTrip(stops: readonly Stop[], assumptions: QuickAssumptions): QuickTrip {
  const legs: LegDraft[] = [];
  for (const journey of listJourneys(stops, assumptions.startDate)) {
    const leg = draftLeg(journey, assumptions);
    if (!leg) {
      return {
        kind: 'no_route',
        from: getStation(journey.fromStationId),
        to: getStation(journey.toStationId),
      };
    }
    legs.push(leg);
  }

  const defaults: TripSettings = { ...TRIP_DEFAULTS, ...assumptions };
  const terms = { ...defaults, today: defaults.startDate };
  const windows = legs.length > 0 ? runTask(listBestWindows(evaluatePlan(legs, [], terms), terms)) : [];
  const settings = { ...defaults, ...findCheapestFix(windows)?.settings };
  return { kind: 'routed', settings, legs };
}

/** Lists the distinct cities of `stops`, which a trip is named after. */
export function listStopCities(stops: readonly Stop[]): PlaceName[] {
  const stations = stops.map((stop) => getStation(stop.stationId)).filter((station) => station.area !== 'airports');
  return [...new Set(stations.map(getLocality))];
}
