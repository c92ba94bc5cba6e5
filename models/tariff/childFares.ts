import type { ChildRounding } from '@/models/content/schemas/surcharges';

import type { FareAmount } from './types';

/** `icYen` is absent where an IC card pays the paper fare. */
export type TariffAmount = Pick<FareAmount, 'yen'> & Partial<FareAmount>;

/** Returns a child's half of `adultAmount`. A 1-yen IC fare is always rounded down to 1 yen. */
export function halveAmount(adultAmount: TariffAmount, rounding: ChildRounding): TariffAmount {
  const round = rounding === 'up' ? Math.ceil : Math.floor;
  const { yen, icYen, forecastMarginYen = 0 } = adultAmount;
  return {
    yen: round(yen / 2 / 10) * 10,
    icYen: icYen === undefined ? undefined : Math.floor(icYen / 2),
    forecastMarginYen: round(forecastMarginYen / 2 / 10) * 10,
  };
}
