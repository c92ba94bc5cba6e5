import { searchAdvice } from '@/models/plan';
import { createPlanner } from '@/models/plan/planner';
import { runTask } from '@/utils/task';

export const findAdvice = (legs, terms) => runTask(searchAdvice(legs, terms));

/** Returns the planner's own best plan, which no runner-up can have replaced. */
export function findBestPlan(legs, terms) {
  const planner = runTask(createPlanner(legs, terms));
  return runTask(planner.solve(runTask(planner.buildFullProblem()), terms.preference));
}
