import { t } from '@lingui/core/macro';

import type { EvaluatedStopoverTicket } from '@/models/trips/evaluation/types';

import { StaffRequestButton } from './StaffRequestButton';
import { buildStopoverRequest } from './stopoverRequest';

/** Opens the staff card that orders a stopover or circular ticket for the whole party. */
export function StopoverRequestButton({ ticket }: { ticket: EvaluatedStopoverTicket }) {
  return <StaffRequestButton label={t`Show at the ticket office`} request={buildStopoverRequest(ticket)} />;
}
