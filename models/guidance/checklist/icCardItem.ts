import { icCardOutlets } from '@/models/content/loader/booking';
import { listPaidAreas } from '@/models/guidance/paidAreas';
import { listIcPaidAreas } from '@/models/guidance/tickets';
import type { GuideOptions } from '@/models/guidance/types';
import { getPayment } from '@/models/tariff/payment';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import { getHeadcount } from '@/models/trips/party';
import type { Leg, Party } from '@/models/trips/records';

import { scheduleInJapan } from './schedules';
import type { ItemDraft } from './types';

/** Lists each point at which the traveller enters a gate or boards a vehicle without one, in travel order. */
function listEntries({ legs }: EvaluatedPlan<Leg>, party: Party) {
  return legs.flatMap((evaluatedLeg, legIndex) => {
    if (evaluatedLeg.kind !== 'route') return [];
    const areas = listPaidAreas(evaluatedLeg);
    const icAreas = listIcPaidAreas(areas, party);
    return areas.map((area) => {
      const { from: station, ride } = area.parts[0]!;
      const outlet = icCardOutlets.find(({ stationIds }) => stationIds?.includes(station.id));
      const sellsCards = outlet !== undefined || (area.hasGates && getPayment([ride]).kind !== 'ticket');
      return { leg: evaluatedLeg.leg, legIndex, station, outlet, sellsCards, isTapped: icAreas.includes(area) };
    });
  });
}

/** The card is got at the trip's first railway station that takes one. Returns null if no fare is paid by IC card. */
export function draftIcCardItem(plan: EvaluatedPlan<Leg>, { party, paysByIcCard }: GuideOptions): ItemDraft | null {
  const entries = listEntries(plan, party);
  const lastUseIndex = entries.map(({ isTapped }) => isTapped).lastIndexOf(true);
  if (!paysByIcCard || lastUseIndex < 0) return null;

  const sale = entries.slice(0, lastUseIndex + 1).find(({ sellsCards }) => sellsCards);
  const firstUse = entries.slice(sale && entries.indexOf(sale)).find(({ isTapped }) => isTapped)!;
  const { leg, legIndex } = sale ?? firstUse;
  return {
    kind: 'get_ic_card',
    station: sale?.station ?? null,
    headcount: getHeadcount(party, false),
    note: (sale?.outlet ?? icCardOutlets.find(({ stationIds }) => !stationIds)!).note,
    leg: firstUse.leg,
    ...scheduleInJapan(leg.date, legIndex),
  };
}
