import passFiles from '@/assets/content/passes';
import type { Section } from '@/models/content/types';
import { indexById } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import { listInboundSections, listOutboundSections, resolveArea } from './areas';
import type { AirportTicketRecord, PassRecord } from './records';

interface PassSections {
  unlimited: ReadonlySet<Section>;
  throughTrainOnly: ReadonlySet<Section>;
  /** The two directions of the pass's `roundTrip`. */
  outbound: ReadonlySet<Section>;
  inbound: ReadonlySet<Section>;
  /** The union of the four sets above, and the stations on it. */
  all: ReadonlySet<Section>;
  stationIds: ReadonlySet<string>;
}

export interface Pass extends PassRecord {
  /** Lazy, because a verdict needs only the national pass's area. */
  getSections: () => PassSections;
}

export interface AirportTicket extends AirportTicketRecord {
  sections: ReadonlySet<Section>;
}

function resolveSections({ area, throughTrainArea = {}, roundTrip = [] }: PassRecord): PassSections {
  const unlimited = resolveArea(area);
  const throughTrainOnly = resolveArea(throughTrainArea);
  const outbound = new Set(roundTrip.flatMap(listOutboundSections));
  const inbound = new Set(roundTrip.flatMap(listInboundSections));
  const all = [...unlimited, ...throughTrainOnly, ...outbound, ...inbound];
  const stationIds = new Set(all.map((section) => section.fromStationId));
  return { unlimited, throughTrainOnly, outbound, inbound, all: new Set(all), stationIds };
}

export const getPasses = createLazyGetter<ReadonlyMap<string, Pass>>(() =>
  indexById(
    (passFiles as PassRecord[]).map((record) => ({
      ...record,
      getSections: createLazyGetter(() => resolveSections(record)),
    })),
  ),
);

export const listAirportTickets = createLazyGetter<readonly AirportTicket[]>(() =>
  ([] as AirportTicketRecord[]).map((record) => ({ ...record, sections: resolveArea(record.area) })),
);

export function sharesIssuer(first: Pass, second: Pass): boolean {
  return first.issuerIds.some((issuerId) => second.issuerIds.includes(issuerId));
}
