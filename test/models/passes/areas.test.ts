import { sharedAreaRecords, visitorTicketRecords } from '@/models/content/loader/products';
import { getNetwork } from '@/models/content/network';
import { getValidityLookup } from '@/models/passes/areas';
import { findPass, PASSES } from '@/models/passes/catalog';
import { groupBy } from '@/utils/collections';

import { EDGES_BY_PASS_ID } from './areaEdges';

const { lines, operators } = getNetwork();

const AREAS = [
  ...sharedAreaRecords,
  ...[...PASSES, ...visitorTicketRecords].flatMap(({ area, throughTrainArea }) => [area, throughTrainArea ?? {}]),
];

/** Returns `all`, `none`, or the sorted ends of the stretches of `line` that `pass` includes. */
function describeExtent(pass, { forwardSections, stops }) {
  const isIncluded = forwardSections.map((section) => getValidityLookup(pass)(section) !== undefined);
  if (!isIncluded.includes(false)) return ['all'];
  if (!isIncluded.includes(true)) return ['none'];
  const ends = stops.filter((_stop, index) => (isIncluded[index - 1] ?? false) !== (isIncluded[index] ?? false));
  return ends.map(({ stationId }) => stationId).sort();
}

describe.each(Object.entries(EDGES_BY_PASS_ID))('%s includes', (passId, edges) => {
  test.each(edges)('%s', (edge) => {
    const [lineId, ...expectedExtent] = edge.split(' ');
    expect(describeExtent(findPass(passId), lines.get(lineId))).toEqual(expectedExtent.sort());
  });
});

test('a pass treats JR lines that share track alike', () => {
  const sections = [...lines.values()]
    .flatMap((line) => line.forwardSections)
    .filter(({ line, operator }) => operator.group === 'jr' && line.mode !== 'shinkansen');
  const tracks = groupBy(sections, ({ fromStationId, toStationId }) => [fromStationId, toStationId].sort().join(' '));
  const sharedTracks = [...tracks].filter(([, trackSections]) => trackSections.length > 1);
  const mismatches = PASSES.flatMap((pass) =>
    sharedTracks
      .filter(([, trackSections]) => new Set(trackSections.map(getValidityLookup(pass))).size > 1)
      .map(([ends]) => `${pass.id} ${ends}`),
  );
  expect(mismatches).toEqual([]);
});

test('the national pass includes JR’s local buses and no other bus', () => {
  const buses = [...lines.values()].filter(({ mode }) => mode.endsWith('_bus'));
  const getValidity = getValidityLookup(findPass('japan-rail-pass-ordinary'));
  const includedBuses = buses.filter((line) => line.forwardSections.some(getValidity));
  const jrLocalBuses = buses.filter(({ mode, operatorId }) => mode === 'local_bus' && operatorId.includes('jr-bus'));
  expect(includedBuses.map(({ id }) => id)).toEqual(jrLocalBuses.map(({ id }) => id));
});

test('every line and operator that an area names exists', () => {
  const lineIds = AREAS.flatMap(({ lineIds = [], passThroughs = [] }) => [
    ...lineIds,
    ...passThroughs.flatMap(({ onwardLineIds = [] }) => onwardLineIds),
  ]);
  const operatorIds = AREAS.flatMap((area) => area.operatorIds ?? []);
  expect([...lineIds.filter((id) => !lines.has(id)), ...operatorIds.filter((id) => !operators.has(id))]).toEqual([]);
});

test('every stretch lies on its line', () => {
  const stretches = [
    ...AREAS.flatMap(({ stretches = [], except = [], passThroughs = [] }) => [
      ...stretches,
      ...except,
      ...passThroughs,
    ]),
    ...PASSES.flatMap(({ roundTrip = [] }) => roundTrip),
  ];
  const isOnLine = ({ lineId, stationIds }) =>
    stationIds.every((id) => lines.get(lineId)?.stops.some(({ stationId }) => stationId === id));
  expect(stretches.filter((stretch) => !isOnLine(stretch))).toEqual([]);
});

test('every shared area is used', () => {
  const usedIds = AREAS.flatMap(({ areaIds = [] }) => areaIds);
  expect(sharedAreaRecords.filter(({ id }) => !usedIds.includes(id))).toEqual([]);
});
