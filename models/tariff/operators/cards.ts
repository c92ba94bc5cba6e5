import { getStation } from '@/models/content/network';
import type { RideGroup } from '@/models/tariff/rideGroups';
import type { IcRefusal } from '@/models/tariff/types';

import { getTariff } from './tariffs';

const listEndIds = ({ firstRide, lastRide }: RideGroup) => [firstRide.fromStationId, lastRide.toStationId];

/** Returns why an IC card cannot pay for a journey on an operator other than JR, or undefined if it can. */
export function findOperatorIcRefusal(journey: RideGroup): IcRefusal | undefined {
  const { acceptsIc, name, nonIcStationIds } = getTariff(journey.firstRide);
  if (!acceptsIc) return { kind: 'operator', tariffName: name };
  const stationId = listEndIds(journey).find((id) => nonIcStationIds?.includes(id));
  return stationId ? { kind: 'no_reader', station: getStation(stationId) } : undefined;
}

/** For a journey on an operator other than JR. */
export function acceptsBankCard(journey: RideGroup): boolean {
  const { bankCards } = getTariff(journey.firstRide);
  if (!bankCards) return false;
  const { onlyStationIds, exceptStationIds } = bankCards;
  return listEndIds(journey).every((id) => (onlyStationIds?.includes(id) ?? true) && !exceptStationIds?.includes(id));
}
