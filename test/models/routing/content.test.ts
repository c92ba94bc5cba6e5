import transferFile from '@/assets/content/transfers.json';
import { getNetwork, getStation } from '@/models/content/network';
import { INFINITE_COST } from '@/models/routing/costs';
import { getGraph } from '@/models/routing/graph';
import { getPatterns } from '@/models/routing/patterns';

const listedPatterns = [...getPatterns().values()].filter((pattern) => pattern.record);
const listFailingIds = (isValid) =>
  listedPatterns.filter((pattern) => !isValid(pattern)).map(({ service }) => service.id);
const callsAt = (pattern, stationId) => pattern.stops.some((stop) => stop.stationId === stationId);

test('a train calls at every station that a line lists', () => {
  const stations = [...getNetwork().stations.values()].filter(({ lines }) => lines.length > 0);
  expect(stations.map(({ id }) => id).filter((id) => !getGraph().nodesByStationId.has(id))).toEqual([]);
});

test('the cost of a wholly forbidden run fits in 32 bits', () => {
  const maxStopCount = Math.max(...[...getPatterns().values()].map(({ stops }) => stops.length));
  expect(maxStopCount * INFINITE_COST).toBeLessThan(2 ** 31);
});

test('running times add up to each timing point', () => {
  const meetsTimingPoints = ({ record, stops, elapsedSeconds }) =>
    Object.entries(record.timingPoints ?? {}).every(([stationId, minutes]) => {
      const offset = stops.find((stop) => stop.stationId === stationId)?.offset;
      return Math.round(elapsedSeconds[offset] / 60) === minutes;
    });
  expect(listFailingIds(meetsTimingPoints)).toEqual([]);
});

test('each restricted stop group includes a terminus', () => {
  const includesTerminus = ({ record, stops }) =>
    (record.restrictedStopGroups ?? []).every((group) =>
      [stops[0], stops.at(-1)].some((stop) => group.includes(stop.stationId)),
    );
  expect(listFailingIds(includesTerminus)).toEqual([]);
});

test('landmarks and notes name stations on the route', () => {
  const namesRouteStations = ({ record: { landmarkStationIds = [], notes = [] }, forwardSections }) =>
    [
      ...landmarkStationIds,
      ...notes.flatMap((note) => [note.toStationIds ?? [], note.viaStationId ?? []].flat()),
    ].every((id) => forwardSections.some((section) => section.fromStationId === id || section.toStationId === id));
  expect(listFailingIds(namesRouteStations)).toEqual([]);
});

test('remote platforms name lines and services of their station', () => {
  const isValid = ({ stationId, lineIds = [], serviceIds = [] }) =>
    lineIds.every((id) => getStation(stationId).lines.some((line) => line.id === id)) &&
    serviceIds.every((id) => callsAt(getPatterns().get(id), stationId));
  expect(transferFile.remotePlatforms.filter((record) => !isValid(record))).toEqual([]);
});
