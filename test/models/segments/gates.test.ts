import * as fc from 'fast-check';

import { getNetwork } from '@/models/content/network';
import { findSegments } from '@/models/segments/findSegments';
import { listFareMedia, listInstructions } from '@/models/segments/gates';

const OPTIONS = { date: '2027-02-05', seat: 'reserved', passClass: 'ordinary', traveller: 'adult' };

function findSegment(fromStationId, toStationId, restrictions = {}) {
  return findSegments({ ...OPTIONS, fromStationId, toStationId, ...restrictions }).choices[0].segment;
}

const listOfKind = (segment, medium, kind) => listInstructions(segment, medium).filter((item) => item.kind === kind);

test.each([
  ['a JR local train takes all three', 'tokyo', 'shinjuku', ['pass', 'ic', 'ticket']],
  ['the shinkansen takes no IC card', 'tokyo', 'kyoto', ['pass', 'ticket']],
  ['the subway takes no pass', 'umeda', 'namba', ['ic', 'ticket']],
  ['a walk has no gates', 'osaka', 'umeda', []],
])('%s', (_name, from, to, expectedMedia) => {
  expect(listFareMedia(findSegment(from, to))).toEqual(expectedMedia);
});

test('a change between the shinkansen and a JR local train passes a transfer gate', () => {
  const gates = listOfKind(findSegment('tokyo', 'saga-arashiyama'), 'pass', 'gate');
  expect(gates.map((gate) => gate.title)).toEqual([
    'Tokaido Shinkansen gate at Tokyo',
    'Transfer gate at Kyoto',
    'Way out at Saga-Arashiyama',
  ]);
});

test('both paper tickets go into a shinkansen gate together', () => {
  expect(listOfKind(findSegment('tokyo', 'kyoto'), 'ticket', 'gate')[0].text).toMatch(
    /fare ticket and the express ticket in the slot together/,
  );
});

test.each([
  ['tokyo', 'kyoto', ['Nozomi']],
  ['shin-osaka', 'hakata', ['Mizuho', 'Nozomi']],
  ['tokyo', 'sendai-miyagi', []],
])('from %s to %s a pass holder must avoid %j', (from, to, expectedNames) => {
  expect(listOfKind(findSegment(from, to), 'pass', 'ride')[0].excludedTrainNames).toEqual(expectedNames);
});

test('a ticket holder is not warned off the Nozomi', () => {
  expect(listOfKind(findSegment('tokyo', 'kyoto'), 'ticket', 'ride')[0].excludedTrainNames).toEqual([]);
});

test('a pass holder buys the Nozomi ticket before the gate', () => {
  const [firstInstruction] = listInstructions(findSegment('tokyo', 'kyoto', { trainIds: ['nozomi'] }), 'pass');
  expect(firstInstruction).toEqual({ kind: 'purchase', text: 'Buy the extra ticket for the Nozomi before you board.' });
});

test('an IC card user buys an express ticket for the Narita Express', () => {
  const [purchase] = listOfKind(findSegment('narita-airport-terminal-1', 'tokyo'), 'ic', 'purchase');
  expect(purchase.text).toMatch(/express ticket for the Narita Express/);
});

test('a pass holder taps an IC card at the subway gates after the shinkansen', () => {
  const gates = listOfKind(findSegment('tokyo', 'shinsaibashi'), 'pass', 'gate');
  expect(gates.map((gate) => gate.medium)).toEqual(['pass', 'pass', 'ic', 'ic']);
});

test('a pass holder buys the visitor tax ticket only towards Miyajima', () => {
  const listPurchases = (from, to) => listOfKind(findSegment(from, to), 'pass', 'purchase').map(({ text }) => text);
  expect(listPurchases('hiroshima', 'miyajima-pier')).toEqual([expect.stringContaining('¥100 visitor tax')]);
  expect(listPurchases('miyajima-pier', 'hiroshima')).toEqual([]);
});

test('a through train has no gate where the operator changes', () => {
  const segment = findSegment('shinjuku', 'kawaguchiko', { trainIds: ['fuji-excursion'] });
  expect(listInstructions(segment, 'pass')).toMatchObject([
    { kind: 'purchase' },
    { kind: 'gate' },
    { kind: 'ride', staysOnBoard: true },
    { kind: 'ride', staysOnBoard: false },
    { kind: 'gate', text: expect.stringContaining('staffed gate') },
  ]);
});

test('a paper ticket leaves Tokyo Metro for Toei through an orange gate', () => {
  const gates = listOfKind(findSegment('omote-sando', 'tsukijishijo'), 'ticket', 'gate');
  expect(gates[1].text).toMatch(/orange gate.*60 minutes/);
});

test('a tram is paid for on alighting', () => {
  const gates = listOfKind(findSegment('hiroshima-station-tram', 'genbaku-dome-mae'), 'ic', 'gate');
  expect(gates.at(-1).text).toMatch(/Tap your IC card as you get off/);
});

test('the instructions of any route hold its steps in order, with a gate before the first ride', () => {
  const stationIds = [...getNetwork().stations.values()].filter(({ lines }) => lines.length > 0).map(({ id }) => id);
  const stationId = fc.constantFrom(...stationIds);
  fc.assert(
    fc.property(stationId, stationId, (fromStationId, toStationId) => {
      const search = findSegments({ ...OPTIONS, fromStationId, toStationId });
      fc.pre(search.kind === 'found');
      const { segment } = search.choices[0];
      for (const medium of listFareMedia(segment)) {
        const kinds = listInstructions(segment, medium).map(({ kind }) => kind);
        expect(kinds.filter((kind) => kind === 'ride' || kind === 'walk')).toEqual(
          segment.steps.map(({ kind }) => kind),
        );
        expect(kinds[kinds.indexOf('ride') - 1]).toBe('gate');
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});
