import type { Section } from '@/models/content/types';
import { getValidityLookup, listLinePasses } from '@/models/passes/areas';
import { COVER_LEVELS, getServiceLevel } from '@/models/passes/coverage';
import type { Pass } from '@/models/passes/types';
import type { Run } from '@/models/routing/runs';
import type { TimedScope } from '@/models/routing/timedScope';
import type { RunFares } from '@/models/routing/tradeOffs';
import { getOrInsert, memoizeByIdentity, memoizeByValue } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { buildRunFares, getSingleFares, listHops } from './runFares';

/** What can pay for rides ahead of a leg. A stopover ticket pays JR's base fares. */
type Prepayment = Pass | 'stopover_ticket';

const RUNS_PER_STEP = 10;

const isJrSection = ({ operator }: Section) => operator.group === 'jr';

// Most passes cover a run whole or not at all, so they share these.
const getFreeFares = memoizeByValue((stopCount: number): RunFares => {
  const zeros = new Array<number>(stopCount).fill(0);
  return { startYen: zeros, endYen: zeros, entryYen: zeros };
});

/** Returns what remains of a run's single fares with each prepayment that pays for any of it. */
export const getPrepaidFares = memoizeByIdentity((run: Run): ReadonlyMap<Prepayment, RunFares> => {
  const { service, lines } = run.pattern;
  const hops = listHops(run);
  const prepaidFares = new Map<Prepayment, RunFares>();
  const faresByLevels = new Map<string, RunFares>();
  function addPrepayment(prepayment: Prepayment, level: number, isValid: (section: Section) => unknown) {
    const levels = hops.map(({ sections }) => (sections.every(isValid) ? level : COVER_LEVELS.none));
    if (level === COVER_LEVELS.none || !levels.includes(level)) return;
    const fares =
      Math.min(...levels) >= COVER_LEVELS.full
        ? getFreeFares(run.stops.length)
        : getOrInsert(faresByLevels, levels.join(''), () => buildRunFares(hops, levels));
    prepaidFares.set(prepayment, fares);
  }

  const ticketLevel = service.hasSurcharge ? COVER_LEVELS.baseFare : COVER_LEVELS.full;
  if (service.mode === 'rail') addPrepayment('stopover_ticket', ticketLevel, isJrSection);
  for (const pass of new Set(lines.flatMap(listLinePasses))) {
    addPrepayment(pass, getServiceLevel(pass, service, 'unreserved'), getValidityLookup(pass));
  }
  return prepaidFares;
});

/** Lists one of each group of prepayments that pay for the same rides of `scope`, and none that pays for no ride. */
export function* listDistinctPrepayments(scope: TimedScope): Task<Prepayment[]> {
  const keys = new Map<Prepayment, string>();
  for (let index = 0; index < scope.runs.length; index++) {
    if (index % RUNS_PER_STEP === 0) yield;
    const { run, edges } = scope.runs[index]!;
    const stopIndexes = edges.flatMap(({ ride }) => [ride!.fromStopIndex, ride!.toStopIndex]);
    const firstIndex = Math.min(...stopIndexes);
    const lastIndex = Math.max(...stopIndexes);
    const singleFares = getSingleFares(run);
    const singleYen = singleFares.startYen[firstIndex]! + singleFares.endYen[lastIndex]!;
    getPrepaidFares(run).forEach(({ startYen, endYen }, prepayment) => {
      const yen = startYen[firstIndex]! + endYen[lastIndex]!;
      if (yen !== singleYen) keys.set(prepayment, `${keys.get(prepayment) ?? ''} ${run.index}:${yen}`);
    });
  }
  return [...new Map(Array.from(keys, ([prepayment, key]) => [key, prepayment])).values()];
}
