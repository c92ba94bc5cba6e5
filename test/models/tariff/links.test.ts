import { sumFareYen } from '@/models/tariff/fareResults';
import { getPayment } from '@/models/tariff/payment';
import { priceRides } from '@/models/tariff/routeFare';
import { buildRides } from '@/test/support/rides';

const OPTIONS = { date: '2027-03-05', seat: 'reserved', traveller: 'adult' };
const priceRoute = (route, overrides = {}) => priceRides(buildRides(route), { ...OPTIONS, ...overrides });

test.each([
  ['a through fare', 'takayama-kanazawa-bus takayama>kanazawa', 4400],
  [
    'two buses',
    'takayama-shirakawa-go-bus takayama>shirakawa-go, shirakawa-go-kanazawa-bus shirakawa-go>kanazawa',
    5800,
  ],
  ['the whole of a flat-fare ropeway', 'sounzan-togendai-ropeway togendai>sounzan', 2000],
  ['half of it', 'sounzan-togendai-ropeway sounzan>owakudani', 2000],
  ['a short hop with its own fare', 'togendai-moto-hakone-boat hakone-machi>moto-hakone', 600],
  ['another terminal of the airport', 'narita-airport-tokyo-bus tokyo>narita-airport-terminal-2-3', 1500],
  [
    'a boat to Miyajima, with the visitor tax',
    'genbaku-dome-mae-miyajima-pier-boat genbaku-dome-mae>miyajima-pier',
    2500,
  ],
  [
    'each boarding of a city bus',
    'kyoto-city-bus-206 kyoto>kitaoji, kyoto-city-bus-205 kitaoji>kinkakuji-michi-bus',
    460,
  ],
])('prices %s', (_name, route, expectedYen) => {
  expect(sumFareYen(priceRoute(route).parts)).toBe(expectedYen);
});

test('prices the Hakone loop at its published total', () => {
  const loop = [
    'hakone-tozan hakone-yumoto>gora',
    'hakone-cable gora>sounzan',
    'sounzan-togendai-ropeway sounzan>togendai',
    'togendai-moto-hakone-boat togendai>moto-hakone',
    'moto-hakone-hakone-yumoto-bus moto-hakone>hakone-yumoto',
  ];
  expect(sumFareYen(priceRoute(loop.join()).parts)).toBe(5800);
});

test.each([
  ['sounzan-togendai-ropeway sounzan>togendai', 700],
  ['new-chitose-airport-niseko-hirafu-bus new-chitose-airport>niseko-hirafu', 5000],
  ['uno-naoshima-miyanoura-ferry uno>naoshima-miyanoura', 190],
])('a child on %s pays ¥%i', (route, expectedYen) => {
  expect(sumFareYen(priceRoute(route, { traveller: 'child' }).parts)).toBe(expectedYen);
});

test('a pair without a listed fare is unpriced', () => {
  expect(priceRoute('hakata-yufuin-bus tenjin>hakata').kind).toBe('unpriced');
});

test.each([
  ['a sourced fare', 'matsumoto-takayama-bus matsumoto>takayama', '2027-03-05', []],
  ['a recalled fare', 'gotemba-kawaguchiko-bus gotemba>kawaguchiko', '2027-03-05', ['unconfirmed_amount']],
  ['a fare that varies by date', 'nagoya-shirakawa-go-bus nagoya>shirakawa-go', '2027-03-05', ['stated']],
  ['a winter fare on its last day', 'nagano-hakuba-bus nagano>hakuba', '2027-03-26', []],
  ['a winter fare after its season', 'nagano-hakuba-bus nagano>hakuba', '2027-03-27', ['stated']],
])('%s has the estimate reasons of its basis', (_name, route, date, expectedKinds) => {
  expect(priceRoute(route, { date }).parts[0].estimateReasons.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test.each([
  ['hakata-dazaifu-bus hakata>dazaifu', { kind: 'ic', reason: null }],
  ['toya-toyako-onsen-bus toya>toyako-onsen', { kind: 'ticket', reason: { kind: 'link' } }],
  ['uno-naoshima-miyanoura-ferry uno>naoshima-miyanoura', { kind: 'ticket', reason: { kind: 'unconfirmed_link' } }],
])('%s is paid as %j', (route, expected) => {
  expect(getPayment(buildRides(route))).toMatchObject(expected);
});
