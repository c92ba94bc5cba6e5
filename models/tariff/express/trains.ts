import { trains } from '@/models/content/loader/surcharges';
import type { Train } from '@/models/content/schemas/surcharges';
import type { Ride } from '@/models/routing/types';
import { getRequired, indexById } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

const getTrainsById = createLazyGetter(() => indexById(trains));

/** Returns undefined for a ride without a surcharge. */
export function findTrain({ service }: Ride): Train | undefined {
  return service.trainId === null ? undefined : getRequired(getTrainsById(), service.trainId);
}

export function isOnTrain({ service }: Ride, trainIds: readonly string[]): boolean {
  return service.trainId !== null && trainIds.includes(service.trainId);
}
