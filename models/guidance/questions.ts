import type { ServiceMode } from '@/models/content/schemas/network';
import type { Segment } from '@/models/segments/types';
import type { BilingualName } from '@/utils/i18n';

/** Something to ask staff before boarding `service` for `to`. */
export interface BoardingQuestion {
  kind: 'platform' | 'stops_at' | 'boarding_point' | 'goes_to';
  service: BilingualName;
  to: BilingualName;
}

function listQuestionKinds(mode: ServiceMode): BoardingQuestion['kind'][] {
  if (mode === 'rail') return ['platform', 'stops_at'];
  return mode === 'funicular' || mode === 'ropeway' ? ['boarding_point'] : ['boarding_point', 'goes_to'];
}

/** Lists the questions for each vehicle of `segment`, in travel order. A through train is one vehicle. */
export function listBoardingQuestions({ steps }: Segment): BoardingQuestion[] {
  const rideSteps = steps.filter((step) => step.kind === 'ride');
  return rideSteps.flatMap((step, index) => {
    if (step.ride.isThrough) return [];
    const { to } = rideSteps.find((_, lastIndex) => lastIndex >= index && !rideSteps[lastIndex + 1]?.ride.isThrough)!;
    return listQuestionKinds(step.ride.service.mode).map((kind) => ({ kind, service: step, to }));
  });
}
