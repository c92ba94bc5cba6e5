import { getStation } from '@/models/content/network';
import { getOrInsert } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import type { Node } from './graph';

/** A cell is about 10 km square. */
const CELLS_PER_DEGREE = 10;
const MIN_CITY_CELL_NODE_COUNT = 6;

function formatCellKey({ platforms }: Node): string {
  const { lat, lon } = getStation(platforms.stationId);
  return `${Math.floor(lat * CELLS_PER_DEGREE)} ${Math.floor(lon * CELLS_PER_DEGREE)}`;
}

function hasJrExpress({ platforms, departures }: Node): boolean {
  return (
    platforms.fareSystemId === 'jr' && departures.some((call) => call.directedRun.run.pattern.service.hasSurcharge)
  );
}

/** Sets `isMinor` on the nodes of each area that is dense with them, except where a JR express calls. */
export function* markMinorNodes(nodes: readonly Node[]): Task<void> {
  const nodesByCell = new Map<string, Node[]>();
  for (const node of nodes) {
    getOrInsert(nodesByCell, formatCellKey(node), (): Node[] => []).push(node);
    yield;
  }
  for (const cellNodes of nodesByCell.values()) {
    if (cellNodes.length < MIN_CITY_CELL_NODE_COUNT) continue;
    for (const node of cellNodes) node.isMinor = !node.interchange.some(hasJrExpress);
    yield;
  }
}
