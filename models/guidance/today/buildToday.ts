import { listOpenItems } from '@/models/guidance/checklist/queries';
import type { ChecklistItem } from '@/models/guidance/checklist/types';
import type { EvaluatedLeg, EvaluatedPlan, ValidPurchase } from '@/models/trips/evaluation/types';
import { isSameStationWalk } from '@/models/trips/ownFares';
import type { Leg } from '@/models/trips/records';
import { addIsoDays, countDaysBetween, countMinutesBetween, type IsoDate } from '@/utils/dates';
import { isInWindow } from '@/utils/tripDates';

/** A ride stays the next one for this long after it should have ended, in case it was late or missed. */
const DELAY_MARGIN_MINUTES = 60;

export interface Today {
  /** Today's rides that are still to come, in travel order. */
  remainingLegs: readonly EvaluatedLeg<Leg>[];
  hasRides: boolean;
  /** The passes and stopover tickets that are valid today. `dayCount` includes today. */
  validities: readonly { purchase: ValidPurchase; dayCount: number }[];
  todayItems: readonly ChecklistItem[];
  tomorrowItems: readonly ChecklistItem[];
  /** The first of tomorrow's main rides. */
  tomorrowLeg: EvaluatedLeg<Leg> | undefined;
}

function isRide(evaluatedLeg: EvaluatedLeg): boolean {
  return evaluatedLeg.kind === 'route' ? evaluatedLeg.parts.length > 0 : !isSameStationWalk(evaluatedLeg.leg);
}

const getMinutes = (leg: EvaluatedLeg) => (leg.kind === 'route' ? leg.segment.route.minutes : 0);

/** A main ride is at least half as long as the longest. One with the traveller's own fare outranks any route. */
function findFirstMainRide(rides: readonly EvaluatedLeg<Leg>[]): EvaluatedLeg<Leg> | undefined {
  const maxMinutes = Math.max(...rides.map(getMinutes));
  return rides.find(({ kind }) => kind !== 'route') ?? rides.find((ride) => getMinutes(ride) >= maxMinutes / 2);
}

function isOver(evaluatedLeg: EvaluatedLeg, time: string): boolean {
  const { isRidden, departureTime } = evaluatedLeg.leg;
  if (isRidden) return true;
  if (!departureTime) return false;
  return countMinutesBetween(departureTime, time) > getMinutes(evaluatedLeg) + DELAY_MARGIN_MINUTES;
}

/** A pass for any few days of a longer period has as many left as the plan has not used before `today`. */
function countDaysLeft(purchase: ValidPurchase, { legs }: EvaluatedPlan, today: IsoDate): number {
  const dayCount = countDaysBetween(today, purchase.lastDate) + 1;
  const product = purchase.kind === 'pass' ? purchase.product : null;
  if (product?.kind !== 'pass' || !product.family.maxTravelDays) return dayCount;
  const usedDates = purchase.legIndexes.map((index) => legs[index]!.leg.date).filter((date) => date < today);
  return Math.min(dayCount, product.family.maxTravelDays - new Set(usedDates).size);
}

/** Says whether `item` is needed by `date`, is done at a station by then, or is a seat at risk that goes on sale then. */
function isDueBy(item: ChecklistItem, date: IsoDate): boolean {
  if (item.leg.date <= date) return true;
  if (item.kind === 'buy' && item.purchase.kind !== 'stopover_ticket') {
    const { collection } = item.purchase;
    return collection?.kind === 'on_trip' && collection.date <= date;
  }
  return item.stage !== 'ahead' && item.date === date;
}

/** Describes the day `today` of a trip that follows `plan`. `time` is the time in Japan, as `HH:MM`. */
export function buildToday(
  plan: EvaluatedPlan<Leg>,
  items: readonly ChecklistItem[],
  today: IsoDate,
  time: string,
): Today {
  const tomorrow = addIsoDays(today, 1);
  const listRides = (date: IsoDate) => plan.legs.filter((leg) => leg.leg.date === date && isRide(leg));
  const rides = listRides(today);
  // Once a ride is over, so are those before it, whether or not they were marked.
  const lastOverIndex = rides.map((leg) => isOver(leg, time)).lastIndexOf(true);
  const openItems = listOpenItems(items);
  return {
    remainingLegs: rides.slice(lastOverIndex + 1),
    hasRides: rides.length > 0,
    validities: plan.purchases
      .filter((purchase) => purchase.kind !== 'visitor_ticket' && isInWindow(purchase, today))
      .filter(({ stored, problem }) => stored.isBought || !problem)
      .map((purchase) => ({ purchase, dayCount: countDaysLeft(purchase, plan, today) }))
      .filter(({ dayCount }) => dayCount > 0),
    todayItems: openItems.filter((item) => isDueBy(item, today)),
    tomorrowItems: openItems.filter((item) => !isDueBy(item, today) && isDueBy(item, tomorrow)),
    tomorrowLeg: findFirstMainRide(listRides(tomorrow)),
  };
}
