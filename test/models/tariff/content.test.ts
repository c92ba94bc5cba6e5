import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import calendars from '@/assets/content/calendars/seasons';
import services from '@/assets/content/services';
import expressTables from '@/assets/content/tariffs/expresses';
import greenCharges from '@/assets/content/tariffs/green-charges.json';
import shinkansenTables from '@/assets/content/tariffs/shinkansen';
import trains from '@/assets/content/trains';
import { FIRST_TRAVEL_DATE } from '@/constants/dataVersion';
import { SEATS } from '@/constants/tripOptions';
import { getNetwork } from '@/models/content/network';
import { findRevisionInForce } from '@/models/content/revisions';
import { listSourceGroups } from '@/models/content/sources';
import { getPatterns } from '@/models/routing/patterns';
import { priceRides } from '@/models/tariff/routeFare';
import { buildLineRides, buildRides } from '@/test/support/rides';

import { buildOptions } from './fares';

const { lines, operators, stations } = getNetwork();

/** Lists every key and value of a JSON document, at any depth. */
function listEntries(file, key, value) {
  const children = typeof value === 'object' ? Object.entries(value) : [];
  return [{ file, key, value }, ...children.flatMap((child) => listEntries(file, ...child))];
}

const entries = ['tariffs', 'trains', 'calendars', 'ic-areas']
  .map((name) => join('assets/content', name))
  .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => join(directory, name)))
  .filter((file) => file.endsWith('.json'))
  .flatMap((file) => listEntries(file, '', JSON.parse(readFileSync(file, 'utf8'))));

const selectEntries = (keyPattern) => entries.filter(({ key }) => keyPattern.test(key));
const listStrings = (value) => (typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings));
const listPairIds = (table) => Object.entries(table).flatMap(([id, row]) => [id, ...Object.keys(row)]);
const collectIds = (records) => new Set(records.map((record) => record.id));
const isAscending = (values) => values.every((value, index) => index === 0 || values[index - 1] <= value);

test.each([
  ['station', /stationIds?$|ByTrain$|^interchanges$/i, stations, listStrings],
  [
    'paired station',
    /^(specialFares|fares|shinkansenFares|specialUnreservedYen|unconfirmedPairs|extraYen|knownRiseYen)$/,
    stations,
    listPairIds,
  ],
  ['keyed station', /^rows$/, stations, Object.keys],
  ['line', /lineIds?$/i, lines, listStrings],
  ['operator', /^operatorIds?$/, operators, listStrings],
  ['train', /^trainIds$/, collectIds(trains), listStrings],
  ['express table', /^expressTableIds$/, collectIds(expressTables), listStrings],
  ['calendar', /^calendarId$/, collectIds(calendars), listStrings],
  ['Green charge', /^greenChargeId$/, collectIds(greenCharges), listStrings],
  ['source', /^sourceId$/, collectIds(listSourceGroups().flatMap((group) => group.sources)), listStrings],
])('every %s id exists', (_name, keyPattern, knownIds, listIds) => {
  const references = selectEntries(keyPattern).flatMap(({ file, value }) => listIds(value).map((id) => ({ file, id })));
  expect(references).not.toEqual([]);
  expect(references.filter(({ id }) => !knownIds.has(id))).toEqual([]);
});

test('a file is named after its id', () => {
  const misnamed = selectEntries(/^$/).filter(({ file, value }) => value.id && `${value.id}.json` !== basename(file));
  expect(misnamed.map(({ file }) => file)).toEqual([]);
});

test('every tariff has a revision in force on the first travel date', () => {
  const revisionLists = entries.filter(
    ({ file, value }) => value[0]?.validFrom && !/calendars|announced-rises/.test(file),
  );
  expect(revisionLists.filter(({ value }) => !findRevisionInForce(value, FIRST_TRAVEL_DATE))).toEqual([]);
});

test('band limits strictly ascend', () => {
  const isValid = (limits) => isAscending(limits) && new Set(limits).size === limits.length;
  const listLimits = (bands) => bands.map((band) => band.upToKm ?? Infinity);
  expect(selectEntries(/bands$/i).filter(({ value }) => !isValid(listLimits(value)))).toEqual([]);
});

test('a longer band is never cheaper', () => {
  expect(selectEntries(/bands$/i).filter(({ value }) => !isAscending(value.map((band) => band.yen)))).toEqual([]);
});

test('an IC fare is within 10 yen of its paper fare', () => {
  expect(entries.filter(({ value }) => value.icYen && Math.abs(value.yen - value.icYen) >= 10)).toEqual([]);
});

test('the periods of a calendar do not overlap', () => {
  const listDates = (seasons) =>
    seasons
      .flatMap((season) => season.periods)
      .sort()
      .flat();
  expect(selectEntries(/^seasons$/).filter(({ value }) => !isAscending(listDates(value)))).toEqual([]);
});

test('a shinkansen matrix row has one value for each earlier station', () => {
  const revisions = shinkansenTables.flatMap((table) => table.revisions);
  for (const { stationIds, rows } of revisions.flatMap((row) => [row.reservedYen, row.fastAddOnYen]).filter(Boolean)) {
    expect(Object.keys(rows).filter((id) => rows[id].length !== stationIds.indexOf(id))).toEqual([]);
  }
});

test('the trains are exactly those that the services name', () => {
  expect(collectIds(trains)).toEqual(new Set(services.map((service) => service.trainId).filter(Boolean)));
});

test('every line with stopping trains has a base fare from its first stop to each other stop', () => {
  const stoppingLines = [...lines.values()].filter((line) => !line.link && getPatterns().has(`local.${line.id}`));
  const results = stoppingLines.flatMap((line) => {
    const [firstId, ...otherIds] = new Set(line.stops.map((stop) => stop.stationId));
    return otherIds.map((id) => priceRides(buildLineRides(line.id, [firstId, id]), buildOptions()));
  });
  expect(results.filter((result) => result.kind === 'unpriced')).toEqual([]);
});

test.each(SEATS)('every train has a %s price between any two of its stops', (seat) => {
  const routes = services
    .filter((service) => service.trainId && service.trainId !== 'jr-tobu-nikko')
    .flatMap(({ id }) => {
      const { stopIds } = getPatterns().get(id);
      return stopIds.flatMap((fromId, index) => stopIds.slice(index + 1).map((toId) => `${id} ${fromId}>${toId}`));
    });
  expect(routes.filter((route) => priceRides(buildRides(route), buildOptions({ seat })).kind === 'unpriced')).toEqual(
    [],
  );
});
