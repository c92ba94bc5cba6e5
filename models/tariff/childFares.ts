import type { Traveller } from '@/constants/tripOptions';
import type { Amount } from '@/models/content/schemas/fares';
import type { ChildRounding } from '@/models/content/schemas/surcharges';

/** Returns what `traveller` pays of `adultAmount`. A child's 1-yen IC fare is always rounded down to 1 yen. */
export function getTravellerAmount(adultAmount: Amount, traveller: Traveller, rounding: ChildRounding): Amount {
  if (traveller === 'adult') return adultAmount;
  const round = rounding === 'up' ? Math.ceil : Math.floor;
  const { yen, icYen } = adultAmount;
  return { yen: round(yen / 2 / 10) * 10, icYen: icYen === undefined ? undefined : Math.floor(icYen / 2) };
}
