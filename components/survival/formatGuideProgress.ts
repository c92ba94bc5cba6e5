import { plural } from '@lingui/core/macro';

import type { Guide } from '@/models/content/survival/types';

/** Returns "5 steps" or "2 of 5 steps done". Indexes beyond the guide, from a later release's backup, do not count. */
export function formatGuideProgress({ steps }: Guide, doneStepIndexes: readonly number[]): string {
  const stepCount = steps.length;
  const doneCount = steps.filter((_, index) => doneStepIndexes.includes(index)).length;
  if (doneCount === 0) return plural(stepCount, { one: '# step', other: '# steps' });
  return plural(stepCount, { one: `${doneCount} of # step done`, other: `${doneCount} of # steps done` });
}
