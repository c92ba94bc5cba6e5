import { getIcAreas } from './jr/icAreas';
import { getSuburbanAreas } from './jr/suburbanAreas';
import { getTrackGraph } from './jr/track';

/** Lists short tasks that build the largest indexes that pricing a route would otherwise build. */
export function listTariffWarmUpTasks(): (() => void)[] {
  return [getTrackGraph, () => getSuburbanAreas().forEach((area) => area.getGraph()), getIcAreas];
}
