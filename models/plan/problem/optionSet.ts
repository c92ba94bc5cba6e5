import { PREFERENCES } from '@/constants/tripOptions';
import { weighCost } from '@/models/plan/costs';
import { allowsChange } from '@/models/plan/routeChanges';
import { getOrInsert } from '@/utils/lazy';

import type { Need, Option } from './types';

/** True if `option` has the needs of `other`, and is at least as good under every preference that allows `other`. */
function dominates(option: Option, other: Option): boolean {
  return (
    option.yen <= other.yen &&
    option.needs.length === other.needs.length &&
    option.needs.every((need) => other.needs.includes(need)) &&
    PREFERENCES.every(
      (preference) =>
        !allowsChange(preference, other.routeChange) ||
        (allowsChange(preference, option.routeChange) && weighCost(option, preference) <= weighCost(other, preference)),
    )
  );
}

/** Holds the options of one leg that no other dominates. Of two equal options, the first is kept. */
export function createOptionSet() {
  const options = new Set<Option>();
  const optionsByLastNeed = new Map<Need | undefined, Option[]>();

  function addOption(option: Option): void {
    const rivals = getOrInsert(optionsByLastNeed, option.needs.at(-1), () => []);
    if (rivals.some((rival) => dominates(rival, option))) return;
    for (const rival of rivals) if (dominates(option, rival)) options.delete(rival);
    rivals.push(option);
    options.add(option);
  }

  return { addOption, listOptions: () => [...options] };
}
