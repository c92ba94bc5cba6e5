import * as fc from 'fast-check';

import { SEATS } from '@/constants/tripOptions';
import { getStation } from '@/models/content/network';
import { countChanges, hasOneWayRide, revisitsStation } from '@/models/routing/routes';
import { getRunIndex } from '@/models/routing/runs';
import { getSegment, reverseSegmentId } from '@/models/segments';
import { sumBy } from '@/utils/collections';

import { listChoices, listTrainIds, searchSegments } from './ask';

const coveredStationIds = [...new Set(getRunIndex().runs.flatMap((run) => run.stopIds))].filter(
  (id) => getStation(id).prefecture !== 'Okinawa',
);
const stationPair = fc.noBias(fc.uniqueArray(fc.constantFrom(...coveredStationIds), { minLength: 2, maxLength: 2 }));
const segmentOptions = fc.record({
  date: fc.constantFrom('2027-01-10', '2027-02-02', '2027-03-20', '2027-10-15'),
  seat: fc.constantFrom(...SEATS),
  traveller: fc.constantFrom('adult', 'child'),
});

function assertForChoices(assertChoices) {
  const property = fc.property(stationPair, segmentOptions, ([fromStationId, toStationId], options) => {
    const search = searchSegments(fromStationId, toStationId, options);
    fc.pre(search.kind === 'found');
    assertChoices(search.choices, options);
  });
  fc.assert(property, { seed: 20270108, numRuns: 100 });
}

function assertForSegments(assertSegment) {
  assertForChoices((choices, options) => choices.forEach(({ segment }) => assertSegment(segment, options)));
}

test('every pair of stations outside Okinawa gets a price, unless a service is not running', () => {
  const pairs = fc.sample(stationPair, { seed: 20270108, numRuns: 300 });
  const isAnswered = (search) => search.kind === 'found' || search.reason.kind === 'not_running';
  expect(pairs.filter((pair) => !isAnswered(searchSegments(...pair)))).toEqual([]);
});

test('there are at most six choices, all different', () => {
  assertForChoices((choices) => {
    const ids = choices.map(({ segment }) => segment.id);
    expect(ids).toEqual([...new Set(ids)].slice(0, 6));
  });
});

test.each([
  ['fastest', (segment) => segment.route.minutes],
  ['cheapest', (segment) => segment.totalYen],
])('no choice beats the one tagged %s', (tag, getValue) => {
  assertForChoices((choices) => {
    const taggedChoice = choices.find(({ tags }) => tags.includes(tag));
    expect(getValue(taggedChoice.segment)).toBe(Math.min(...choices.map(({ segment }) => getValue(segment))));
  });
});

test('the recommended way never rides Nozomi or Mizuho', () => {
  assertForChoices(([{ segment }]) => expect(listTrainIds(segment).join()).not.toMatch(/nozomi|mizuho/));
});

test('no way returns to a station where it has called', () => {
  assertForSegments((segment) => expect(revisitsStation(segment.route)).toBe(false));
});

test('the choices from B to A mirror those from A to B, and cost the same but for the visitor tax', () => {
  const getUntaxedYen = (segment) => sumBy(segment.fareParts, (part) => (part.kind === 'tax' ? 0 : part.yen));
  const describeChoice = ({ segment, tags }, id) => [id, tags, segment.route.minutes, getUntaxedYen(segment)];
  assertForChoices((choices, options) => {
    const { fromStationId, toStationId } = choices[0].segment;
    const returnChoices = listChoices(toStationId, fromStationId, options);
    fc.pre(![...choices, ...returnChoices].some(({ segment }) => hasOneWayRide(segment.route)));
    expect(returnChoices.map((choice) => describeChoice(choice, choice.segment.id))).toEqual(
      choices.map((choice) => describeChoice(choice, reverseSegmentId(choice.segment.id))),
    );
  });
});

test('no frequent way without a Nozomi is cheaper than the recommended one and no worse', () => {
  assertForChoices(([{ segment: recommended }, ...others]) => {
    const betterWays = others.filter(
      ({ segment }) =>
        segment.totalYen < recommended.totalYen &&
        segment.route.minutes <= recommended.route.minutes &&
        countChanges(segment.route) <= countChanges(recommended.route) &&
        segment.route.rides.every((ride) => ride.runsPerDay > 5) &&
        !/nozomi|mizuho/.test(segment.id),
    );
    expect(betterWays.map(({ segment }) => segment.id)).toEqual([]);
  });
});

test('the fare parts add up to the total', () => {
  assertForSegments(({ fareParts, totalYen }) => expect(sumBy(fareParts, (part) => part.yen)).toBe(totalYen));
});

test('a reserved seat costs the fare plus the supplement', () => {
  assertForSegments(({ id, fareYen, reservedSupplementYen }, options) => {
    expect(getSegment(id, { ...options, seat: 'reserved' }).totalYen).toBe(fareYen + (reservedSupplementYen ?? 0));
  });
});

test('the steps lead from the origin to the destination without a gap', () => {
  assertForSegments(({ steps, fromStationId, toStationId }) => {
    expect([...steps.map((step) => step.from.stationId), toStationId]).toEqual([
      fromStationId,
      ...steps.map((step) => step.to.stationId),
    ]);
  });
});

test('a segment’s id resolves to the same rides and price', () => {
  const describeSegment = ({ id, totalYen, route }) => [
    id,
    totalYen,
    route.minutes,
    route.rides.map((ride) => ride.stopIds),
  ];
  assertForSegments((segment, options) =>
    expect(describeSegment(getSegment(segment.id, options))).toEqual(describeSegment(segment)),
  );
});
