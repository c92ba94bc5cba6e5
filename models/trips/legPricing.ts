import { findStation } from '@/models/content/network';
import { getSegment } from '@/models/segments';

import type { Endpoint, LegDraft, Party, PricedLeg, TripSettings, UnpricedLeg } from './types';

type PricingSettings = Party & Pick<TripSettings, 'passClass'>;

export function sumForParty({ adults, children }: Party, adultYen: number, childYen: number): number {
  return adults * adultYen + children * childYen;
}

function toEndpoint(stationId: string): Endpoint {
  return { stationId, name: findStation(stationId)?.nameEn ?? stationId };
}

export function priceLeg<Input extends LegDraft>(
  leg: Input,
  settings: PricingSettings,
): PricedLeg<Input> | UnpricedLeg<Input> {
  if (leg.kind === 'own_fare') {
    const { from, to, fareYen } = leg;
    const partyYen = sumForParty(settings, fareYen, leg.childFareYen ?? fareYen);
    const partyOwedYen = leg.isCoveredByPass ? 0 : partyYen;
    return { kind: 'priced', leg, from, to, segment: null, adultYen: fareYen, partyYen, partyOwedYen };
  }

  const from = toEndpoint(leg.fromStationId);
  const to = toEndpoint(leg.toStationId);
  const options = { date: leg.date, seat: leg.seat, passClass: settings.passClass };
  const segment = getSegment(leg.segmentId, { ...options, traveller: 'adult' });
  const childSegment = settings.children > 0 ? getSegment(leg.segmentId, { ...options, traveller: 'child' }) : segment;
  if (!segment || !childSegment) return { kind: 'unpriced', leg, from, to };

  const partyYen = sumForParty(settings, segment.totalYen, childSegment.totalYen);
  const partyOwedYen = sumForParty(settings, segment.passOwedYen, childSegment.passOwedYen);
  return { kind: 'priced', leg, from, to, segment, adultYen: segment.totalYen, partyYen, partyOwedYen };
}
