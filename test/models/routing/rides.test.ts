import { buildRides, sliceRide, sumRideTenthsKm } from '@/models/routing/rides';

const listRides = (serviceId, fromStationId, toStationId) => buildRides({ serviceId, fromStationId, toStationId });

test('a loop is ridden the shorter way, across the point where it closes', () => {
  expect(listRides('yamanote', 'kanda', 'shimbashi')[0].stopIds).toEqual(['kanda', 'tokyo', 'yurakucho', 'shimbashi']);
});

test('the Haruka follows its own track round the longer side of the Osaka loop', () => {
  expect(sumRideTenthsKm(listRides('haruka', 'kyoto', 'kansai-airport'))).toBe(998);
});

test('a train across JR companies is one ride', () => {
  expect(listRides('nozomi', 'tokyo', 'hakata')).toHaveLength(1);
});

test('a through train divides where the operator changes, even without a stop', () => {
  const rides = listRides('jr-tobu-nikko', 'omiya-saitama', 'tochigi');
  expect(rides.map(({ toStationId, stopIds, isThrough }) => ({ toStationId, stopIds, isThrough }))).toEqual([
    { toStationId: 'kurihashi', stopIds: ['omiya-saitama'], isThrough: false },
    { toStationId: 'tochigi', stopIds: ['tochigi'], isThrough: true },
  ]);
});

test.each([
  ['nozomi', 'tokyo', 'kyoto', 132],
  ['nozomi', 'hiroshima', 'shin-osaka', 85],
  ['hayabusa', 'tokyo', 'sendai-miyagi', 93],
])('%s takes its timetabled time from %s to %s', (serviceId, fromStationId, toStationId, expectedMinutes) => {
  expect(listRides(serviceId, fromStationId, toStationId)[0].minutes).toBe(expectedMinutes);
});

describe('sliceRide', () => {
  const [ride] = listRides('nozomi', 'shin-osaka', 'hiroshima');

  test('keeps the stops within the slice', () => {
    expect(sliceRide(ride, 1, 4)).toMatchObject({
      fromStationId: 'shin-kobe',
      toStationId: 'aioi',
      stopIds: ['shin-kobe', 'nishi-akashi', 'himeji'],
      occasionalStopIds: ['nishi-akashi', 'himeji'],
    });
  });

  test('marks only a later slice as a through ride', () => {
    expect([sliceRide(ride, 0, 2).isThrough, sliceRide(ride, 2, 4).isThrough]).toEqual([false, true]);
  });

  test('rejects an empty range', () => {
    expect(() => sliceRide(ride, 2, 2)).toThrow(RangeError);
  });
});
