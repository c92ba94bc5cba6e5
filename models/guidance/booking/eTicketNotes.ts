import type { PaidArea } from '@/models/guidance/paidAreas';
import type { CheckNote } from '@/models/guidance/types';
import { getPayment } from '@/models/tariff/payment';
import { isShinkansenRide } from '@/models/tariff/rideGroups';
import type { RidePart } from '@/models/trips/evaluation/types';

import { findSeller } from './sellers';

const isShinkansenPart = ({ ride }: RidePart) => isShinkansenRide(ride);

/** Lists the ordinary trains of `area` that are on the same side of its shinkansen as `part`. */
function listConnectingParts({ parts }: PaidArea, part: RidePart): RidePart[] {
  const shinkansenIndex = parts.findIndex(isShinkansenPart);
  const sideParts =
    parts.indexOf(part) < shinkansenIndex ? parts.slice(0, shinkansenIndex) : parts.slice(shinkansenIndex);
  return sideParts.filter((sidePart) => !isShinkansenPart(sidePart));
}

/**
 * Lists how a gate of `area` is passed by a traveller who booked its shinkansen as an e-ticket. `gateParts` are the parts
 * next to the gate: one at an entry or exit, and two at a transfer gate.
 */
export function listETicketNotes(area: PaidArea, gateParts: readonly RidePart[]): CheckNote[] {
  const eTicketSellers = area.parts.flatMap((part) => findSeller([part]) ?? []).filter(({ eTicket }) => eTicket);
  if (eTicketSellers.length === 0) return [];
  const acceptsQrCode = eTicketSellers.every(({ eTicket }) => eTicket === 'qr_or_ic_card');
  const ordinaryPart = gateParts.find((part) => !isShinkansenPart(part));
  const connectingParts = ordinaryPart ? listConnectingParts(area, ordinaryPart) : [];
  // No source says how a gate reads an e-ticket together with a pass, and the steps already lead to the staffed gate.
  if ([...gateParts, ...connectingParts].some(({ baseFare }) => baseFare.kind === 'purchase')) return [];
  if (!ordinaryPart) return [{ kind: 'e_ticket', acceptsQrCode }];

  const connectsByIcCard = getPayment(connectingParts.map(({ ride }) => ride)).kind !== 'ticket';
  return gateParts.some(isShinkansenPart)
    ? [{ kind: 'e_ticket_transfer', acceptsQrCode, connectsByIcCard }]
    : [{ kind: 'e_ticket_connection', connectsByIcCard }];
}
