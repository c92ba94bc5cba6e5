import { MAX_NAME_LENGTH } from '@/constants/limits';
import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { DEFAULT_SEATS } from '@/constants/tripOptions';
import { getStation } from '@/models/content/network';
import { getCityName } from '@/models/content/search/cities';
import { findSegments } from '@/models/segments';

import { findBestWindow } from './bestWindow';
import { judgeTrip } from './judgement';
import { priceLeg } from './legPricing';
import { type Journey, listJourneys } from './stops';
import type { LegDraft, QuickAssumptions, QuickTrip, Stop, TripSettings } from './types';

/** Returns a leg on the recommended route, or null if `journey` has no priced route. */
function draftLeg(journey: Journey, { passClass }: QuickAssumptions): LegDraft | null {
  const { fromStationId, toStationId, date } = journey;
  const seat = DEFAULT_SEATS[passClass];
  const search = findSegments({ fromStationId, toStationId, date, seat, passClass, traveller: 'adult' });
  return search.kind === 'found' ? { ...journey, kind: 'route', segmentId: search.choices[0].segment.id, seat } : null;
}

/** Routes and judges an itinerary of stops, at its best pass length and start date. */
export function buildQuickTrip(stops: readonly Stop[], assumptions: QuickAssumptions): QuickTrip {
  const legs: LegDraft[] = [];
  for (const journey of listJourneys(stops, assumptions.startDate)) {
    const leg = draftLeg(journey, assumptions);
    if (!leg) {
      return {
        kind: 'no_route',
        fromName: getStation(journey.fromStationId).nameEn,
        toName: getStation(journey.toStationId).nameEn,
      };
    }
    legs.push(leg);
  }

  const defaults: TripSettings = { ...TRIP_DEFAULTS, ...assumptions };
  const legPrices = legs.map((leg) => priceLeg(leg, assumptions));
  const { passDays, passStartDate } =
    findBestWindow(
      defaults,
      legPrices.filter((leg) => leg.kind === 'priced'),
    ) ?? defaults;
  const settings = { ...defaults, passDays, passStartDate };
  return { kind: 'routed', settings, legs, result: judgeTrip(settings, legPrices) };
}

/** Names a trip after its first cities: "Tokyo, Kyoto, Hiroshima and Osaka". */
export function suggestTripName(stops: readonly Stop[]): string {
  const stations = stops.map((stop) => getStation(stop.stationId)).filter((station) => station.area !== 'airports');
  const cityNames = [...new Set(stations.map(getCityName))];
  if (cityNames.length <= 1) return cityNames[0] ?? 'Japan';

  const fullName = `${cityNames.slice(0, -1).join(', ')} and ${cityNames.at(-1)}`;
  return fullName.length <= MAX_NAME_LENGTH
    ? fullName
    : `${cityNames.slice(0, 2).join(', ')} and ${cityNames.length - 2} more`;
}
