import type { BilingualName } from './i18n';

/** Neither name alone is unique: Sakura is a train and a station, and 大山 is Daisen and Oyama. */
export function getNameId({ nameEn, nameJa }: BilingualName): string {
  return `${nameEn} / ${nameJa}`;
}
