import type { Guide } from '@/models/content/survival/types';
import { formatCount } from '@/utils/text';

/** Returns "5 steps" or "2 of 5 steps done". Indexes beyond the guide, from a later release's backup, do not count. */
export function formatGuideProgress({ steps }: Guide, doneStepIndexes: readonly number[]): string {
  const doneCount = steps.filter((_, index) => doneStepIndexes.includes(index)).length;
  const stepCountText = formatCount(steps.length, 'step');
  return doneCount === 0 ? stepCountText : `${doneCount} of ${stepCountText} done`;
}
