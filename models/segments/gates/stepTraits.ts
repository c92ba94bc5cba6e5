import type { RideStep } from '@/models/segments/types';
import { getFirstSection } from '@/models/tariff/rideGroups';

/** The Tokyo subways, where some changes lead outside the gates. */
const ORANGE_GATE_OPERATOR_IDS = ['tokyo-metro', 'toei'];

export const isTram = (step: RideStep) => getFirstSection(step.ride).line.mode === 'tram';
export const isFerry = (step: RideStep) => step.ride.service.kind === 'ferry';
export const isOffPass = (step: RideStep) => step.passCoverage === 'not_covered';
export const hasSurcharge = (step: RideStep) => step.ride.service.trainId !== null;
export const hasOrangeGates = (step: RideStep) =>
  ORANGE_GATE_OPERATOR_IDS.includes(getFirstSection(step.ride).operator.id);
