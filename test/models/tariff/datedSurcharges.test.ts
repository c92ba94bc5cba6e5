import { formatFareLabel } from '@/components/wording/fareText';
import { priceSurcharges } from '@/models/tariff/surcharges';
import { buildRides } from '@/test/support/rides';

import { getParts, getTotalYen, listReasons, priceWith } from './fares';

const priceRoute = (route, seat, date) => priceWith(priceSurcharges, buildRides(route), { seat, date });

const HIKARI = 'hikari-okayama tokyo>kyoto';
const KAGAYAKI = 'kagayaki tokyo>kanazawa';
const NOZOMI = 'nozomi tokyo>shin-osaka';

describe('seasons', () => {
  test.each([
    ['off-peak takes off 200', HIKARI, 'reserved', '2027-01-19', 5290],
    ['peak adds 200', HIKARI, 'reserved', '2027-03-19', 5690],
    ['super-peak adds 400', HIKARI, 'reserved', '2027-01-03', 5890],
    ['Green follows the season', HIKARI, 'green', '2027-02-02', 10160],
    ['unreserved does not', HIKARI, 'unreserved', '2027-01-03', 4960],
    ['6 January is off-peak in the west', HIKARI, 'reserved', '2027-01-06', 5290],
    ['6 January is super-peak in the east', KAGAYAKI, 'reserved', '2027-01-06', 7300],
    [
      'each of two seat fees changes',
      'hikari-okayama kyoto>okayama, sakura okayama>kumamoto',
      'reserved',
      '2027-03-19',
      9740,
    ],
    [
      'a change at Tsuruga follows the east calendar once',
      'thunderbird osaka>tsuruga, tsurugi tsuruga>kanazawa',
      'reserved',
      '2027-01-06',
      4570 + 400,
    ],
    ['the Thunderbird follows the east calendar', 'thunderbird osaka>tsuruga', 'reserved', '2027-01-06', 2390 + 400],
    ['the Haruka follows the west calendar', 'haruka kansai-airport>kyoto', 'reserved', '2027-01-19', 1530],
    ['JR Kyushu’s expresses have no off-peak', 'sonic hakata>beppu', 'reserved', '2027-01-19', 2730],
    ['JR Kyushu’s expresses have a peak', 'sonic hakata>beppu', 'reserved', '2027-03-19', 2930],
    ['the Azusa has one price all year', 'azusa shinjuku>matsumoto', 'reserved', '2027-01-03', 2550],
    ['the Hokuto has one price all year', 'hokuto sapporo>hakodate', 'reserved', '2027-01-03', 3170],
  ])('%s', (_name, route, seat, date, expectedYen) => {
    expect(getTotalYen(priceRoute(route, seat, date))).toBe(expectedYen);
  });

  test('the label names the season', () => {
    expect(formatFareLabel(getParts(priceRoute(HIKARI, 'reserved', '2027-03-19'))[0].label)).toBe(
      'Shinkansen surcharge, reserved (peak day)',
    );
  });

  test.each([
    ['after the east calendar', KAGAYAKI, '2028-04-01', 6900],
    ['on Tobu', 'tobu-nikko-express asakusa>tobu-nikko', '2027-03-05', 1650],
  ])('an unknown season %s is an estimate at the regular price', (_name, route, date, expectedYen) => {
    expect(getParts(priceRoute(route, 'reserved', date))).toMatchObject([
      { yen: expectedYen, estimateReasons: [{ kind: 'forecast_season' }] },
    ]);
  });

  test.each([
    ['Golden Week is super-peak', '2027-05-03', 400],
    ['New Year’s Day is regular', '2028-01-01', 0],
    ['Obon is peak', '2027-08-10', 200],
    ['an autumn Friday is peak', '2027-10-22', 200],
    ['the Monday of an autumn long weekend is peak', '2027-10-11', 200],
    ['an autumn Tuesday is regular', '2027-10-19', 0],
    ['the eve of September’s long weekend is peak', '2027-09-17', 200],
    ['a June Tuesday is off-peak', '2027-06-08', -200],
    ['the eve of a holiday is not off-peak', '2027-09-22', 0],
  ])('in the west forecast, %s', (_name, date, adjustmentYen) => {
    expect(getParts(priceRoute(HIKARI, 'reserved', date))).toMatchObject([
      { yen: 5490 + adjustmentYen, estimateReasons: [{ kind: 'forecast_season' }], forecastMarginYen: 200 },
    ]);
  });

  test.each([
    ['Nozomi in Golden Week', NOZOMI, '2027-05-03', true],
    ['Nozomi on a long weekend', NOZOMI, '2027-10-10', true],
    ['Nozomi on an ordinary weekend', NOZOMI, '2027-10-17', false],
    ['Nanki at Obon', 'nanki nagoya>shingu', '2027-08-10', true],
    ['Nanki on a long weekend', 'nanki nagoya>shingu', '2027-10-10', false],
  ])('an unreserved seat on %s: forecast to need a reservation', (_name, route, date, expected) => {
    const reasons = getParts(priceRoute(route, 'unreserved', date)).flatMap((part) => part.estimateReasons);
    expect(reasons.some(({ kind }) => kind === 'forecast_all_reserved')).toBe(expected);
  });

  test('an unknown season leaves an unreserved seat exact', () => {
    expect(listReasons(priceRoute(HIKARI, 'unreserved', '2027-04-01'))).toEqual([]);
  });
});

describe('announced rises', () => {
  // The published prices are for the regular season, and each of these dates is forecast to be off-peak.
  const OFF_PEAK_YEN = -200;
  const hasRiseReason = (result) => listReasons(result).some((reason) => reason.includes('not known yet'));

  test.each([
    ['Nozomi is unchanged on 30 June', NOZOMI, 'reserved', '2027-06-30', 14720 - 8910],
    ['Nozomi rises on 1 July', NOZOMI, 'reserved', '2027-07-01', 15420 - 8910],
    ['Nozomi from Kyoto rises by the same', 'nozomi kyoto>tokyo', 'reserved', '2027-07-01', 5810 + 700],
    ['Nozomi to Hiroshima rises by more', 'nozomi tokyo>hiroshima', 'reserved', '2027-07-01', 20620 - 11880],
    ['Hikari does not rise', HIKARI, 'reserved', '2027-07-01', 5490],
    ['Mizuho inside Kyushu does not rise', 'mizuho hakata>kumamoto', 'reserved', '2027-07-01', 3420],
    ['Green has only the July rise on 14 December', NOZOMI, 'green', '2027-12-14', 19590 + 700 - 8910],
    ['Green rises on 15 December', NOZOMI, 'green', '2027-12-15', 23290 - 8910],
  ])('%s', (_name, route, seat, date, expectedYen) => {
    const result = priceRoute(route, seat, date);
    expect([getTotalYen(result), hasRiseReason(result)]).toEqual([expectedYen + OFF_PEAK_YEN, false]);
  });

  test.each([
    ['Nozomi to Nagoya', 'nozomi tokyo>nagoya', 'reserved', '2027-07-01', 4920],
    ['Green on Hikari', HIKARI, 'green', '2027-12-15', 10360],
  ])('%s keeps its old price and says that the new one is unknown', (_name, route, seat, date, expectedYen) => {
    const result = priceRoute(route, seat, date);
    expect([getTotalYen(result), hasRiseReason(result)]).toEqual([expectedYen + OFF_PEAK_YEN, true]);
  });

  test('an unreserved seat does not rise', () => {
    expect(getTotalYen(priceRoute(NOZOMI, 'unreserved', '2027-07-01'))).toBe(4960);
  });

  test('the Skyliner’s pending rise is included as an estimate', () => {
    expect(getParts(priceRoute('skyliner nippori>narita-airport-terminal-1', 'reserved', '2027-03-13'))).toMatchObject([
      { yen: 1500, estimateReasons: [{ text: expect.stringMatching(/not yet approved/) }] },
    ]);
  });
});
