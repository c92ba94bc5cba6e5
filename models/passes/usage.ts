import type { IsoDate } from '@/utils/dates';

import { isPass } from './catalog';
import type { Entitlement } from './types';

/** What has been used of a product's limits. The one ride of a one-way ticket counts as outbound. */
export interface Usage {
  reservations: number;
  outboundRides: number;
  inboundRides: number;
  /** Distinct. Recorded only for a pass with `maxTravelDays`. */
  travelDates: readonly IsoDate[];
}

export const NO_USAGE: Usage = { reservations: 0, outboundRides: 0, inboundRides: 0, travelDates: [] };

export const DIRECTION_USAGES = {
  outbound: { ...NO_USAGE, outboundRides: 1 },
  inbound: { ...NO_USAGE, inboundRides: 1 },
};

/**
 * A round trip is sold where it starts, so the outbound ride comes first. Only a pass that is already bought may have
 * forgone it.
 */
function isAllowed(entitlement: Entitlement, usage: Usage, isBought: boolean): boolean {
  const { reservations, outboundRides, inboundRides, travelDates } = usage;
  if (outboundRides > 1 || inboundRides > 1) return false;
  if (inboundRides > outboundRides && !(isPass(entitlement) && isBought)) return false;
  if (!isPass(entitlement)) return true;
  return (
    reservations <= (entitlement.reservations?.limit ?? Infinity) &&
    travelDates.length <= (entitlement.maxTravelDays ?? Infinity)
  );
}

/** Returns the usage of one purchase after `added`, or null if `entitlement` does not allow it. */
export function addUsage(
  entitlement: Entitlement,
  used: Usage,
  added: Usage,
  { isBought }: { isBought: boolean },
): Usage | null {
  if (added === NO_USAGE) return used;
  if (added.outboundRides > 0 && used.inboundRides > 0) return null;
  const usage = {
    reservations: used.reservations + added.reservations,
    outboundRides: used.outboundRides + added.outboundRides,
    inboundRides: used.inboundRides + added.inboundRides,
    travelDates: used.travelDates.concat(added.travelDates.filter((date) => !used.travelDates.includes(date))),
  };
  return isAllowed(entitlement, usage, isBought) ? usage : null;
}

export function getUsageKey(usage: Usage): string {
  if (usage === NO_USAGE) return '';
  return `${usage.reservations} ${usage.outboundRides} ${usage.inboundRides} ${usage.travelDates}`;
}
