import { FIRST_TRAVEL_DATE } from '@/constants/dataVersion';
import { linkRecords } from '@/models/content/loader/links';
import { getStation } from '@/models/content/network';
import { findRevisionInForce } from '@/models/content/revisions';

const listFailingIds = (isValid) => linkRecords.filter((link) => !isValid(link)).map(({ id }) => id);
const listStopIds = ({ stops }) => stops.map((stop) => stop.stationId);
const listPairs = ({ fares }) =>
  fares.flatMap((fare) =>
    fare.fromStationIds.flatMap((fromId) => fare.toStationIds.map((toId) => [fromId, toId].sort())),
  );

test('running times start at 0 and rise', () => {
  const isRising = ({ stops }) =>
    stops.every(({ minutes }, index) => (index ? minutes > stops[index - 1].minutes : !minutes));
  expect(listFailingIds(isRising)).toEqual([]);
});

test('the fares name every stop of their link, and no other station', () => {
  const namesStops = (link) => [...new Set(listPairs(link).flat())].sort().join() === listStopIds(link).sort().join();
  expect(listFailingIds(namesStops)).toEqual([]);
});

test('no pair has two fares on one link', () => {
  expect(listFailingIds((link) => new Set(listPairs(link).map(String)).size === listPairs(link).length)).toEqual([]);
});

test('every fare is in force on the first travel date', () => {
  const isInForce = ({ fares }) => fares.every(({ revisions }) => findRevisionInForce(revisions, FIRST_TRAVEL_DATE));
  expect(listFailingIds(isInForce)).toEqual([]);
});

test('a recalled fare, or one with a warning, is not confirmed', () => {
  const isConsistent = ({ sourceId, estimateReason, isConfirmed }) =>
    !isConfirmed || (sourceId !== 'recalled-fares' && !estimateReason);
  expect(listFailingIds(({ fares }) => fares.flatMap((fare) => fare.revisions).every(isConsistent))).toEqual([]);
});

test('an airport bus calls at an airport', () => {
  const isValid = (link) =>
    link.mode !== 'airport_bus' || listStopIds(link).some((id) => getStation(id).area === 'airports');
  expect(listFailingIds(isValid)).toEqual([]);
});
