import { t } from '@lingui/core/macro';

import { i18n } from '@/utils/i18n';

/** Formats a distance no more precisely than a phone's position warrants: "350 m", "2.4 km", "9,560 km". */
export function formatDistance(distanceKm: number): string {
  const meters = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (meters < 1000) return t`${meters} m`;
  const kilometers = i18n.number(distanceKm, { maximumFractionDigits: distanceKm < 10 ? 1 : 0 });
  return t`${kilometers} km`;
}

/** Formats an upper bound, rounded up to the next 100 m below a kilometre and to the next kilometre above. */
export function formatMaxDistance(distanceKm: number): string {
  return formatDistance(distanceKm < 1 ? Math.ceil(distanceKm * 10) / 10 : Math.ceil(distanceKm));
}
