import { listRoundTrips } from '@/models/store/legEdits';
import { buildRouteLeg } from '@/test/support/classicTrip';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { createSeededStorage, openTestStore } from '@/test/support/testStore';

import { buildDrafts } from './tripStore';

/** Builds a leg from a code such as "AB", from A to B, or "BA-return". The code is also its id. */
function buildCodedLeg(code: string, date = '2027-02-05') {
  const [from, to] = [...code].map((name) => ({ stationId: null, name }));
  return buildOwnFareLeg({ id: code, from, to, date, isReturn: code.includes('return') });
}

async function openRoundTrip() {
  const legs = [buildCodedLeg('AB'), buildCodedLeg('BA-return', '2027-02-07')];
  const { actions, getSavedData } = await openTestStore(createSeededStorage({ trips: [buildTrip()], legs }));
  const getLegs = () => getSavedData().legsByTripId['trip-1'];
  const [outbound, inbound] = getLegs();
  return { actions, getLegs, outbound, inbound, opened: { outbound, inbound } };
}

test.each([
  ['the leg with the reverse ends', 'AB BC BA-return', ['AB BA-return', 'BC']],
  ['the nearest such leg', 'AB1 AB2 BA-return', ['AB1', 'AB2 BA-return']],
  ['a leg that has no return yet', 'AB1 AB2 BA-return1 BA-return2', ['AB1 BA-return2', 'AB2 BA-return1']],
  ['no leg if its own was deleted', 'AC BA-return', ['AC', 'BA-return']],
])('a return is paired with %s', (_name, codes, expected) => {
  const roundTrips = listRoundTrips(codes.split(' ').map((code) => buildCodedLeg(code)));
  expect(roundTrips.map(({ outbound, inbound }) => `${outbound.id} ${inbound?.id ?? ''}`.trim())).toEqual(expected);
});

test('an outbound leg that moves to the date of its return stays before it', async () => {
  const { actions, getLegs, outbound, inbound, opened } = await openRoundTrip();
  actions.updateRoundTrip(opened, buildDrafts({ ...outbound, date: inbound.date }, inbound));
  expect(getLegs().map(({ id }) => id)).toEqual(['AB', 'BA-return']);
});

test('a form that changes the fare keeps the date that another tab saved', async () => {
  const { actions, getLegs, outbound, inbound, opened } = await openRoundTrip();
  actions.moveLeg('AB', 0, '2027-02-06');
  actions.updateRoundTrip(opened, buildDrafts({ ...outbound, fareYen: 1 }, inbound));
  expect(getLegs()[0]).toMatchObject({ date: '2027-02-06', fareYen: 1 });
});

test('a form that changes the date keeps the fare that another tab saved', async () => {
  const { actions, getLegs, outbound, inbound, opened } = await openRoundTrip();
  actions.updateRoundTrip(opened, buildDrafts({ ...outbound, fareYen: 1 }, inbound));
  actions.updateRoundTrip(opened, buildDrafts({ ...outbound, date: '2027-02-06' }, inbound));
  expect(getLegs()[0]).toMatchObject({ date: '2027-02-06', fareYen: 1 });
});

test('a return to another station of the same place belongs to its outbound leg', () => {
  const outbound = buildRouteLeg('shinagawa~nozomi~kyoto', 1, { fromPlaceId: 'tokyo' });
  const inbound = buildRouteLeg('kyoto~nozomi~tokyo', 2, { toPlaceId: 'tokyo', isReturn: true });
  expect(listRoundTrips([outbound, inbound])).toEqual([{ outbound, inbound }]);
});
