import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';

const classicTrip = buildClassicTrip(undefined, { preference: 'keep_routes' });
const familyTrip = buildClassicTrip([1, 3, 5, 6, 9], {
  id: 'family',
  name: 'Cherry blossom with the grandparents and all of the children',
  adults: 4,
  children: 2,
});

export const SAMPLE_DATA = {
  trips: [
    ...classicTrip.trips,
    ...familyTrip.trips,
    buildTrip({ id: 'empty', name: 'Autumn' }),
    buildTrip({ id: 'unpriced', name: 'Last year', startDate: '2027-03-05' }),
  ],
  legs: [
    ...classicTrip.legs,
    ...familyTrip.legs.map((leg) => ({ ...leg, tripId: 'family' })),
    buildOwnFareLeg({ id: 'bus', tripId: 'family', date: '2027-03-14' }),
    buildRouteLeg('tokyo~withdrawn-service~kyoto', 1, { tripId: 'unpriced' }),
  ],
  settings: { homeCurrency: 'EUR', rateToYen: 161.5 },
  starredPhraseIds: ['where-toilet'],
  guideProgress: { 'call-ambulance': [0] },
  recentPairs: [{ fromStationId: 'tokyo', toStationId: 'kyoto' }],
};
