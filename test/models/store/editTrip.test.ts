import { buildLeg, buildOwnFareLeg } from '@/test/support/savedData';

import { openTripStore } from './tripStore';

const ROUTE = { kind: 'route', fromStationId: 'tokyo', toStationId: 'kyoto', segmentId: 'own', seat: 'reserved' };
const ROUTE_DRAFT = { ...ROUTE, date: '2027-02-05', isReturn: false };
const BOOKING = { departureTime: '09:03', carNumber: '7', seatNumber: '12A', note: 'Fuji side', isRidden: true };
const BOUGHT_PASS = { kind: 'pass', productId: 'bought', startDate: '2027-02-06', isBought: true };
const PLANNED_PASS = { kind: 'pass', productId: 'planned', startDate: '2027-02-07', isBought: false };

describe('editTrip', () => {
  test('stores fields and legs in one state change', async () => {
    const { actions, store, getTrip, formatLegs } = await openTripStore();
    const states = [];
    store.subscribe(() => states.push([getTrip().isPlanInUse, formatLegs()]));
    actions.editTrip('trip-1', ({ legs }) => ({ fields: { isPlanInUse: true }, legs: legs.slice(1) }));
    expect(states).toEqual([[true, 'b5 c7 d7']]);
  });

  test('keeps the ids of the legs that survive, and gives a new leg its own', async () => {
    const { actions, getLegs } = await openTripStore();
    actions.editTrip('trip-1', ({ legs }) => ({ legs: [ROUTE_DRAFT, { ...legs[1], date: '2027-02-06' }] }));
    expect(getLegs()).toMatchObject([{ id: expect.not.stringMatching(/^[a-e]$/) }, { id: 'b', date: '2027-02-06' }]);
  });

  test('stores no field when the legs are refused', async () => {
    const { actions, getSavedData } = await openTripStore();
    const originalData = getSavedData();
    const result = actions.editTrip('trip-1', () => ({ fields: { name: 'New' }, legs: Array(201).fill(ROUTE_DRAFT) }));
    expect(result.reason).toBe('too_many_legs');
    expect(getSavedData()).toBe(originalData);
  });

  test('keeps the identity of a leg list that it only copies', async () => {
    const { actions, getLegs } = await openTripStore();
    const originalLegs = getLegs();
    actions.editTrip('trip-1', ({ legs }) => ({ legs: legs.map((leg) => ({ ...leg })) }));
    expect(getLegs()).toBe(originalLegs);
  });

  test('throws if two entries have the same id', async () => {
    const { actions } = await openTripStore();
    expect(() => actions.editTrip('trip-1', ({ legs }) => ({ legs: [legs[0], legs[0]] }))).toThrow('same id');
  });
});

describe('a new start date', () => {
  test('moves the purchases that are not bought, and no others', async () => {
    const { actions, getTrip } = await openTripStore({ purchases: [BOUGHT_PASS, PLANNED_PASS], isPlanInUse: true });
    actions.updateTrip('trip-1', { startDate: '2027-02-08' });
    expect(getTrip().purchases.map(({ startDate }) => startDate)).toEqual(['2027-02-06', '2027-02-10']);
  });
});

describe('a new pass class', () => {
  test.each([
    ['makes a Green seat reserved', 'green', 'ordinary', { seat: 'green' }, 'reserved'],
    ['makes a reserved seat Green', 'ordinary', 'green', { seat: 'reserved' }, 'green'],
    ['leaves an unreserved seat', 'ordinary', 'green', { seat: 'unreserved' }, 'unreserved'],
    ['leaves a booked seat', 'green', 'ordinary', { seat: 'green', seatNumber: '3A' }, 'green'],
    ['leaves the seat of a ridden leg', 'green', 'ordinary', { seat: 'green', isRidden: true }, 'green'],
  ])('%s', async (_name, oldClass, newClass, legFields, expectedSeat) => {
    const { actions, getLegs } = await openTripStore({ passClass: oldClass }, buildLeg({ ...ROUTE, ...legFields }));
    actions.updateTrip('trip-1', { passClass: newClass });
    expect(getLegs()[0].seat).toBe(expectedSeat);
  });
});

describe('an edited leg', () => {
  const openPlannedStore = () => openTripStore({}, buildLeg({ ...ROUTE, ...BOOKING, plannedSegmentId: 'planned' }));

  test('keeps its note and booking', async () => {
    const { updateLeg, getLegs } = await openPlannedStore();
    updateLeg('a', buildOwnFareLeg());
    expect(getLegs()[0]).toMatchObject({ kind: 'own_fare', ...BOOKING });
  });

  test('loses a place that the draft no longer names', async () => {
    const { updateLeg, getLegs } = await openTripStore({}, buildLeg({ ...ROUTE, toPlaceId: 'kinkaku-ji' }));
    updateLeg('a', ROUTE_DRAFT);
    expect(getLegs()[0]).not.toHaveProperty('toPlaceId');
  });

  test('keeps its planned route when only its seat changes', async () => {
    const { updateLeg, getLegs } = await openPlannedStore();
    updateLeg('a', { ...ROUTE_DRAFT, seat: 'green' });
    expect(getLegs()[0].plannedSegmentId).toBe('planned');
  });

  test('loses its planned route when its own route changes', async () => {
    const { updateLeg, getLegs } = await openPlannedStore();
    updateLeg('a', { ...ROUTE_DRAFT, segmentId: 'other' });
    expect(getLegs()[0]).not.toHaveProperty('plannedSegmentId');
  });
});

describe('a duplicate', () => {
  async function duplicateTrip(fields) {
    const { actions, getTrip, getLegs } = await openTripStore(fields, buildLeg({ ...ROUTE, ...BOOKING }));
    const { tripId } = actions.duplicateTrip('trip-1');
    return { trip: getTrip(tripId), leg: getLegs(tripId)[0] };
  }

  test('keeps a plan in use, with nothing bought', async () => {
    const { trip } = await duplicateTrip({ purchases: [BOUGHT_PASS], isPlanInUse: true });
    expect(trip.purchases).toEqual([{ ...BOUGHT_PASS, isBought: false }]);
  });

  test('has no purchases without a plan in use', async () => {
    expect((await duplicateTrip({ purchases: [BOUGHT_PASS] })).trip.purchases).toEqual([]);
  });

  test('has no ticks', async () => {
    expect((await duplicateTrip({ checklistTicks: { 'ic-card': '' } })).trip.checklistTicks).toEqual({});
  });

  test('has no leg ridden or booked, and keeps the notes', async () => {
    const { leg } = await duplicateTrip({});
    expect([leg.isRidden, leg.carNumber, leg.seatNumber, leg.note]).toEqual([
      undefined,
      undefined,
      undefined,
      'Fuji side',
    ]);
  });
});
