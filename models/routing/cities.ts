import { getStation } from '@/models/content/network';
import { groupBy } from '@/utils/collections';

import type { Node } from './graph';

/** A cell is about 10 km square. */
const CELLS_PER_DEGREE = 10;
const MIN_CITY_CELL_NODE_COUNT = 6;

function getCellKey({ platforms }: Node): string {
  const { lat, lon } = getStation(platforms.stationId);
  return `${Math.floor(lat * CELLS_PER_DEGREE)} ${Math.floor(lon * CELLS_PER_DEGREE)}`;
}

const hasExpress = ({ departures, platforms }: Node) =>
  platforms.fareSystemId === 'jr' && departures.some((call) => call.directedRun.run.pattern.service.hasSurcharge);

/** Lists the nodes at which no express calls, in the areas that are dense with interchanges. */
export function listMinorCityNodes(nodes: readonly Node[]): Node[] {
  return [...groupBy(nodes, getCellKey).values()]
    .filter((cellNodes) => cellNodes.length >= MIN_CITY_CELL_NODE_COUNT)
    .flat()
    .filter((node) => !node.interchange.some(hasExpress));
}
