import { PREFERENCES } from '@/constants/tripOptions';
import { weighCost } from '@/models/plan/costs';
import { allowsChange } from '@/models/plan/routeChanges';
import { getOrInsert } from '@/utils/lazy';

import type { Need, Option } from './types';

/** A trie of options by their needs. */
interface OptionGroup {
  options: Option[];
  groupsByNextNeed: Map<Need, OptionGroup>;
}

const createGroup = (): OptionGroup => ({ options: [], groupsByNextNeed: new Map() });

/** True if `option` is at least as good as `other` under every preference that allows `other`. */
function dominates(option: Option, other: Option): boolean {
  return (
    option.yen <= other.yen &&
    PREFERENCES.every(
      (preference) =>
        !allowsChange(preference, other.routeChange) ||
        (allowsChange(preference, option.routeChange) && weighCost(option, preference) <= weighCost(other, preference)),
    )
  );
}

/** Holds the options of one leg that none with the same needs dominates. Of two equal options, the first is kept. */
export function createOptionSet() {
  const options = new Set<Option>();
  const rootGroup = createGroup();

  function addOption(option: Option): void {
    const { options: rivals } = option.needs.reduce(
      (group, need) => getOrInsert(group.groupsByNextNeed, need, createGroup),
      rootGroup,
    );
    if (rivals.some((rival) => dominates(rival, option))) return;
    for (const rival of rivals) if (dominates(option, rival)) options.delete(rival);
    rivals.push(option);
    options.add(option);
  }

  return { addOption, listOptions: () => [...options] };
}
