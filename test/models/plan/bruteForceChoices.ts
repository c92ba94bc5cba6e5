/** Everything that the rules let a plan contain, listed without any estimate of whether it could pay. */
import { getStation } from '@/models/content/network';
import { findCity } from '@/models/content/search/cities';
import { findProduct, getEntitlement, PASSES, PRODUCTS } from '@/models/passes/catalog';
import { getPassFilter } from '@/models/passes/coverage';
import { findRoute } from '@/models/routing/findRoute';
import { listCovers } from '@/models/passes/covers';
import { swapEnds } from '@/models/routing/ends';
import { countChanges, reverseRoute } from '@/models/routing/routes';
import { listCandidateRoutes } from '@/models/segments/candidates';
import { findRouteClosure } from '@/models/segments/closures';
import { searchPlanRoutes } from '@/models/segments/planRoutes';
import { formatSegmentId, parseSegmentId } from '@/models/segments/segmentId';
import { isInYearlyPeriod, isWeekendOrHoliday } from '@/models/tariff/holidays';
import { findDatedRoute } from '@/models/trips/legRoutes';
import { addIsoDays } from '@/utils/dates';
import { listRangeDates } from '@/utils/tripDates';
import { runTask } from '@/utils/task';

function listPlanRoutes(query) {
  if (query.fromStationId > query.toStationId) return listPlanRoutes(swapEnds(query)).map(reverseRoute);
  return runTask(searchPlanRoutes(query));
}

/** Searches the whole network once for each pass, for the route that keeps to its area most. */
const listPassRoutes = ({ fromStationId, toStationId }) =>
  PASSES.map((pass) => findRoute({ fromStationId, toStationId, goal: 'easiest', preferredRides: getPassFilter(pass) }));

const ridesAirportExpress = ({ rides }) =>
  rides.some(({ service }) => ['narita-express', 'skyliner', 'haruka', 'rapit'].includes(service.trainId));

const listScenicRides = ({ rides }) =>
  rides.filter(({ service }) => ['ropeway', 'boat'].includes(service.mode)).map(({ stopIds }) => stopIds.join());

/** Half of the longest gap between departures beyond three hours, in a day of 16 hours. */
const getWaitMinutes = ({ rides }) => Math.max(0, ...rides.map(({ runsPerDay }) => Math.round(480 / runsPerDay - 90)));

/** A ride of over two hours on a stopping train counts as one more change. */
const countLikelyChanges = (route) =>
  countChanges(route) +
  route.rides.filter(({ service, minutes }) => service.mode === 'rail' && service.kind === 'local' && minutes > 120)
    .length;

export function getEffortYen(own, route) {
  const addedMinutes = route.minutes - own.minutes + Math.max(0, getWaitMinutes(route) - getWaitMinutes(own));
  return 50 * Math.max(0, addedMinutes) + 300 * Math.max(0, countLikelyChanges(route) - countLikelyChanges(own));
}

/** Lists the routes of a leg in an ordinary seat, each with its added time and changes in yen for one traveller. */
export function listRoutes(leg, preference) {
  const own = parseSegmentId(leg.segmentId);
  const maxMinutes = own.minutes + Math.max(45, own.minutes / 3);
  const isAirportLeg = [leg.fromStationId, leg.toStationId].some((id) => id.includes('airport'));
  const keepsExpress = preference === 'balanced' && isAirportLeg && ridesAirportExpress(own);
  const { fromStationId, toStationId, minutes: ownMinutes } = own;
  const query = {
    fromStationId,
    toStationId,
    ownMinutes,
    ownWaitMinutes: getWaitMinutes(own),
    maxMinutes,
    hasAirportExpress: keepsExpress,
  };
  const others =
    preference === 'keep_routes' ? [] : [...listCandidateRoutes(leg), ...listPlanRoutes(query), ...listPassRoutes(own)];
  const reroutes = others
    .filter((route) => route?.rides.length > 0 && route.minutes <= maxMinutes && !findRouteClosure(route, leg.date))
    .filter((route) => !keepsExpress || ridesAirportExpress(route))
    .filter((route) => listScenicRides(own).every((ride) => listScenicRides(route).includes(ride)));
  return [...new Map([own, ...reroutes].map((route) => [formatSegmentId(route), route]))].map(([segmentId, route]) => ({
    segmentId,
    effortYen: getEffortYen(own, route),
  }));
}

/** A product cannot start before the day on which it is collected. */
function canBeCollectedBy({ delivery }, date, legs) {
  if (delivery.kind !== 'collected') return true;
  const getCity = (stationId) => findCity(getStation(stationId)) ?? stationId;
  const cities = (delivery.stationIds.length > 0 ? delivery.stationIds : delivery.unconfirmedStationIds).map(getCity);
  const visitedIds = legs.filter((leg) => leg.date <= date).flatMap((leg) => [leg.fromStationId, leg.toStationId]);
  return [legs[0].fromStationId, ...visitedIds].some((stationId) => cities.includes(getCity(stationId)));
}

function isOnSale({ dayType, extraMonthDays = [], startSeason, soldUntil, isSaleUnconfirmed }, date) {
  const isRightDay = !dayType || isWeekendOrHoliday(date) === (dayType === 'weekend_or_holiday');
  const isInSeason = !startSeason || isInYearlyPeriod(startSeason, date);
  const isWithdrawn = isSaleUnconfirmed || soldUntil < date;
  return (isRightDay || extraMonthDays.some((monthDay) => date.endsWith(monthDay))) && isInSeason && !isWithdrawn;
}

/** Lists every product on every day of the trip on which it can start. */
export function listProductPurchases(legs, terms) {
  const dates = listRangeDates({ firstDate: terms.startDate, lastDate: legs.at(-1).date });
  const products = PRODUCTS.filter(({ family }) => !terms.livesInJapan || family.eligibility !== 'temporary_visitor');
  return products.flatMap((product) =>
    dates
      .filter((date) => isOnSale(product, date) && canBeCollectedBy(product.family, date, legs))
      .map((startDate) => ({ kind: product.kind, productId: product.id, startDate, isBought: false })),
  );
}

export function isValidOn({ productId, startDate }, date) {
  return startDate <= date && date < addIsoDays(startDate, findProduct(productId).days);
}

export function isValidOnRoute(purchase, segmentId, leg) {
  const entitlement = getEntitlement(findProduct(purchase.productId));
  return isValidOn(purchase, leg.date) && listCovers(findDatedRoute(segmentId, leg), entitlement).length > 0;
}

export function canBuyBoth(purchase, otherPurchase) {
  const [product, other] = [purchase, otherPurchase].map(({ productId }) => findProduct(productId));
  if (product.kind !== 'pass' || other.kind !== 'pass') {
    return product.family !== other.family || product.isRoundTrip || other.isRoundTrip;
  }
  const overlaps = isValidOn(purchase, otherPurchase.startDate) || isValidOn(otherPurchase, purchase.startDate);
  return !overlaps || !product.family.issuerIds.some((issuerId) => other.family.issuerIds.includes(issuerId));
}
