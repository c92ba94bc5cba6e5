/**
 * An exhaustive search for small trips, without rerouting. It shares the pricing functions with the plan search, but
 * none of its options, windows, chains or bounds. It handles one adult, and ignores reservation limits and
 * airport tickets.
 */
import { getPasses } from '@/models/passes/catalog';
import { getPassLevels } from '@/models/passes/coverage';
import { listOwedParts } from '@/models/passes/owedFare';
import { findLowestPrice } from '@/models/passes/prices';
import { sliceRide } from '@/models/routing/rides';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { isWeekendOrHoliday } from '@/models/tariff/holidays';
import { canStopOver, findTicketTerms } from '@/models/tariff/stopovers';
import { sumBy } from '@/utils/collections';
import { addIsoDays, countDaysBetween } from '@/utils/dates';

const MIN_STOPOVER_LEG_TENTHS_KM = 150;

const getBaseFareYen = (rides, options) => sumBy(priceBaseFares(rides, options).parts, (part) => part.yen);

/** Splits a ride without a surcharge at the first of its intermediate stops where one of `runs` changes trains. */
function splitAtChange(ride, runs) {
  const changeIds = runs.flatMap(({ rides }) => rides.slice(1).map(({ fromStationId }) => fromStationId));
  const stationId = ride.stopIds.slice(1, -1).find((id) => changeIds.includes(id));
  if (ride.service.trainId !== null || !stationId) return [ride];
  const index = ride.sections.findIndex((section) => section.fromStationId === stationId);
  return [sliceRide(ride, 0, index), sliceRide(ride, index, ride.sections.length)];
}

/** Lists each way to put consecutive `rides` on a stopover ticket, leaving off only trains without a surcharge. */
function listSplits(run, runs) {
  const rides = run.rides.flatMap((ride) => splitAtChange(ride, runs));
  const isFirst = run === runs[0];
  const isLast = run === runs.at(-1);
  const splits = [];
  for (let start = 0; start < (isFirst ? 1 : rides.length); start++) {
    for (let end = rides.length; end > (isLast ? rides.length - 1 : start); end--) {
      const sides = [rides.slice(0, start), rides.slice(end)];
      const middle = rides.slice(start, end);
      const tenthsKm = sumBy(
        middle.flatMap((ride) => ride.sections),
        (section) => section.tenthsKm,
      );
      if (tenthsKm >= MIN_STOPOVER_LEG_TENTHS_KM && sides.flat().every((ride) => ride.service.trainId === null)) {
        splits.push({ middle, sides });
      }
    }
  }
  return splits;
}

/** Returns the lowest price of one ticket for all of `runs`, or Infinity if there is no valid one. */
function priceTicket(runs) {
  if (runs.length === 1) return runs[0].yen;
  const splitLists = runs.reduce(
    (lists, run) => lists.flatMap((list) => listSplits(run, runs).map((split) => [...list, split])),
    [[]],
  );
  const prices = splitLists.map((splits) => {
    const rides = splits.flatMap(({ middle }) => middle);
    const terms = findTicketTerms(rides);
    const stationIds = rides.flatMap((ride) => ride.sections.map((section) => section.fromStationId));
    const isValid =
      terms &&
      new Set(stationIds).size === stationIds.length &&
      runs.at(-1).day - runs[0].day < terms.validDayCount &&
      splits.slice(1).every(({ middle }) => canStopOver(terms, middle[0].fromStationId));
    const journeys = [rides, ...splits.flatMap(({ sides }) => sides)];
    return isValid ? sumBy(journeys, (journey) => getBaseFareYen(journey, runs[0].options)) : Infinity;
  });
  return Math.min(...prices);
}

/** Tries every partition of `runs` into tickets. */
function priceRuns([run, ...otherRuns], tickets, priceCachedTicket) {
  if (!run) return sumBy(tickets, priceCachedTicket);
  const partitions = [
    [...tickets, [run]],
    ...tickets
      .filter((ticket) => ticket.at(-1).legIndex < run.legIndex)
      .map((extended) => tickets.map((ticket) => (ticket === extended ? [...ticket, run] : ticket))),
  ];
  return Math.min(...partitions.map((partition) => priceRuns(otherRuns, partition, priceCachedTicket)));
}

function memoize(compute, getKey) {
  const cache = new Map();
  return (...args) => {
    const key = getKey(...args);
    if (!cache.has(key)) cache.set(key, compute(...args));
    return cache.get(key);
  };
}

function listWindows({ startDate }, legs) {
  const isRidden = (pass) =>
    legs.some(({ segment }) => getPassLevels(pass, segment.route.rides, segment.options).flat().some(Boolean));
  const days = Array.from({ length: legs.at(-1).day + 1 }, (_, day) => day);
  return [...getPasses().values()].filter(isRidden).flatMap((pass) =>
    pass.products.flatMap((product) =>
      days
        .filter(
          (day) =>
            !product.dayType || isWeekendOrHoliday(addIsoDays(startDate, day)) === (product.dayType !== 'weekday'),
        )
        .map((day) => ({
          pass,
          startDay: day,
          endDay: day + product.days - 1,
          yen: findLowestPrice(product, startDate).adultYen,
        })),
    ),
  );
}

export function findLowestTotalYen(settings, pricedLegs) {
  const legs = pricedLegs.map(({ leg, segment }, legIndex) => ({
    legIndex,
    segment,
    day: countDaysBetween(settings.startDate, leg.date),
  }));
  const listPasses = (windows, { day }) =>
    windows.filter(({ startDay, endDay }) => startDay <= day && day <= endDay).map(({ pass }) => pass);

  const priceLeg = memoize(
    ({ segment: { route, options, fareParts }, day, legIndex }, passes) => {
      const passLevels = passes.map((pass) => getPassLevels(pass, route.rides, options));
      const levels = route.rides.map((ride, rideIndex) =>
        ride.sections.map((_, index) => Math.max(0, ...passLevels.map((own) => own[rideIndex][index]))),
      );
      const parts = listOwedParts(route.rides, options, fareParts, levels) ?? [{ part: { yen: Infinity } }];
      const runs = parts
        .filter(({ part }) => part.kind === 'base')
        .map(({ part, rides }) => ({ rides, yen: part.yen, options, day, legIndex }));
      return { runs, otherYen: sumBy(parts, ({ part }) => (part.kind === 'base' ? 0 : part.yen)), key: levels.join() };
    },
    ({ legIndex }, passes) => `${legIndex} ${passes.map(({ id }) => id)}`,
  );
  const getRunsKey = (runs) =>
    runs.map(({ legIndex, rides }) => `${legIndex} ${rides[0].fromStationId} ${rides.at(-1).toStationId}`).join();
  const priceCachedTicket = memoize(priceTicket, getRunsKey);
  const priceCachedRuns = memoize((runs) => priceRuns(runs, [], priceCachedTicket), getRunsKey);

  function getSingleFaresYen(windows) {
    const prices = legs.map((leg) => priceLeg(leg, listPasses(windows, leg)));
    return sumBy(prices, ({ runs, otherYen }) => otherYen + sumBy(runs, ({ yen }) => yen));
  }

  /** A plan holds no pass that saves less than its price in single fares. */
  const paysForItself = (window, windows) =>
    getSingleFaresYen(windows.filter((other) => other !== window)) - getSingleFaresYen(windows) > window.yen;

  const allWindows = listWindows(settings, legs);
  let lowestYen = Infinity;
  function visitWindowSets(windows, nextIndex, parentCoverKey) {
    const passYen = sumBy(windows, ({ yen }) => yen);
    if (passYen >= lowestYen) return;
    const prices = legs.map((leg) => priceLeg(leg, listPasses(windows, leg)));
    // A pass that covers nothing new is in no cheapest plan.
    const coverKey = prices.map(({ key }) => key).join(' ');
    if (coverKey === parentCoverKey) return;
    const faresYen = sumBy(prices, ({ otherYen }) => otherYen) + priceCachedRuns(prices.flatMap(({ runs }) => runs));
    if (passYen + faresYen < lowestYen && windows.every((window) => paysForItself(window, windows)))
      lowestYen = passYen + faresYen;

    for (let index = nextIndex; index < allWindows.length; index++) {
      const next = allWindows[index];
      const conflictsWithNext = ({ pass, startDay, endDay }) =>
        startDay <= next.endDay &&
        next.startDay <= endDay &&
        pass.issuerIds.some((id) => next.pass.issuerIds.includes(id));
      if (!windows.some(conflictsWithNext)) visitWindowSets([...windows, next], index + 1, coverKey);
    }
  }
  visitWindowSets([], 0, null);
  return lowestYen;
}
