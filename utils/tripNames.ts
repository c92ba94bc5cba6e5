import { MAX_NAME_LENGTH } from '@/constants/limits';

import { i18n } from './i18n';

function formatCopySuffix(copyNumber: number): string {
  return ` ${copyNumber === 1 ? i18n._('(copy)') : i18n._('(copy {copyNumber})', { copyNumber })}`;
}

/** Returns the copy suffix that `name` ends with, or the empty string. */
function getCopySuffix(name: string): string {
  const lastNumber = Number(name.match(/\d+/g)?.at(-1) ?? 1);
  return [1, lastNumber].map(formatCopySuffix).find((suffix) => name.endsWith(suffix)) ?? '';
}

function removeCopySuffix(name: string): string {
  return name.slice(0, name.length - getCopySuffix(name).length);
}

/** Truncates `name` where `suffix` would take it over the length limit. */
function replaceCopySuffix(name: string, suffix: string): string {
  return [...removeCopySuffix(name)].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}

/** Returns "Spring (copy)", "Spring (copy 2)" and so on: the first that is unused. */
export function createCopyName(name: string, usedNames: ReadonlySet<string>): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const copyName = replaceCopySuffix(name, formatCopySuffix(copyNumber));
    if (!usedNames.has(copyName)) return copyName;
  }
}

/** Says whether `createCopyName` can give `copyName` for `name`, or `copyName` is `name` without its suffix. */
export function isCopyName(copyName: string, name: string): boolean {
  return copyName === replaceCopySuffix(name, getCopySuffix(copyName));
}

/** Returns the name of a trip whose own name is damaged. */
export function getRecoveredTripName(): string {
  return i18n._('Recovered trip');
}
