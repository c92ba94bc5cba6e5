import trainFiles from '@/assets/content/trains';
import type { Ride } from '@/models/routing/types';
import { getRequired, indexById } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import type { Train } from './records';

const getTrainsById = createLazyGetter(() => indexById<Train>(trainFiles));

/** Returns undefined for a ride without a surcharge. */
export function findTrain({ service }: Ride): Train | undefined {
  return service.trainId === null ? undefined : getRequired(getTrainsById(), service.trainId);
}

export function isOnTrain({ service }: Ride, trainIds: readonly string[]): boolean {
  return service.trainId !== null && trainIds.includes(service.trainId);
}
