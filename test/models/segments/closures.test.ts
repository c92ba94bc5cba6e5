import { formatNoRouteReason } from '@/components/wording/noRouteText';
import { getSegment } from '@/models/segments';

import { getRecommended, listSegments, listServiceIds, OPTIONS, searchSegments } from './ask';

const KAMIKOCHI_BUS = 'hirayu-onsen~local.hirayu-onsen-kamikochi-bus~kamikochi';
const SKI_BUS = 'sapporo~local.sapporo-niseko-hirafu-bus~niseko-hirafu';
const MIYAJIMA_ROPEWAY = 'miyajima-momijidani~local.miyajima-momijidani-miyajima-shishiiwa-ropeway~miyajima-shishiiwa';
const CRATER_SHUTTLE = 'aso-sanjo~local.aso-sanjo-aso-crater-bus~aso-crater';
const HIMEJI_BUS = 'himeji~local.himeji-loop-bus~himejijo-otemon-mae-bus';

test.each([
  ['the day before a season', KAMIKOCHI_BUS, '2027-04-16', 'out_of_season'],
  ['the first day of a season', KAMIKOCHI_BUS, '2027-04-17', undefined],
  ['the last day of a season', KAMIKOCHI_BUS, '2028-11-15', undefined],
  ['January in a winter season', SKI_BUS, '2028-01-10', undefined],
  ['summer for a winter season', SKI_BUS, '2027-07-01', 'out_of_season'],
  ['the last day of an inspection', MIYAJIMA_ROPEWAY, '2027-03-01', 'suspended'],
  ['the same day a year later', MIYAJIMA_ROPEWAY, '2028-03-01', undefined],
  ['a winter weekday for a weekend bus', HIMEJI_BUS, '2027-02-10', 'weekends_only'],
  ['a winter public holiday for a weekend bus', HIMEJI_BUS, '2027-02-11', undefined],
  ['a suspension with no end', CRATER_SHUTTLE, '2030-01-01', 'suspended'],
])('a saved segment is priced on %s, with its closure', (_name, id, date, expectedKind) => {
  expect(getSegment(id, { ...OPTIONS, date }).closure?.kind).toBe(expectedKind);
});

test.each([
  ['takayama', 'kamikochi', /only from about 17 Apr to 15 Nov/],
  ['tateyama', 'shinano-omachi', /only from about 15 Apr to 30 Nov/],
  ['miyajima-pier', 'miyajima-shishiiwa', /does not run from 18 Jan 2027 to 1 Mar 2027/],
])('%s to %s in February says when the service runs, and gives no detour', (fromId, toId, expected) => {
  expect(formatNoRouteReason(searchSegments(fromId, toId, { date: '2027-02-15' }).reason)).toMatch(expected);
});

test('takes the year-round way when a seasonal bus is not running', () => {
  const segment = getRecommended('shinjuku', 'fuji-5th-station', { date: '2027-10-15' });
  expect(segment.route.rides.map((ride) => ride.toStationId)).toEqual(['kawaguchiko', 'fuji-5th-station']);
});

test('replaces a runner-up that is not running', () => {
  const serviceIds = listSegments('fuji-5th-station', 'sendai-miyagi', { date: '2027-02-03' }).flatMap(listServiceIds);
  expect(serviceIds).toContain('local.tokyo-kawaguchiko-bus');
});

test('does not offer a closed service beside an open one', () => {
  const serviceIds = listSegments('sapporo', 'niseko-hirafu', { date: '2027-07-01' }).flatMap(listServiceIds);
  expect(serviceIds).not.toContain('local.sapporo-niseko-hirafu-bus');
});

test('says that no fares are held before a tariff’s first date, and gives no detour', () => {
  expect(searchSegments('kyoto', 'osaka', { date: '2025-01-01' }).reason.kind).toBe('before_fares');
});
