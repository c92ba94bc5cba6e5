import { isPaidPerRide } from '@/models/content/links';
import type { Section } from '@/models/content/types';
import { COVER_LEVELS } from '@/models/passes/coverage';
import type { Run } from '@/models/routing/runs';
import type { RunFares } from '@/models/routing/tradeOffs';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import { estimateFareRate, estimateSurchargeRate } from './fareRates';

/** An estimated charge for one hop. */
interface Charge {
  /** Paid once for a ticket, and once for each vehicle. */
  entryYen: number;
  rideYen: number;
  distanceYen: number;
}

interface Hop {
  sections: readonly Section[];
  startsFareSystem: boolean;
  baseFare: Charge;
  surcharge: Charge;
}

const NO_CHARGE: Charge = { entryYen: 0, rideYen: 0, distanceYen: 0 };

export function listHops({ pattern, stops }: Run): Hop[] {
  const { entryYen, rideYen, yenPerKm } = estimateSurchargeRate(pattern);
  return stops.slice(1).map((stop, index) => {
    const { offset } = stops[index]!;
    const sections = pattern.forwardSections.slice(offset, stop.offset);
    const { line } = sections[0]!;
    const baseYen = estimateFareRate(line, stops).entryYen;
    const sumYen = (getYenPerKm: (section: Section) => number) =>
      Math.round(sumBy(sections, (section) => (section.fareTenthsKm / 10) * getYenPerKm(section)));
    return {
      sections,
      startsFareSystem: pattern.fareBoundaryOffsets.includes(offset),
      baseFare: {
        entryYen: isPaidPerRide(line) ? 0 : baseYen,
        rideYen: isPaidPerRide(line) ? baseYen : 0,
        distanceYen: sumYen((section) => estimateFareRate(section.line).yenPerKm),
      },
      surcharge: yenPerKm > 0 ? { entryYen, rideYen, distanceYen: sumYen(() => yenPerKm) } : NO_CHARGE,
    };
  });
}

/**
 * `levels` are the cover levels by hop. A fixed charge is split equally between the start and the end of the stretch
 * that it is paid for, so that a ride costs the same in both directions.
 */
export function buildRunFares(hops: readonly Hop[], levels: readonly number[]): RunFares {
  const startYen = new Array<number>(hops.length + 1).fill(0);
  const endYen = startYen.slice();
  const entryYen = startYen.slice(1);
  let elapsedYen = 0;
  let previousHalfYen = 0;
  hops.forEach((hop, index) => {
    const level = levels[index] ?? COVER_LEVELS.none;
    const baseFare = level >= COVER_LEVELS.baseFare ? NO_CHARGE : hop.baseFare;
    const surcharge = level >= COVER_LEVELS.full ? NO_CHARGE : hop.surcharge;
    entryYen[index] = baseFare.entryYen + surcharge.entryYen;
    const halfYen = Math.round((entryYen[index] + baseFare.rideYen + surcharge.rideYen) / 2);
    const secondFareYen = hop.startsFareSystem ? Math.min(baseFare.entryYen, previousHalfYen * 2) : 0;
    elapsedYen += Math.abs(halfYen - previousHalfYen) + secondFareYen;
    startYen[index] = halfYen - elapsedYen;
    elapsedYen += baseFare.distanceYen + surcharge.distanceYen;
    endYen[index + 1] = halfYen + elapsedYen;
    previousHalfYen = halfYen;
  });
  return { startYen, endYen, entryYen };
}

/** Estimates the fares of a run for a traveller with no pass. */
export const getSingleFares = memoizeByIdentity((run: Run) => buildRunFares(listHops(run), []));
