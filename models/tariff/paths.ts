/** `edges[i]` joins `stationIds[i]` and `stationIds[i + 1]`. Edges have no direction. */
export interface Path<Edge> {
  stationIds: string[];
  edges: Edge[];
}

/** Returns the station id at `index`. A negative `index` counts from the end. */
export function getPathStationId(path: Path<unknown>, index: number): string {
  const stationId = path.stationIds.at(index);
  if (stationId === undefined) throw new Error(`Path has no station at index ${index}`);
  return stationId;
}

/** Returns the part of `path` between two station indexes, inclusive. */
export function slicePath<Edge>(path: Path<Edge>, firstIndex: number, lastIndex = path.edges.length): Path<Edge> {
  return {
    stationIds: path.stationIds.slice(firstIndex, lastIndex + 1),
    edges: path.edges.slice(firstIndex, lastIndex),
  };
}

/** `second` must start at the station where `first` ends. */
export function joinPaths<Edge>(first: Path<Edge>, second: Path<Edge>): Path<Edge> {
  return { stationIds: first.stationIds.concat(second.stationIds.slice(1)), edges: first.edges.concat(second.edges) };
}

export function reversePath<Edge>(path: Path<Edge>): Path<Edge> {
  return { stationIds: path.stationIds.slice().reverse(), edges: path.edges.slice().reverse() };
}

/** Lists the stations at which `path` turns back. */
export function listTurnStationIds({ stationIds }: Path<unknown>): string[] {
  return stationIds.slice(1, -1).filter((_stationId, index) => stationIds[index] === stationIds[index + 2]);
}

/** True if `path` returns to the previous station right after the one at `index`. */
export function turnsBackAt({ stationIds }: Path<unknown>, index: number): boolean {
  return index > 0 && stationIds[index - 1] === stationIds[index + 1];
}
