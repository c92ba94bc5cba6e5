import * as v from 'valibot';

import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { askedLegSchema, routeAskedLegs } from '@/dev/ask/tripLegs';

function routeLegs(...legs) {
  const askedLegs = legs.map((leg) => v.parse(askedLegSchema, { day: 1, ...leg }));
  return routeAskedLegs(askedLegs, { ...TRIP_DEFAULTS, startDate: '2027-06-01' });
}

test('a leg reports its ends and modes', () => {
  expect(routeLegs({ from: '松本', to: 'Takayama Bus Terminal', mode: 'bus' })[0].answer).toMatchObject({
    totalYen: 4400,
    from: { id: 'matsumoto', lat: expect.closeTo(36.23, 1), lon: expect.closeTo(137.96, 1) },
    to: { id: 'takayama' },
    modes: ['bus'],
  });
});

test('a leg keeps the places that it names', () => {
  const [{ draft }] = routeLegs({ from: 'kyoto', to: 'Golden Pavilion' });
  expect([draft.fromPlaceId, draft.toPlaceId]).toEqual([undefined, 'kinkaku-ji']);
});

test('a ride from a station to a sight that it serves ends at another stop of the sight', () => {
  expect(routeLegs({ from: 'Kanazawa', to: 'Omicho Market', mode: 'bus' })[0].answer.totalYen).toBe(220);
});

test('a name is resolved by the legs around it', () => {
  const [, { answer }] = routeLegs({ from: 'Fukuoka Airport', to: 'Hakata' }, { from: 'Gion', to: 'Akasaka' });
  expect(answer.from.id).toBe('gion');
});

test('a name that is not covered is null, and its leg has no price', () => {
  const [{ answer }] = routeLegs({ from: 'Tokyo', to: 'Seoul' });
  expect(answer).toMatchObject({ totalYen: null, from: { id: 'tokyo' }, to: null });
});

test('an end says when its last stretch is not held', () => {
  const [{ answer }] = routeLegs({ from: 'Shuri Castle', to: 'Ishigaki' });
  expect(answer.to).toMatchObject({ id: 'naha-airport', onward: 'flight' });
});

test('two places that are a walk from one stop are a free leg', () => {
  expect(routeLegs({ from: 'Asakusa', to: 'Senso-ji' })[0].answer.totalYen).toBe(0);
});

test('a place beyond its gateway stop is no free walk from it', () => {
  expect(routeLegs({ from: 'Kawaguchiko', to: 'Mt Fuji' })[0].answer.totalYen).not.toBe(0);
});
