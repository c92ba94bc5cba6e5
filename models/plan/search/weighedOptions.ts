import type { Preference } from '@/constants/tripOptions';
import { weighCost } from '@/models/plan/costs';
import type { Need, Option, Problem } from '@/models/plan/problem/types';
import { allowsChange } from '@/models/plan/routeChanges';
import type { Task } from '@/utils/task';

export interface WeighedOption {
  option: Option;
  cost: number;
}

/**
 * Lists, by leg index, the options that `preference` allows: the cheapest without needs, and then each cheaper one whose
 * needs something on offer can meet.
 */
export function* listWeighedLegs(problem: Problem, preference: Preference): Task<WeighedOption[][]> {
  const isOffered = new Array<boolean>(problem.rights.length).fill(false);
  for (const { rights } of problem.offers) for (const { index } of rights) isOffered[index] = true;
  for (const { right } of problem.tickets?.journeys ?? []) isOffered[right.index] = true;
  const canMeet = ({ rights }: Need) => rights.some(({ index }) => isOffered[index]);

  const legs: WeighedOption[][] = [];
  for (const legOptions of problem.options) {
    const options: WeighedOption[] = [];
    let plainCost = Infinity;
    for (const option of legOptions) {
      const cost = weighCost(option, preference);
      if (cost >= plainCost || !allowsChange(preference, option.routeChange) || !option.needs.every(canMeet)) continue;
      if (option.needs.length > 0) options.push({ option, cost });
      else {
        options[0] = { option, cost };
        plainCost = cost;
      }
    }
    legs.push(options);
    yield;
  }
  return legs;
}
