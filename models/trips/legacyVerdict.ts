import { getNationalPassPrice } from '@/models/passes/nationalPass';
import type { PassSeller } from '@/models/passes/types';
import { sumBy } from '@/utils/collections';
import { type DateRange, getPassWindow, isInWindow } from '@/utils/tripDates';

import { sumForParty } from './legPricing';
import type { Outcome, PricedLeg, TripSettings, Verdict } from './types';

const CLOSE_CALL_PERCENT = 5;

function decideOutcome(savingYen: number, payPerRideYen: number): Outcome {
  // Integer arithmetic keeps a difference of exactly 5% a close call.
  if (Math.abs(savingYen) * 100 <= payPerRideYen * CLOSE_CALL_PERCENT) return 'close';
  return savingYen > 0 ? 'buy' : 'dont_buy';
}

/** Returns what the party pays for a leg on top of the pass. A leg outside `passWindow` counts in full. */
export function getUncoveredYen({ leg, partyYen, partyOwedYen }: PricedLeg, passWindow: DateRange): number {
  return isInWindow(passWindow, leg.date) ? partyOwedYen : partyYen;
}

export function calculateVerdict(
  settings: TripSettings,
  legs: readonly PricedLeg[],
  seller: PassSeller = 'official',
): Verdict {
  const { passDays, passClass, startDate } = settings;
  const passWindow = getPassWindow(settings);
  const { adultYen, childYen } = getNationalPassPrice({ passDays, passClass, seller, date: startDate });

  const payPerRideYen = sumBy(legs, (leg) => leg.partyYen);
  const passPriceYen = sumForParty(settings, adultYen, childYen);
  const uncoveredYen = sumBy(legs, (leg) => getUncoveredYen(leg, passWindow));
  const savingYen = payPerRideYen - passPriceYen - uncoveredYen;
  return { payPerRideYen, passPriceYen, uncoveredYen, savingYen, outcome: decideOutcome(savingYen, payPerRideYen) };
}
