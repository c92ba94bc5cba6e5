import { createPreferredRouteFinder, searchWideScope } from '@/models/routing/preferredRoutes';
import { runTask } from '@/utils/task';

const createOperatorFilter = (operatorId) => (_service, section) => section.operator.id === operatorId;
const listServiceIds = (route) => route.rides.map((ride) => ride.service.id);
const createFinder = (query) => createPreferredRouteFinder(query, runTask(searchWideScope(query)));
const createNaraFinder = (maxMinutes) =>
  createFinder({ fromStationId: 'kyoto', toStationId: 'nara', otherToStationIds: ['kintetsu-nara'], maxMinutes });

test.each([
  ['jr-west', 'miyakoji-rapid'],
  ['kintetsu', 'kintetsu-kyoto-limited-express'],
])('takes the best train of %s, whose surcharge is free', (operatorId, expectedServiceId) => {
  expect(listServiceIds(createNaraFinder(90)(createOperatorFilter(operatorId)))).toEqual([expectedServiceId]);
});

test('pays no surcharge if the filter accepts nothing on the way', () => {
  const { rides } = createNaraFinder(90)(createOperatorFilter('jr-hokkaido'));
  expect(rides.map((ride) => ride.service.hasSurcharge)).toEqual([false]);
});

test('returns null if the route inside the filter takes more than maxMinutes', () => {
  expect(createNaraFinder(40)(createOperatorFilter('jr-west'))).toBeNull();
});

test('filters that agree on the way share one route', () => {
  const findPreferredRoute = createNaraFinder(90);
  const isJr = (_service, section) => section.operator.group === 'jr';
  expect(findPreferredRoute(isJr)).toBe(findPreferredRoute(createOperatorFilter('jr-west')));
});

test('replaces several rides of the best route at once', () => {
  const ends = { fromStationId: 'haneda-airport-terminal-3', toStationId: 'hiroshima' };
  const filter = ({ trainId }, { operator }) =>
    (operator.group === 'jr' || operator.id === 'tokyo-monorail') && !['nozomi', 'mizuho'].includes(trainId);
  const { rides } = createFinder({ ...ends, maxMinutes: 360 })(filter);
  expect(rides.filter((ride) => !filter(ride.service, ride.sections[0]))).toEqual([]);
});
