import stationHintFile from '@/assets/content/stationHints.json';
import { getNetwork, getStation } from '@/models/content/network';
import type { Line, Station } from '@/models/content/types';
import { getRequired } from '@/utils/collections';

import { getCityName } from './cities';
import type { StationLine, StationSummary } from './types';

const STATION_HINTS: Partial<Record<string, string>> = stationHintFile;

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

/** Holds at most one entry for each bundled station. */
const summaryCache = new Map<Station, StationSummary>();

export const isShinkansenLine = (line: Line) => line.mode === 'shinkansen' || line.mode === 'mini_shinkansen';

/** Adds the operator where the name leaves it out: "JR Nara Line", "Toei Oedo Line". */
function getQualifiedLineName(line: Line): string {
  const operator = getRequired(getNetwork().operators, line.operatorId);
  if (operator.group === 'subway') return `${operator.nameEn} ${line.nameEn}`;
  const needsPrefix = operator.group === 'jr' && !isShinkansenLine(line) && !line.nameEn.startsWith('JR');
  return needsPrefix ? `JR ${line.nameEn}` : line.nameEn;
}

function listStationLines(station: Station): StationLine[] {
  return [...station.lines]
    .sort((first, second) => Number(isShinkansenLine(second)) - Number(isShinkansenLine(first)))
    .map((line) => ({
      name: getQualifiedLineName(line),
      color: line.color,
      number: line.stops.find((stop) => stop.stationId === station.id)?.number ?? null,
    }))
    .filter((line, index, lines) => lines.findIndex(({ name }) => name === line.name) === index);
}

export function getStationSummary(station: Station): StationSummary {
  let summary = summaryCache.get(station);
  if (!summary) {
    const cityName = getCityName(station);
    summary = {
      station,
      locality: cityName.startsWith(station.prefecture) ? cityName : `${cityName}, ${station.prefecture}`,
      lines: listStationLines(station),
      note: STATION_HINTS[station.id] ?? null,
    };
    summaryCache.set(station, summary);
  }
  return summary;
}

/** Lists the stations to offer before anything is typed. */
export function listCommonStations(): StationSummary[] {
  return COMMON_STATION_IDS.map((stationId) => getStationSummary(getStation(stationId)));
}
