import { addIsoDays } from '@/utils/dates';

import { buildRouteLeg } from './classicTrip';
import { buildTrip } from './savedData';

export const TOKYO_TO_KYOTO = 'tokyo~hikari-shin-osaka~kyoto';
const KYOTO_TO_HIROSHIMA = 'kyoto~hikari-okayama~shin-osaka~sakura~hiroshima';

/** Returns the saved data of one trip from 5 February. Each leg is a day of that month and a segment id. */
export function buildRideTrip(legs: [day: number, segmentId: string][], overrides = {}) {
  return {
    trips: [buildTrip(overrides)],
    legs: legs.map(([day, segmentId], order) =>
      buildRouteLeg(segmentId, 1, { id: `leg-${order}`, order, date: addIsoDays('2027-01-31', day) }),
    ),
  };
}

export const getRideUrl = (legIndex: number) => `/ride?tripId=trip-1&legId=leg-${legIndex}`;

export const STOPOVER_TRIP = buildRideTrip(
  [
    [5, TOKYO_TO_KYOTO],
    [7, KYOTO_TO_HIROSHIMA],
  ],
  {
    adults: 2,
    children: 1,
    isPlanInUse: true,
    purchases: [
      {
        kind: 'stopover_ticket',
        segmentIds: [TOKYO_TO_KYOTO, KYOTO_TO_HIROSHIMA],
        startDate: '2027-02-05',
        isBought: false,
      },
    ],
  },
);

/** Its best plan is the Northern Kyushu pass, which excludes the Sakura of its first leg. */
export const KYUSHU_TRIP = buildRideTrip(
  [
    [5, 'hakata~sakura~kokura~local.jr-kagoshima~mojiko'],
    [5, 'mojiko~local.jr-kagoshima~kokura~sakura~hakata'],
    [6, 'hakata~sakura~kumamoto'],
    [6, 'kumamoto~sakura~hakata'],
    [7, 'hakata~sonic~beppu'],
    [7, 'beppu~sonic~hakata'],
  ],
  { adults: 3, children: 1 },
);
