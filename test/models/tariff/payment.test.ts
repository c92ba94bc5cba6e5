import { formatIcRefusal } from '@/components/wording/paymentText';
import { getPayment } from '@/models/tariff/payment';
import { buildRides, reverseRides } from '@/test/support/rides';

const listPaymentsBothWays = (route) => [getPayment(buildRides(route)), getPayment(reverseRides(buildRides(route)))];

test.each([
  'jr-chuo-rapid tokyo>shinjuku',
  'jr-tokaido-east tokyo>atami',
  'jr-tokaido-central atami>mishima',
  'jr-tokaido-central nagoya>maibara',
  'jr-biwako maibara>kyoto',
  'jr-nikko utsunomiya>nikko',
  'special-rapid osaka>himeji, jr-sanyo himeji>okayama',
  'special-rapid maibara>himeji, jr-sanyo himeji>aioi',
  'marine-liner okayama>takamatsu',
  'rapid-airport new-chitose-airport>otaru',
  'jr-kagoshima hakata>mojiko',
  'access-express narita-airport-terminal-1>haneda-airport-terminal-1-2',
  'jr-sanyo-miyajima hiroshima>miyajimaguchi, jr-miyajima-ferry miyajimaguchi-pier>miyajima-pier',
])('an IC card pays for %s', (route) => {
  for (const payment of listPaymentsBothWays(route)) expect(payment).toMatchObject({ kind: 'ic', reason: null });
});

test.each([
  'narita-express-shinjuku narita-airport-terminal-1>tokyo',
  'haruka kansai-airport>kyoto',
  'skyliner narita-airport-terminal-1>nippori',
  'fuji-excursion shinjuku>kawaguchiko',
  'jr-tobu-nikko shinjuku>tobu-nikko',
  'azusa shinjuku>matsumoto',
  'hida nagoya>takayama',
  'haruka kansai-airport>osaka, kounotori osaka>kinosaki-onsen',
])('%s needs an express ticket beside the card', (route) => {
  for (const payment of listPaymentsBothWays(route)) expect(payment.kind).toBe('ic_and_express_ticket');
});

test.each([
  ['jr-yamanote shinjuku>shinagawa, nozomi shinagawa>kyoto', /bullet train/],
  ['tsubasa yonezawa>yamagata', /bullet train/],
  ['jr-tokaido-east odawara>atami, jr-tokaido-central atami>mishima', /cannot cross/],
  ['jr-tokaido-central nagoya>maibara, jr-biwako maibara>kyoto', /cannot cross/],
  ['shinano nagoya>matsumoto', /cannot cross/],
  ['shirasagi nagoya>tsuruga', /cannot cross/],
  ['hida takayama>toyama', /cannot cross/],
  ['jr-takayama gifu>takayama', /limited express passengers/],
  ['jr-chuo-west nakatsugawa>nagiso', /Nagiso/],
  ['jr-oito matsumoto>minami-otari', /Minami-Otari/],
  ['shiokaze okayama>matsuyama', /Matsuyama/],
  ['special-rapid kyoto>himeji, jr-sanyo himeji>okayama', /200 km/],
  ['special-rapid osaka>himeji, jr-sanyo himeji>hiroshima', /200 km/],
  ['jr-tokaido-east odawara>atami, jr-tokaido-central atami>kanayama, shinano kanayama>matsumoto', /leaves the/],
])('%s needs a paper ticket, for a reason that matches %s', (route, expectedReason) => {
  for (const payment of listPaymentsBothWays(route)) {
    expect(payment).toMatchObject({ kind: 'ticket', acceptsBankCard: false });
    expect(formatIcRefusal(payment.reason)).toMatch(expectedReason);
  }
});

test.each([
  ['metro-ginza shibuya>asakusa', true],
  ['access-express haneda-airport-terminal-3>asakusa', true],
  ['osaka-midosuji umeda>namba', true],
  ['nankai-airport-express namba-nankai>kansai-airport', true],
  ['nankai-main namba-nankai>haruki', false],
  ['metro-tozai nakano>otemachi', false],
  ['access-express asakusa>narita-airport-terminal-1', false],
  ['jr-yamanote tokyo>ueno', false],
  ['kyoto-karasuma kyoto>shijo', false],
])('acceptsBankCard for %s is %s', (route, expected) => {
  expect(getPayment(buildRides(route)).acceptsBankCard).toBe(expected);
});
