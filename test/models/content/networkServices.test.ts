import serviceFiles from '@/assets/content/services';
import { listLineSections, sumTenthsKm } from '@/models/content/lineSections';
import { getNetwork } from '@/models/content/network';

function listRouteSections(service) {
  return service.route.flatMap(({ lineId, stationIds }) =>
    stationIds
      .slice(1)
      .flatMap((stationId, index) => listLineSections(getNetwork().lines.get(lineId), stationIds[index], stationId)),
  );
}

function listRouteStationIds(service) {
  const sections = listRouteSections(service);
  return [sections[0].fromStationId, ...sections.map((section) => section.toStationId)];
}

function isSubsequence(items, sequence) {
  let nextIndex = 0;
  return items.every((item) => {
    nextIndex = sequence.indexOf(item, nextIndex) + 1;
    return nextIndex > 0;
  });
}

const listFailingServiceIds = (isValid) => serviceFiles.filter((service) => !isValid(service)).map(({ id }) => id);

test('each piece of a route starts where the previous piece ends', () => {
  const isContinuous = ({ route }) =>
    route.slice(1).every((piece, index) => piece.stationIds[0] === route[index].stationIds.at(-1));
  expect(listFailingServiceIds(isContinuous)).toEqual([]);
});

test.each(['usualStopIds', 'occasionalStopIds'])('%s lie on the route, in order', (field) => {
  const isOrdered = (service) => isSubsequence(service[field] ?? [], listRouteStationIds(service));
  expect(listFailingServiceIds(isOrdered)).toEqual([]);
});

test('no stop is both usual and occasional', () => {
  const isDisjoint = ({ usualStopIds, occasionalStopIds = [] }) =>
    occasionalStopIds.every((stationId) => !usualStopIds.includes(stationId));
  expect(listFailingServiceIds(isDisjoint)).toEqual([]);
});

test('the average speed is at most 260 km/h on a shinkansen and 115 km/h on any other service', () => {
  const isPlausible = (service) => {
    const speedKmPerHour = sumTenthsKm(listRouteSections(service)) / 10 / (service.minutes / 60);
    return speedKmPerHour <= (service.kind === 'shinkansen' ? 260 : 115);
  };
  expect(listFailingServiceIds(isPlausible)).toEqual([]);
});
