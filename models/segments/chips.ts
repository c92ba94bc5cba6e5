import type { PassCharge } from '@/models/passes/types';
import type { Payment } from '@/models/tariff/types';
import { formatYen } from '@/utils/money';
import { formatCount } from '@/utils/text';

import type { Chip } from './types';

const PAYMENT_LABELS: Record<Payment['kind'], string> = {
  ic: 'IC card OK',
  ic_and_express_ticket: 'IC + express ticket',
  ticket: 'Ticket needed',
};

function getPassLabel({ coverage, owedYen }: PassCharge): string {
  if (coverage === 'partial') return `Pass + ${formatYen(owedYen)}`;
  return coverage === 'covered' ? 'Pass covers' : 'Not on pass';
}

export function listRideChips(payment: Payment, passCharge: PassCharge): Chip[] {
  return [
    { kind: payment.kind, label: PAYMENT_LABELS[payment.kind] },
    { kind: passCharge.coverage, label: getPassLabel(passCharge) },
  ];
}

export function listWalkChips(minutes: number): Chip[] {
  return [{ kind: 'walk', label: `Walk, about ${formatCount(minutes, 'minute')}` }];
}
