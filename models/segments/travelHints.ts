import { travelHintRecords } from '@/models/content/loader/travelHints';
import { findStation, getStation } from '@/models/content/network';
import type { TravelHintRecord } from '@/models/content/schemas/travelHints';
import type { Station } from '@/models/content/types';
import { isInYearlyPeriod } from '@/models/tariff/holidays';
import { groupBy, minBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { getDistanceKm } from '@/utils/distance';

import type { SegmentSearch, TravelHint } from './types';

export interface TravelHintQuery {
  fromStationId: string;
  toStationId: string;
  date: IsoDate;
}

const MIN_LONG_JOURNEY_MINUTES = 300;

/** How far from a city's station a journey may start or end and still go by its airports or bus terminals. */
const CATCHMENT_KM: Record<TravelHint['mode'], number> = { flight: 120, night_bus: 50, highway_bus: 50 };

/** Below this distance in a straight line, a flight is unlikely to exist or to save time. */
const MIN_FLIGHT_KM = 600;

const TYPICAL_YEN_STEP = 500;

/** Lists, for each mode, the record whose cities are nearest to the two stations. */
function listNearestRecords(from: Station, to: Station, date: IsoDate): TravelHintRecord[] {
  const getGapKm = ({ stationIds }: TravelHintRecord) =>
    Math.max(getDistanceKm(from, getStation(stationIds[0])), getDistanceKm(to, getStation(stationIds[1])));
  const records = travelHintRecords
    .filter(({ season }) => !season || isInYearlyPeriod(season, date))
    .flatMap((record): TravelHintRecord[] => [
      record,
      { ...record, stationIds: [record.stationIds[1], record.stationIds[0]] },
    ])
    .filter((record) => getGapKm(record) <= CATCHMENT_KM[record.mode]);
  return [...groupBy(records, (record) => record.mode).values()].flatMap((group) => minBy(group, getGapKm) ?? []);
}

function createHint(record: TravelHintRecord): TravelHint {
  const middleYen = (record.minYen + record.maxYen) / 2;
  return { mode: record.mode, range: record, typicalYen: Math.round(middleYen / TYPICAL_YEN_STEP) * TYPICAL_YEN_STEP };
}

/**
 * Lists the flight to mention beside `search` if nothing links the two stations or its recommended way takes over five
 * hours, and the bus if any of its ways does.
 */
export function listTravelHints(query: TravelHintQuery, search: SegmentSearch): TravelHint[] {
  const from = findStation(query.fromStationId);
  const to = findStation(query.toStationId);
  if (!from || !to) return [];

  const choices = search.kind === 'found' ? search.choices : [];
  const longChoiceIndex = choices.findIndex(({ segment }) => segment.route.minutes > MIN_LONG_JOURNEY_MINUTES);
  const suitsFlight = longChoiceIndex === 0 || (search.kind === 'no_route' && search.reason.kind === 'not_linked');
  const hints = listNearestRecords(from, to, query.date)
    .filter(({ mode }) => (mode === 'flight' ? suitsFlight : longChoiceIndex >= 0))
    .map(createHint);
  const lacksFlight =
    suitsFlight && getDistanceKm(from, to) >= MIN_FLIGHT_KM && !hints.some(({ mode }) => mode === 'flight');
  return lacksFlight ? [{ mode: 'flight', range: null, typicalYen: null }, ...hints] : hints;
}
