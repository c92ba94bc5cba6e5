import { isPass } from './catalog';
import type { Entitlement } from './types';

/** Counts of what a product limits. The one ride of a one-way ticket counts as outbound. */
export interface Usage {
  reservations: number;
  outboundRides: number;
  inboundRides: number;
}

export const NO_USAGE: Usage = { reservations: 0, outboundRides: 0, inboundRides: 0 };

export const DIRECTION_USAGES = {
  outbound: { ...NO_USAGE, outboundRides: 1 },
  inbound: { ...NO_USAGE, inboundRides: 1 },
};

/** Returns the usage of one purchase after `added`, or null if `entitlement` does not allow it. */
export function addUsage(entitlement: Entitlement, used: Usage, added: Usage): Usage | null {
  if (added === NO_USAGE) return used;
  const reservations = used.reservations + added.reservations;
  const outboundRides = used.outboundRides + added.outboundRides;
  const inboundRides = used.inboundRides + added.inboundRides;
  const isAllowed = isPass(entitlement)
    ? reservations <= (entitlement.reservations?.limit ?? Infinity)
    : inboundRides <= outboundRides;
  return isAllowed && outboundRides <= 1 && inboundRides <= 1 ? { reservations, outboundRides, inboundRides } : null;
}

export function getUsageKey(usage: Usage): string {
  return usage === NO_USAGE ? '' : `${usage.reservations} ${usage.outboundRides} ${usage.inboundRides}`;
}
