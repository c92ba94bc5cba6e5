import { getGraph } from './graph';
import type { RideFilter, Route, Service } from './types';
import { createLazyGetter } from '@/utils/lazy';

/** The fastest shinkansen west of Tokyo, which the national pass does not cover. */
export function isNozomiOrMizuho({ trainId }: Service): boolean {
  return trainId === 'nozomi' || trainId === 'mizuho';
}

/** What a recommended route may ride. */
export const isUsualService: RideFilter = (service) => !isNozomiOrMizuho(service);

export function ridesNozomiOrMizuho({ rides }: Route): boolean {
  return rides.some((ride) => isNozomiOrMizuho(ride.service));
}

export const getNozomiAndMizuhoRuns = createLazyGetter(() =>
  getGraph().directedRuns.filter(({ run }) => isNozomiOrMizuho(run.pattern.service)),
);
