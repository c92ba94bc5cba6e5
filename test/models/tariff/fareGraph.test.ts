import { FareGraph } from '@/models/tariff/fareGraph';

const buildEdge = (fromStationId, toStationId, fareTenthsKm) => ({ fromStationId, toStationId, fareTenthsKm });

const graph = new FareGraph([
  buildEdge('a', 'c', 30),
  buildEdge('a', 'b', 10),
  buildEdge('b', 'c', 20),
  buildEdge('x', 'y', 5),
]);

test('of two equally short paths, the one that lists more stations is returned', () => {
  expect(graph.getPath('a', 'c').stationIds).toEqual(['a', 'b', 'c']);
});

test('the distance between unconnected stations is Infinity', () => {
  expect(graph.getDistance('a', 'x')).toBe(Infinity);
});

test('getPath throws for unconnected stations', () => {
  expect(() => graph.getPath('a', 'x')).toThrow('no path from "a" to "x"');
});

test('distances are correct from more sources than the cache holds', () => {
  const indexes = [...Array(1000).keys()];
  const line = new FareGraph(indexes.map((index) => buildEdge(`${index}`, `${index + 1}`, 10)));
  const sources = [...indexes, ...indexes];
  expect(sources.map((index) => line.getDistance(`${index}`, '0'))).toEqual(sources.map((index) => index * 10));
});
