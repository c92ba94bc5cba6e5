/** JR's network by operating distance, with a node only where lines meet or end. That is an eighth of its stations. */

import { getPatterns, getRunningTenthsKm, type Pattern, type PatternStop } from '@/models/routing/patterns';
import { type FareEdge, FareGraph } from '@/models/tariff/fareGraph';
import { createSteppedGetter } from '@/utils/steppedGetter';

/** True for the all-stops service of a JR line, and for the services of a shinkansen line, which has none. */
function isLinePattern({ record, service, link, forwardSections }: Pattern): boolean {
  const isRailService = record ? service.kind === 'shinkansen' : !link;
  return isRailService && forwardSections.every(({ operator }) => operator.group === 'jr');
}

function createEdge(pattern: Pattern, from: PatternStop, to: PatternStop): FareEdge {
  const fareTenthsKm = getRunningTenthsKm(pattern, from.offset, to.offset);
  return { fromStationId: from.stationId, toStationId: to.stationId, fareTenthsKm };
}

function* buildJunctionGraph() {
  yield* getPatterns.prepare();
  const patterns = [...getPatterns().values()]
    .filter(isLinePattern)
    .sort((first, second) => Number(second.service.hasSurcharge) - Number(first.service.hasSurcharge));
  const patternsByStationId = new Map<string, Pattern[]>();
  const nodeIds = new Set<string>();
  for (const pattern of patterns) {
    yield;
    nodeIds.add(pattern.stopIds[0]!).add(pattern.stopIds.at(-1)!);
    for (const stationId of pattern.stopIds) {
      const otherPatterns = patternsByStationId.get(stationId) ?? [];
      if (otherPatterns.length > 0) nodeIds.add(stationId);
      patternsByStationId.set(stationId, otherPatterns.concat(pattern));
    }
  }

  // It is small enough to keep the search from every node.
  const graph = new FareGraph<FareEdge>([], nodeIds.size);
  for (const pattern of patterns) {
    yield;
    const stops = pattern.stops.filter(({ stationId }) => nodeIds.has(stationId));
    graph.addEdges(stops.slice(1).map((stop, index) => createEdge(pattern, stops[index]!, stop)));
  }
  return { graph, patternsByStationId };
}

/** In `patternsByStationId`, the shinkansen come first: where the older line is another company's, it costs more. */
export const getJunctionGraph = createSteppedGetter(buildJunctionGraph);

/** Lists the edges from a station to the nearest node in each direction. A node has one edge, to itself. */
export function listEdgesToNodes(stationId: string): FareEdge[] {
  const { graph, patternsByStationId } = getJunctionGraph();
  if (graph.hasStation(stationId)) return [{ fromStationId: stationId, toStationId: stationId, fareTenthsKm: 0 }];
  const pattern = patternsByStationId.get(stationId)?.[0];
  if (!pattern) return [];
  const { stops, stopIds } = pattern;
  const stationIndex = stopIds.indexOf(stationId);
  return [-1, 1].map((step) => {
    let nodeIndex = stationIndex + step;
    while (!graph.hasStation(stopIds[nodeIndex]!)) nodeIndex += step;
    return createEdge(pattern, stops[stationIndex]!, stops[nodeIndex]!);
  });
}
