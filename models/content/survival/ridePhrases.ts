import { getAnswers, getPhrase } from './kit';
import { fillStationSlot } from './stationSlot';
import type { LegRide, StaffMessage } from './types';

/** Joins each through ride to the one before it, leaving one ride for each train that the traveller boards. */
export function mergeThroughRides(rides: readonly LegRide[]): LegRide[] {
  const trains: LegRide[] = [];
  for (const ride of rides) {
    const train = ride.ride.isThrough ? trains.pop() : undefined;
    const passCoverage = !train || train.passCoverage === ride.passCoverage ? ride.passCoverage : 'partial';
    trains.push({ ...(train ?? ride), to: ride.to, passCoverage });
  }
  return trains;
}

function buildPlatformQuestion({ nameEn, nameJa, to }: LegRide): StaffMessage {
  return {
    en: `I am going to ${to.nameEn}. Which platform is the ${nameEn}?`,
    ja: `${to.nameJa}まで行きます。「${nameJa}」は何番線ですか。`,
    answers: getPhrase('which-platform').answers,
  };
}

function buildPierQuestion({ nameEn, nameJa, to }: LegRide): StaffMessage {
  return {
    en: `I am going to ${to.nameEn}. Where do I board the ${nameEn}?`,
    ja: `${to.nameJa}まで行きます。「${nameJa}」の乗り場はどこですか。`,
    answers: getAnswers(['straight', 'left', 'right', 'follow-me']),
  };
}

/** Lists the questions to ask before boarding each train or ferry of a leg, in travel order. */
export function listBoardingQuestions(rides: readonly LegRide[]): StaffMessage[] {
  return mergeThroughRides(rides).flatMap((train) =>
    train.ride.service.kind === 'ferry'
      ? [buildPierQuestion(train)]
      : [buildPlatformQuestion(train), fillStationSlot(getPhrase('train-stops-at'), train.to)],
  );
}
