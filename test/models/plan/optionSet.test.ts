import { createOptionSet } from '@/models/plan/problem/optionSet';

const PASS_NEED = { rights: [{ index: 0, legIndex: 0 }] };
const REROUTE = { routeChange: 'reroute', yen: 1000, effortYen: 300, needs: [] };

function listKeptOptions(options) {
  const { addOption, listOptions } = createOptionSet();
  options.forEach(addOption);
  return listOptions();
}

test.each([
  ['costs more and takes more effort', { yen: 1100, effortYen: 400 }],
  ['costs more than the effort that it spares', { yen: 1200, effortYen: 200 }],
  ['also gives up an airport express', { routeChange: 'without_airport_express' }],
])('an option is dropped, in either order, if it %s', (_name, changes) => {
  const worse = { ...REROUTE, ...changes };
  expect([listKeptOptions([REROUTE, worse]), listKeptOptions([worse, REROUTE])]).toEqual([[REROUTE], [REROUTE]]);
});

test.each([
  ['spares more effort than it costs', { yen: 1100, effortYen: 100 }],
  ['keeps the traveller’s own route', { yen: 2000, effortYen: 0, routeChange: 'none' }],
  ['has other needs', { yen: 2000, needs: [PASS_NEED] }],
])('a dearer option is kept if it %s', (_name, changes) => {
  const dearer = { ...REROUTE, ...changes };
  expect(listKeptOptions([REROUTE, dearer])).toEqual([REROUTE, dearer]);
});
