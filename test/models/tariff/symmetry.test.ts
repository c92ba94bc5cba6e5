import * as fc from 'fast-check';

import { getPatterns } from '@/models/routing/patterns';
import { parseSegmentId } from '@/models/segments/segmentId';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { groupBy } from '@/utils/collections';

import { getParts, getTotalYen, priceWith } from './fares';

const calls = [...getPatterns().values()]
  .filter(({ service }) => service.mode === 'rail' && !service.isOneWay)
  .flatMap(({ service, stopIds }) => stopIds.map((stationId) => ({ stationId, serviceId: service.id, stopIds })));
const callsByStationId = groupBy(calls, (call) => call.stationId);

const pickItem = (items, choice) => items[choice % items.length];

/** Returns the tokens of a segment id that boards any train and leaves it at any stop, whatever the router prefers. */
function buildTokens([startChoice, rideChoices]) {
  const tokens = [pickItem(calls, startChoice).stationId];
  for (const [serviceChoice, stopChoice] of rideChoices) {
    const { serviceId, stopIds } = pickItem(callsByStationId.get(tokens.at(-1)), serviceChoice);
    const onwardCalls = stopIds.flatMap((stationId) => callsByStationId.get(stationId));
    tokens.push(serviceId, pickItem(onwardCalls, stopChoice).stationId);
  }
  return tokens;
}

const priceTokens = (tokens) => priceWith(priceBaseFares, parseSegmentId(tokens.join('~')).rides);

function expectSameFareBothWays(tokens) {
  expect(getTotalYen(priceTokens([...tokens].reverse()))).toBe(getTotalYen(priceTokens(tokens)));
}

const isTokyoSubway = ({ operator }) => ['tokyo-metro', 'toei'].includes(operator.id);

/** Such a change may pass an exit gate, which keeps the fare as far as its station. That depends on the direction. */
const changesOnTokyoSubway = (rides) =>
  rides.slice(1).some((ride, index) => isTokyoSubway(rides[index].sections.at(-1)) && isTokyoSubway(ride.sections[0]));

test('trains that call at no station twice have the same base fare both ways', () => {
  const choice = fc.noBias(fc.nat());
  const tokensArbitrary = fc.tuple(choice, fc.array(fc.tuple(choice, choice), { minLength: 2, maxLength: 4 }));
  const property = fc.property(tokensArbitrary.map(buildTokens), (tokens) => {
    const rides = parseSegmentId(tokens.join('~'))?.rides;
    fc.pre(rides !== undefined && !changesOnTokyoSubway(rides));
    const stopIds = rides.flatMap((ride) => ride.stopIds.slice(1));
    fc.pre(new Set([tokens[0], ...stopIds]).size > stopIds.length);
    expectSameFareBothWays(tokens);
  });
  fc.assert(property, { seed: 2027, numRuns: 1000 });
});

describe('a journey over both the Ise Railway and the Chizu Express', () => {
  const listTokens = (fromStationId, toStationId) =>
    `${fromStationId}~rapid-mie~nagoya~hikari-okayama~himeji~super-hakuto~${toStationId}`.split('~');

  test('is one JR ticket and the two railways’ fares', () => {
    const labelKinds = getParts(priceTokens(listTokens('iseshi', 'tottori'))).map((part) => part.label.kind);
    expect(labelKinds).toEqual(['jr_base_fare', 'operator_fare', 'operator_fare']);
  });

  test('has the same base fare both ways', () => {
    const fromArbitrary = fc.constantFrom('toba', 'iseshi', 'matsusaka', 'tsu');
    const toArbitrary = fc.constantFrom('chizu', 'tottori', 'kurayoshi');
    const property = fc.property(fromArbitrary, toArbitrary, (fromStationId, toStationId) => {
      expectSameFareBothWays(listTokens(fromStationId, toStationId));
    });
    fc.assert(property, { seed: 2027, numRuns: 30 });
  });
});
