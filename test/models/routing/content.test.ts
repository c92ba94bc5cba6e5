import { sumTenthsKm } from '@/models/content/lineSections';
import { remotePlatformRecords } from '@/models/content/loader/network';
import { stoppingOperations } from '@/models/content/loader/services';
import { getNetwork, getStation } from '@/models/content/network';
import { getPatterns } from '@/models/routing/patterns';
import { listStationStops } from '@/models/routing/runs';
import { INFINITE_COST } from '@/models/routing/weights';

const patterns = [...getPatterns().values()];
const listedPatterns = patterns.filter((pattern) => pattern.record);
const listFailingIds = (isValid, candidates = listedPatterns) =>
  candidates.filter((pattern) => !isValid(pattern)).map(({ service }) => service.id);
const listStationIds = ({ forwardSections }) => [
  forwardSections[0].fromStationId,
  ...forwardSections.map((section) => section.toStationId),
];

test('a service calls at every station, except those that all trains are known to pass', () => {
  const passedIds = patterns.flatMap(({ operation }) => operation.passedStationIds ?? []);
  const unservedIds = [...getNetwork().stations.keys()].filter((id) => listStationStops(id).length === 0);
  expect(unservedIds.sort()).toEqual(passedIds.sort());
});

test('the cost of a wholly forbidden run fits in 30 bits', () => {
  expect(Math.max(...patterns.map(({ stops }) => stops.length)) * INFINITE_COST).toBeLessThan(2 ** 30);
});

test('each piece of a route starts where the previous piece ends', () => {
  const isContinuous = ({ record: { route } }) =>
    route.slice(1).every((piece, index) => piece.stationIds[0] === route[index].stationIds.at(-1));
  expect(listFailingIds(isContinuous)).toEqual([]);
});

test('a service stops at both ends of its route', () => {
  const stopsAtEnds = ({ stops, forwardSections }) =>
    stops[0].offset === 0 && stops.at(-1).offset === forwardSections.length;
  expect(listFailingIds(stopsAtEnds, patterns)).toEqual([]);
});

test('every station that a service names lies on its route', () => {
  const namesRouteStations = (pattern) => {
    const { occasionalStopIds, passedStationIds, landmarkStationIds, sparseParts, notes } = pattern.operation;
    const namedIds = [
      [pattern.record?.usualStopIds, occasionalStopIds, passedStationIds, landmarkStationIds],
      sparseParts?.map((part) => part.stationIds),
      notes?.map((note) => [note.toStationIds, note.viaStationId]),
    ].flat(3);
    return namedIds.every((id) => id === undefined || listStationIds(pattern).includes(id));
  };
  expect(listFailingIds(namesRouteStations, patterns)).toEqual([]);
});

test('no stop is both usual and occasional', () => {
  const isDisjoint = ({ record: { usualStopIds = [], occasionalStopIds = [] } }) =>
    occasionalStopIds.every((stationId) => !usualStopIds.includes(stationId));
  expect(listFailingIds(isDisjoint)).toEqual([]);
});

test('a sparse part has fewer runs than the rest of its service', () => {
  const isSparser = ({ service, operation: { sparseParts = [] } }) =>
    sparseParts.every((part) => part.runsPerDay < service.runsPerDay);
  expect(listFailingIds(isSparser, patterns)).toEqual([]);
});

test('every stopping service’s record names a line', () => {
  expect(Object.keys(stoppingOperations).filter((lineId) => !getNetwork().lines.has(lineId))).toEqual([]);
});

test('the average speed is at most 260 km/h on a shinkansen and 115 km/h on any other service', () => {
  const isPlausible = ({ service, forwardSections, elapsedSeconds }) => {
    const speedKmPerHour = sumTenthsKm(forwardSections) / 10 / (elapsedSeconds.at(-1) / 3600);
    return speedKmPerHour <= (service.kind === 'shinkansen' ? 260 : 115);
  };
  expect(listFailingIds(isPlausible, patterns)).toEqual([]);
});

test('running times add up to each timing point', () => {
  const meetsTimingPoints = (pattern) =>
    Object.entries(pattern.record.timingPoints ?? {}).every(
      ([stationId, minutes]) =>
        Math.round(pattern.elapsedSeconds[listStationIds(pattern).indexOf(stationId)] / 60) === minutes,
    );
  expect(listFailingIds(meetsTimingPoints)).toEqual([]);
});

test('each restricted stop group includes a terminus', () => {
  const includesTerminus = ({ record, stopIds }) =>
    (record.restrictedStopGroups ?? []).every((group) => group.includes(stopIds[0]) || group.includes(stopIds.at(-1)));
  expect(listFailingIds(includesTerminus)).toEqual([]);
});

test('remote platforms name lines and services of their station', () => {
  const isValid = ({ stationId, lineIds = [], serviceIds = [] }) =>
    lineIds.every((id) => getStation(stationId).lines.some((line) => line.id === id)) &&
    serviceIds.every((id) => getPatterns().get(id).stopIds.includes(stationId));
  expect(remotePlatformRecords.filter((record) => !isValid(record))).toEqual([]);
});
