import { listJourneys } from '@/models/tariff/journeys';
import { findJrIcRefusal } from '@/models/tariff/jr/icAreas';
import { acceptsBankCard, findOperatorIcRefusal } from '@/models/tariff/operators/cards';
import { buildRides } from '@/test/support/rides';

const buildJourney = (route) => listJourneys(buildRides(route))[0];

test.each([
  ['an outlying station with a reader', 'jr-senzan sendai-miyagi>yamadera', undefined],
  ['a station without a reader between two that have one', 'jr-senzan sendai-miyagi>omoshiroyama-kogen', 'no_reader'],
  ['a line whose ends are both in two areas', 'jr-tokaido-east kozu>atami', undefined],
  ['the other area between the same ends', 'jr-gotemba kozu>numazu, jr-tokaido-central numazu>atami', undefined],
  ['a line outside the area between two members', 'jr-obama tsuruga>higashi-maizuru', 'leaves_area'],
  ['two areas of one company', 'jr-minobu fuji>kofu', 'area_border'],
])('JR’s IC rule for %s', (_name, route, expectedKind) => {
  expect(findJrIcRefusal(buildJourney(route))?.kind).toBe(expectedKind);
});

test.each([
  ['ainokaze toyama>takaoka-toyama', undefined],
  ['ainokaze toyama>ichiburi', 'no_reader'],
  ['nagaden nagano>yudanaka', 'operator'],
])('the IC refusal for %s is %s', (route, expectedKind) => {
  expect(findOperatorIcRefusal(buildJourney(route))?.kind).toBe(expectedKind);
});

test.each([
  ['tokyu-toyoko shibuya>yokohama', true],
  ['romancecar odawara>hakone-yumoto', true],
  ['romancecar odawara>kazamatsuri', false],
])('acceptsBankCard for %s is %s', (route, expected) => {
  expect(acceptsBankCard(buildJourney(route))).toBe(expected);
});
