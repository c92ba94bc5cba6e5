import { i18n } from './i18n';

/** Formats a duration: "45 min", "2 h", "2 h 36 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) return i18n._('{minutes} min', { minutes });
  return minutes === 0 ? i18n._('{hours} h', { hours }) : i18n._('{hours} h {minutes} min', { hours, minutes });
}

/** Formats names as a list: "Tokyo", "Tokyo and Kyoto", "Tokyo, Kyoto and Osaka". Hermes has no Intl.ListFormat. */
export function formatList(names: readonly string[]): string {
  if (names.length < 2) return names.join('');
  const leadingNames = names.slice(0, -1).reduce((first, second) => i18n._('{first}, {second}', { first, second }));
  return i18n._('{leadingNames} and {lastName}', { leadingNames, lastName: names.at(-1) });
}
