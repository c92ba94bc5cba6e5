import { listHops, replaceStays } from '@/models/itinerary/buildItinerary';
import { findOverloadedDays } from '@/models/itinerary/overloadedDays';
import { getPlaceKey } from '@/models/itinerary/stops';
import { isBookedLeg } from '@/models/itinerary/tripEdit';
import type { Connection, Itinerary, Stay } from '@/models/itinerary/types';
import type { Task } from '@/utils/task';

type DatedPair = Pick<Connection, 'from' | 'to' | 'date'>;

const formatBookingKey = ({ from, to, date }: DatedPair) => `${getPlaceKey(from)} ${getPlaceKey(to)} ${date}`;

const formatOwnFareKey = ({ from, to }: DatedPair) => [getPlaceKey(from), getPlaceKey(to)].sort().join();

/** Lists what no suggestion may change: a booked train or flight keeps its date, and another own fare its places. */
function listCommitmentKeys({ connections }: Itinerary): string[] {
  return connections
    .flatMap((connection) => {
      if (connection.legs.some(isBookedLeg)) return formatBookingKey(connection);
      return connection.legs.some(({ kind }) => kind === 'own_fare') ? formatOwnFareKey(connection) : [];
    })
    .sort();
}

/**
 * Returns a function that gives `itinerary` other stays. Its result is null if they change a commitment or the last
 * day of travel, or overload a further day.
 */
export function createVariantBuilder(itinerary: Itinerary): (stays: readonly Stay[]) => Task<Itinerary | null> {
  const commitmentKeys = listCommitmentKeys(itinerary);
  const overloadedDayCount = findOverloadedDays(itinerary.legs).size;

  return function* buildVariant(stays) {
    // A lost commitment shows before the new hops are routed. A new own fare shows only afterwards.
    const hops = listHops(stays, itinerary.startDate);
    const hopKeys = new Set(hops.flatMap((hop) => [formatBookingKey(hop), formatOwnFareKey(hop)]));
    yield;
    if (!commitmentKeys.every((key) => hopKeys.has(key))) return null;

    const changed = yield* replaceStays(itinerary, stays);
    const isAllowed =
      changed.legs.at(-1)?.date === itinerary.legs.at(-1)?.date &&
      listCommitmentKeys(changed).join() === commitmentKeys.join() &&
      findOverloadedDays(changed.legs).size <= overloadedDayCount;
    return isAllowed ? changed : null;
  };
}
