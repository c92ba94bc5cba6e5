import { isPaidPerRide } from '@/models/content/links';
import { memoizeByIdentity, memoizeByValue } from '@/utils/lazy';

import type { Access } from './ends';
import { getGraph } from './graph';
import { getTravelMode } from './modes';
import { getRunningSeconds, getRunningTenthsKm, getRunsPerDay, isRestrictedRide } from './patterns';
import type { Change, PlatformGroup } from './platforms';
import { estimateWaitMinutes } from './runningTimes';
import type { Run } from './runs';
import type { FareRate, FareRateEstimator, RouteGoal, RouteQuery } from './types';
import { convertMinutesToCost, INFINITE_COST, WEIGHTS, type Weights } from './weights';

/** The costs of one run, by hop index. A ride costs the same in both directions. */
export interface HopCosts {
  rideCosts: number[];
  /** The cost of boarding or alighting at the hop's first stop, and at its second. */
  firstStopCosts: number[];
  secondStopCosts: number[];
}

/** The costs of a goal, before any filter. */
export interface GoalCosts {
  getHopCosts: (run: Run) => HopCosts;
  /** Returns the cost between an end of the route and the platforms of `access`. */
  getAccessCost: (access: Access) => number;
  /** By transfer index. */
  transferCosts: readonly number[];
}

interface CostModel extends Weights {
  estimateFareRate: FareRateEstimator;
}

/** About what JR charges. */
export const TYPICAL_FARE_RATE: FareRate = { entryYen: 100, yenPerKm: 16.5 };

const getTypicalFareRate: FareRateEstimator = () => TYPICAL_FARE_RATE;

function getFareMinutes(model: CostModel, { line }: Pick<PlatformGroup, 'line'>, stops?: Run['stops']): number {
  return model.perFare + model.estimateFareRate(line, stops).entryYen * model.perYen;
}

/** Returns what a ride on a run costs apart from its wait and its length. */
function getRideMinutes(model: CostModel, { pattern, stops }: Run): number {
  const { service, link, forwardSections } = pattern;
  const firstSection = forwardSections[0]!;
  const surchargeMinutes = service.kind === 'shinkansen' ? model.perShinkansen : model.perLimitedExpress;
  return (
    model.perRide +
    (service.hasSurcharge ? surchargeMinutes : 0) +
    (getTravelMode(service) === 'bus' ? model.perBus : 0) +
    (link && !link.isUsualWay ? model.perUnusualLink : 0) +
    (isPaidPerRide(firstSection.line) ? getFareMinutes(model, firstSection, stops) : 0)
  );
}

/**
 * A charge for a whole ride is split equally between boarding and alighting. So is the wait, and each change of
 * frequency on the way adds half its difference, so that a ride pays the wait of its least frequent part.
 */
function buildHopCosts(model: CostModel, run: Run): HopCosts {
  const { pattern, stops } = run;
  const { service, stopIds } = pattern;
  const rideMinutes = getRideMinutes(model, run);
  const fixedMinutesPerKm = model.perKm + (service.hasSurcharge ? model.perSurchargeKm : 0);
  const isRestricted = (fromId: string, toId: string) => !pattern.link && isRestrictedRide(pattern, fromId, toId);
  const createCosts = () => new Array<number>(stops.length - 1).fill(0);
  const costs = { rideCosts: createCosts(), firstStopCosts: createCosts(), secondStopCosts: createCosts() };
  let previousWaitMinutes: number | undefined;
  for (let hop = 0; hop < stops.length - 1; hop++) {
    const first = stops[hop]!;
    const second = stops[hop + 1]!;
    const section = pattern.forwardSections[first.offset]!;
    const waitMinutes = estimateWaitMinutes(service, getRunsPerDay(pattern, first.offset, second.offset));
    const stopMinutes = (rideMinutes + waitMinutes) / 2;
    const firstStopCost = convertMinutesToCost(stopMinutes + (first.isOccasional ? model.perOccasionalStop : 0));
    const secondStopCost = convertMinutesToCost(stopMinutes + (second.isOccasional ? model.perOccasionalStop : 0));
    // Only a traveller who stays on board through `first` pays this.
    const throughCost = convertMinutesToCost(
      Math.abs(waitMinutes - (previousWaitMinutes ?? waitMinutes)) / 2 +
        (pattern.fareBoundaryOffsets.includes(first.offset) ? getFareMinutes(model, section) : 0),
    );
    const minutesPerKm = fixedMinutesPerKm + model.estimateFareRate(section.line).yenPerKm * model.perYen;
    const km = getRunningTenthsKm(pattern, first.offset, second.offset) / 10;
    const seconds = getRunningSeconds(pattern, first.offset, second.offset);

    costs.rideCosts[hop] = seconds + convertMinutesToCost(km * minutesPerKm) + throughCost;
    costs.firstStopCosts[hop] = isRestricted(first.stationId, stopIds[stopIds.length - 1]!)
      ? INFINITE_COST
      : firstStopCost - throughCost;
    costs.secondStopCosts[hop] = isRestricted(stopIds[0]!, second.stationId) ? INFINITE_COST : secondStopCost;
    previousWaitMinutes = waitMinutes;
  }
  return costs;
}

/** A charge for a whole journey between two gates is split equally between them. */
function getGateMinutes(model: CostModel, platforms: PlatformGroup): number {
  if (isPaidPerRide(platforms.line)) return 0;
  return (platforms.isShinkansen ? model.perShinkansenJourney : getFareMinutes(model, platforms)) / 2;
}

function getTransferCost(model: CostModel, change: Change): number {
  const gateMinutes = change.crossesGates ? getGateMinutes(model, change.from) + getGateMinutes(model, change.to) : 0;
  const fareMinutes = change.splitsFare ? model.perSplitFare : 0;
  return convertMinutesToCost(change.minutes + change.walkMinutes * model.perWalkMinute + gateMinutes + fareMinutes);
}

const getCostsByGoal = memoizeByIdentity((estimateFareRate: FareRateEstimator) =>
  memoizeByValue((goal: RouteGoal): GoalCosts => {
    const model = { ...WEIGHTS[goal], estimateFareRate };
    return {
      getHopCosts: (run) => buildHopCosts(model, run),
      getAccessCost: ({ platforms, walkMinutes, penaltyMinutes }) =>
        convertMinutesToCost(
          walkMinutes * (1 + model.perWalkMinute) + getGateMinutes(model, platforms) + penaltyMinutes,
        ),
      transferCosts: getGraph().transfers.map(({ change }) => getTransferCost(model, change)),
    };
  }),
);

export function getGoalCosts({ goal, estimateFareRate }: Partial<RouteQuery>): GoalCosts {
  return getCostsByGoal(estimateFareRate ?? getTypicalFareRate)(goal ?? 'recommended');
}
