import { stationHints } from '@/models/content/loader/places';
import { getNetwork, getStation } from '@/models/content/network';
import type { Line, Station } from '@/models/content/types';
import { getRequired } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import { findCity, getPrefecture } from './cities';
import type { PlaceName, StationLine, StationSummary } from './types';

export const COMMON_STATION_IDS = [
  'tokyo',
  'shinjuku',
  'kyoto',
  'osaka',
  'shin-osaka',
  'narita-airport-terminal-1',
  'haneda-airport-terminal-3',
  'kansai-airport',
  'hiroshima',
  'nara',
  'shibuya',
  'asakusa',
  'namba',
  'miyajima-pier',
  'hakone-yumoto',
  'kanazawa',
];

export const isShinkansenLine = (line: Line) => line.mode === 'shinkansen' || line.mode === 'mini_shinkansen';

/** Returns the operator where the line's name leaves it out: "JR Nara Line", "Toei Oedo Line". */
function getDisplayedOperator(line: Line): StationLine['operator'] {
  const operator = getRequired(getNetwork().operators, line.operatorId);
  if (operator.group === 'subway') return operator;
  return operator.group === 'jr' && !isShinkansenLine(line) && !line.nameEn.startsWith('JR') ? 'jr' : null;
}

function listStationLines(station: Station): StationLine[] {
  return station.lines
    .filter((line, index, lines) => lines.findIndex(({ nameEn }) => nameEn === line.nameEn) === index)
    .sort((first, second) => Number(isShinkansenLine(second)) - Number(isShinkansenLine(first)))
    .map((line) => ({
      line,
      operator: getDisplayedOperator(line),
      color: line.color,
      number: line.stops.find((stop) => stop.stationId === station.id)?.number ?? null,
    }));
}

function listLocalities(station: Station): PlaceName[] {
  const city = findCity(station);
  const prefecture = getPrefecture(station);
  if (!city) return [prefecture];
  return city.nameEn === station.prefecture ? [city] : [city, prefecture];
}

export const getStationSummary = memoizeByIdentity((station: Station): StationSummary => ({
  station,
  localities: listLocalities(station),
  lines: listStationLines(station),
  hint: stationHints[station.id] ?? null,
}));

/** Lists the stations to offer before anything is typed. */
export function listCommonStations(): StationSummary[] {
  return COMMON_STATION_IDS.map((stationId) => getStationSummary(getStation(stationId)));
}
