import { getStation } from '@/models/content/network';
import { addIsoDays, type IsoDate } from '@/utils/dates';

import type { Stop } from './types';

export interface Journey {
  fromStationId: string;
  toStationId: string;
  date: IsoDate;
  isReturn: boolean;
}

/** An overnight stop with the day trips that start from it. */
interface Stay {
  stationId: string;
  nights: number;
  dayTripStationIds: string[];
}

const DEFAULT_CITY_NIGHTS = 2;

export function createStop(stationId: string): Stop {
  const isAirport = getStation(stationId).area === 'airports';
  return { stationId, nights: isAirport ? 0 : DEFAULT_CITY_NIGHTS, isDayTrip: false };
}

function groupStays(stops: readonly Stop[]): Stay[] {
  const stays: Stay[] = [];
  for (const { stationId, nights, isDayTrip } of stops) {
    const currentStay = stays.at(-1);
    if (isDayTrip && currentStay) currentStay.dayTripStationIds.push(stationId);
    else stays.push({ stationId, nights, dayTripStationIds: [] });
  }
  return stays;
}

/** Day trips take a day each from the day after arrival. In a stay too short for that, they also use its travel days. */
function listDayTripJourneys({ stationId, nights, dayTripStationIds }: Stay, arrivalDate: IsoDate): Journey[] {
  const firstDayOffset = dayTripStationIds.length < nights ? 1 : 0;
  return dayTripStationIds.flatMap((destinationId, index) => {
    const date = addIsoDays(arrivalDate, Math.min(firstDayOffset + index, nights));
    return [
      { fromStationId: stationId, toStationId: destinationId, date, isReturn: false },
      { fromStationId: destinationId, toStationId: stationId, date, isReturn: true },
    ];
  });
}

/** Converts stops and nights into dated journeys. The traveller is at the first stop on `startDate`. */
export function listJourneys(stops: readonly Stop[], startDate: IsoDate): Journey[] {
  const stays = groupStays(stops);
  const journeys: Journey[] = [];
  let date = startDate;
  stays.forEach((stay, index) => {
    journeys.push(...listDayTripJourneys(stay, date));
    date = addIsoDays(date, stay.nights);
    const nextStay = stays[index + 1];
    if (nextStay)
      journeys.push({ fromStationId: stay.stationId, toStationId: nextStay.stationId, date, isReturn: false });
  });
  return journeys.filter(({ fromStationId, toStationId }) => fromStationId !== toStationId);
}
