import { getNationalPassFilter, getNationalPassPrice, priceWithNationalPass } from '@/models/passes/nationalPass';
import { priceRides } from '@/models/tariff/routeFare';
import { buildRides } from '@/test/support/rides';

function priceForHolder(ridesText, overrides = {}) {
  const rides = buildRides(ridesText);
  const options = { date: '2027-02-05', seat: 'reserved', traveller: 'adult', passClass: 'ordinary', ...overrides };
  return priceWithNationalPass(rides, options, priceRides(rides, options).parts);
}

describe('priceWithNationalPass', () => {
  test.each([
    ['a JR local train is covered', 'yamanote tokyo>ueno', {}, 'covered', 0],
    [
      'the Tokyo Monorail is covered',
      'monorail-local monorail-hamamatsucho>haneda-airport-terminal-3',
      {},
      'covered',
      0,
    ],
    ['a reserved Hikari seat is covered', 'hikari-okayama tokyo>kyoto', {}, 'covered', 0],
    ['a subway is not covered', 'osaka-midosuji umeda>namba', {}, 'not_covered', 240],
    ['Nozomi needs its ticket', 'nozomi tokyo>kyoto', {}, 'partial', 4960],
    ['a child pays half for the Nozomi ticket', 'nozomi tokyo>kyoto', { traveller: 'child' }, 'partial', 2480],
    [
      'only the Nozomi part of a journey needs the ticket',
      'hikari-okayama tokyo>shin-osaka, nozomi shin-osaka>hiroshima',
      {},
      'partial',
      4170,
    ],
    [
      'a Green seat on an ordinary pass costs both surcharges',
      'hikari-okayama tokyo>kyoto',
      { seat: 'green' },
      'partial',
      10360,
    ],
    [
      'a Green seat on a Green pass is covered',
      'hikari-okayama tokyo>kyoto',
      { seat: 'green', passClass: 'green' },
      'covered',
      0,
    ],
    [
      'Green on Nozomi with a Green pass needs only the ticket',
      'nozomi tokyo>kyoto',
      { seat: 'green', passClass: 'green' },
      'partial',
      4960,
    ],
    ['a through train leaves its non-JR share', 'fuji-excursion shinjuku>kawaguchiko', {}, 'partial', 1770],
    [
      'the covered ferry to Miyajima leaves the tax',
      'jr-miyajima-ferry miyajimaguchi-pier>miyajima-pier',
      {},
      'covered',
      100,
    ],
    ['the ferry back from Miyajima has no tax', 'jr-miyajima-ferry miyajima-pier>miyajimaguchi-pier', {}, 'covered', 0],
    [
      'a holder never owes more than the ordinary fare',
      'nozomi kyoto>shin-osaka',
      { seat: 'unreserved' },
      'not_covered',
      580 + 870,
    ],
  ])('%s', (_name, ridesText, overrides, coverage, owedYen) => {
    expect(priceForHolder(ridesText, overrides)).toMatchObject({ coverage, owedYen });
  });

  test('each ride has its own coverage', () => {
    const charge = priceForHolder(
      'yamanote shibuya>shinagawa, nozomi shinagawa>shin-osaka, osaka-midosuji shin-osaka>namba',
    );
    expect(charge.rideCoverages).toEqual(['covered', 'partial', 'not_covered']);
  });

  test('the parts name what is owed', () => {
    expect(priceForHolder('nozomi tokyo>kyoto').owedParts).toMatchObject([{ label: { kind: 'nozomi_ticket' } }]);
  });
});

describe('getNationalPassPrice', () => {
  test.each([
    [7, 'ordinary', 'official', '2027-02-05', 50000, 25000],
    [14, 'ordinary', 'official', '2027-02-05', 80000, 40000],
    [21, 'green', 'official', '2027-02-05', 140000, 70000],
    [7, 'ordinary', 'agency', '2026-09-30', 50000, 25000],
    [7, 'ordinary', 'agency', '2026-10-01', 53000, 27000],
    [21, 'green', 'agency', '2027-02-05', 147000, 74000],
  ])('%i-day %s from the %s seller on %s', (passDays, passClass, seller, date, adultYen, childYen) => {
    expect(getNationalPassPrice({ passDays, passClass, seller, date })).toEqual({ adultYen, childYen });
  });
});

describe('getNationalPassFilter', () => {
  test.each([
    ['sakura shin-osaka>hakata', true],
    ['mizuho shin-osaka>hakata', false],
    ['nozomi tokyo>kyoto', false],
    ['osaka-midosuji umeda>namba', false],
  ])('accepts %s: %s', (ridesText, expected) => {
    const [{ service, sections }] = buildRides(ridesText);
    expect(getNationalPassFilter()(service, sections[0])).toBe(expected);
  });
});
