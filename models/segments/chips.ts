import type { PassCharge } from '@/models/passes/types';
import type { Payment } from '@/models/tariff/types';

import type { Chip } from './types';

export function listRideChips(payment: Payment, { coverage, owedYen }: PassCharge): Chip[] {
  return [{ kind: payment.kind }, coverage === 'partial' ? { kind: coverage, owedYen } : { kind: coverage }];
}
