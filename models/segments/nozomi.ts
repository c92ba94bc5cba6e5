import type { Route, Service } from '@/models/routing/types';

/** The fastest shinkansen west of Tokyo, which the national pass does not cover. */
export function isNozomiOrMizuho({ trainId }: Service): boolean {
  return trainId === 'nozomi' || trainId === 'mizuho';
}

export function ridesNozomiOrMizuho({ rides }: Route): boolean {
  return rides.some((ride) => isNozomiOrMizuho(ride.service));
}
