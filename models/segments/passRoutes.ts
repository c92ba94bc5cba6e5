import { mayHoldOnLine } from '@/models/passes/areas';
import { PASSES } from '@/models/passes/catalog';
import { getPassFilter } from '@/models/passes/coverage';
import { acceptNone } from '@/models/routing/filters';
import type { Pattern } from '@/models/routing/patterns';
import {
  createPreferredRouteFinder,
  type PreferredRouteQuery,
  searchWideScope,
} from '@/models/routing/preferredRoutes';
import { listDistinctRoutes } from '@/models/routing/routes';
import type { Scope } from '@/models/routing/scope';
import type { Route } from '@/models/routing/types';
import { memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { searchCandidates } from './candidates';

const listPassFilters = memoizeByIdentity(({ forwardSections }: Pattern) => {
  const lines = [...new Set(forwardSections.map((section) => section.line))];
  return PASSES.filter((pass) => lines.some((line) => mayHoldOnLine(pass, line))).map(getPassFilter);
});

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
  // `acceptNone` stands for all the passes that hold nowhere in the scope.
  const filters = new Set([acceptNone]);
  for (const { directedRun } of scope)
    listPassFilters(directedRun.run.pattern).forEach((filter) => filters.add(filter));
  const routes = new Set<Route | null>();
  for (const filter of filters) {
    yield;
    routes.add(findPreferredRoute(filter));
  }
  return listDistinctRoutes([...routes]);
}
