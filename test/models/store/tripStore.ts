import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { createSeededStorage, openTestStore } from '@/test/support/testStore';

export function buildDrafts(outbound, inbound = null) {
  const buildJourney = (leg) => ({ precedingLegs: [], leg, followingLegs: [] });
  return { outbound: buildJourney(outbound), inbound: inbound && buildJourney(inbound) };
}

/** Opens a store whose first trip has the legs a and b on 5 February, and c and d on the 7th. */
export async function openTripStore(tripOverrides = {}, firstLeg = buildOwnFareLeg()) {
  const legs = [
    { ...firstLeg, id: 'a', date: '2027-02-05' },
    buildOwnFareLeg({ id: 'b', date: '2027-02-05' }),
    buildOwnFareLeg({ id: 'c', date: '2027-02-07' }),
    buildOwnFareLeg({ id: 'd', date: '2027-02-07' }),
    buildOwnFareLeg({ id: 'e', tripId: 'trip-2' }),
  ];
  const trips = [buildTrip(tripOverrides), buildTrip({ id: 'trip-2', name: 'Autumn' })];
  const store = await openTestStore(createSeededStorage({ trips, legs }));
  const getLegs = (tripId = 'trip-1') => store.getSavedData().legsByTripId[tripId];
  return {
    ...store,
    getLegs,
    /** Saves `draft` as the leg form does, with no return. */
    updateLeg: (legId: string, draft) =>
      store.actions.updateRoundTrip(
        { outbound: getLegs().find(({ id }) => id === legId), inbound: null },
        buildDrafts(draft),
      ),
    getTrip: (tripId = 'trip-1') => store.getSavedData().trips.find(({ id }) => id === tripId),
    /** Each leg's id and day of the month: "a5 b5 c7 d7". */
    formatLegs: () =>
      getLegs()
        .map(({ id, date }) => `${id}${Number(date.slice(8))}`)
        .join(' '),
  };
}
