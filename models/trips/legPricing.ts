import { findStation } from '@/models/content/network';
import { getSegment } from '@/models/segments';
import { priceRoute } from '@/models/segments/buildSegment';
import type { Segment } from '@/models/segments/types';

import type { Endpoint, LegDraft, Party, PricedLeg, TripSettings, UnpricedLeg } from './types';

type PricingSettings = Pick<TripSettings, 'adults' | 'children' | 'passClass'>;
type ChildPrice = Pick<Segment, 'totalYen' | 'passOwedYen'>;

const NO_CHILD_PRICE: ChildPrice = { totalYen: 0, passOwedYen: 0 };

export function sumForParty(
  { adults, children }: Pick<Party, 'adults' | 'children'>,
  adultYen: number,
  childYen: number,
): number {
  return adults * adultYen + children * childYen;
}

function toEndpoint(stationId: string): Endpoint {
  return { stationId, name: findStation(stationId)?.nameEn ?? stationId };
}

function priceForChild({ route, options }: Segment): ChildPrice | null {
  const result = priceRoute(route, { ...options, traveller: 'child' });
  return result.kind === 'priced' ? { totalYen: result.totalYen, passOwedYen: result.passCharge.owedYen } : null;
}

export function priceLeg<Input extends LegDraft>(
  leg: Input,
  settings: PricingSettings,
): PricedLeg<Input> | UnpricedLeg<Input> {
  if (leg.kind === 'own_fare') {
    const { from, to, fareYen } = leg;
    if (fareYen === null) return { kind: 'unpriced', leg, from, to };
    const partyYen = sumForParty(settings, fareYen, leg.childFareYen ?? fareYen);
    const partyOwedYen = leg.isCoveredByPass ? 0 : partyYen;
    return { kind: 'priced', leg, from, to, segment: null, adultYen: fareYen, partyYen, partyOwedYen };
  }

  const from = toEndpoint(leg.fromStationId);
  const to = toEndpoint(leg.toStationId);
  const segment = getSegment(leg.segmentId, {
    date: leg.date,
    seat: leg.seat,
    passClass: settings.passClass,
    traveller: 'adult',
  });
  const childPrice = segment && settings.children > 0 ? priceForChild(segment) : NO_CHILD_PRICE;
  if (!segment || !childPrice) return { kind: 'unpriced', leg, from, to };

  const partyYen = sumForParty(settings, segment.totalYen, childPrice.totalYen);
  const partyOwedYen = sumForParty(settings, segment.passOwedYen, childPrice.passOwedYen);
  return { kind: 'priced', leg, from, to, segment, adultYen: segment.totalYen, partyYen, partyOwedYen };
}
