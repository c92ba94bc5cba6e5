import { t } from '@lingui/core/macro';

import { MAX_LEGS_PER_TRIP, MAX_TRIP_COUNT } from '@/constants/limits';
import type { Refusal } from '@/models/store/types';

export function describeRefusal({ reason }: Refusal): string {
  switch (reason) {
    case 'trip_missing':
      return t`This trip has been deleted.`;
    case 'leg_missing':
      return t`This leg has been deleted.`;
    case 'too_many_trips':
      return t`You can keep up to ${MAX_TRIP_COUNT} trips. Delete a trip you no longer need, then try again.`;
    case 'too_many_legs':
      return t`A trip can have up to ${MAX_LEGS_PER_TRIP} legs. Delete a leg, or start another trip.`;
    case 'data_too_large':
      return t`Tabifare has no room for more. Delete a trip you no longer need, then try again.`;
  }
}
