import type { Line } from '@/models/content/types';
import { mayHoldOnLine } from '@/models/passes/areas';
import { PASSES } from '@/models/passes/catalog';
import { getPassFilter } from '@/models/passes/coverage';
import type { Pass } from '@/models/passes/types';
import { acceptNone } from '@/models/routing/filters';
import {
  createPreferredRouteFinder,
  type PreferredRouteQuery,
  searchWideScope,
} from '@/models/routing/preferredRoutes';
import { listDistinctRoutes } from '@/models/routing/routes';
import type { Scope } from '@/models/routing/scope';
import type { RideFilter, Route } from '@/models/routing/types';
import { memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { searchCandidates } from './candidates';

const getFilter = memoizeByIdentity((pass: Pass): RideFilter => {
  const isFree = getPassFilter(pass);
  const filter: RideFilter = (service, section) => isFree(service, section);
  filter.mayAcceptLine = (line) => mayHoldOnLine(pass, line);
  return filter;
});

const listLineFilters = memoizeByIdentity((line: Line) =>
  PASSES.filter((pass) => mayHoldOnLine(pass, line)).map(getFilter),
);

/** Returns the scope in which each pass's route is sought. In a city, the search for the usual ways has found it. */
export function* searchPassScope(query: PreferredRouteQuery): Task<Scope> {
  const { passScope } = yield* searchCandidates(query);
  return passScope ?? (yield* searchWideScope(query));
}

/** Lists the routes that make the most of any one pass. */
export function* searchPassRoutes(query: PreferredRouteQuery): Task<Route[]> {
  const scope = yield* searchPassScope(query);
  yield;
  const findPreferredRoute = createPreferredRouteFinder(query, scope);
  const lines = new Set(scope.flatMap(({ directedRun }) => directedRun.run.pattern.lines));
  // `acceptNone` stands for all the passes that hold nowhere in the scope.
  const filters = new Set([acceptNone].concat(...[...lines].map(listLineFilters)));
  const routes = new Set<Route | null>();
  for (const filter of filters) {
    yield;
    routes.add(findPreferredRoute(filter));
  }
  return listDistinctRoutes([...routes]);
}
