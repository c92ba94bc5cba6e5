import type { RideStep, WalkStep } from '@/models/segments/types';

/** What the traveller presents at a gate. */
export type FareMedium = 'pass' | 'ic' | 'ticket';

export interface GateInstruction {
  kind: 'gate';
  /** Differs from the selected medium where that one does not work. */
  medium: FareMedium;
  /** Displayed text. */
  title: string;
  text: string;
}

export interface RideInstruction extends RideStep {
  /** True when the train continues onto the next ride's railway. */
  staysOnBoard: boolean;
  /** Trains from the same platforms that the pass does not cover. Empty unless the ride is made with the pass. */
  excludedTrainNames: readonly string[];
}

/** What to buy or reserve before the next gate. */
interface PurchaseInstruction {
  kind: 'purchase';
  /** Displayed text. */
  text: string;
}

export type Instruction = PurchaseInstruction | GateInstruction | RideInstruction | WalkStep;

/** The rides between an entry gate and an exit gate. */
export interface PaidArea {
  steps: readonly RideStep[];
  firstStep: RideStep;
  lastStep: RideStep;
  medium: FareMedium;
  /** True when the rides are on more than one railway's tariff. */
  spansFareSystems: boolean;
  /** True when one transfer ticket pays for this area and the previous one. */
  sharesPreviousTicket: boolean;
  sharesNextTicket: boolean;
  /** The visitor tax due on these rides. */
  taxYen: number;
}
