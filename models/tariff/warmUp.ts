import type { Task } from '@/utils/task';

import { getIcAreas } from './jr/icAreas';
import { getSuburbanAreas } from './jr/suburbanAreas';
import { getTrackGraph } from './jr/track';

/** Builds, in short steps, the largest indexes that pricing a route would otherwise build. */
export function* prepareTariffs(): Task<void> {
  yield* getTrackGraph.prepare();
  for (const area of getSuburbanAreas()) {
    yield;
    area.getGraph();
  }
  yield;
  getIcAreas();
}
