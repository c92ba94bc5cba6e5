import type { IcRefusal, Payment } from '@/models/tariff/types';
import { getLocalName, i18n, translateContent } from '@/utils/i18n';

export function formatIcRefusal(refusal: IcRefusal): string {
  switch (refusal.kind) {
    case 'shinkansen':
      return i18n._('Tapping an IC card does not pay for the bullet train.');
    case 'operator':
      return i18n._('{operator} does not take IC cards.', { operator: translateContent(refusal.tariffName) });
    case 'link':
      return i18n._('{operator} does not take IC cards.', { operator: getLocalName(refusal.name) });
    case 'unconfirmed_link':
      return i18n._('{operator} may not take IC cards, so carry cash.', { operator: getLocalName(refusal.name) });
    case 'no_reader':
      return i18n._('The gates at {station} are not known to take IC cards.', {
        station: getLocalName(refusal.station),
      });
    case 'express_only_reader':
      return i18n._('At {station}, IC cards are meant for limited express passengers only.', {
        station: getLocalName(refusal.station),
      });
    case 'area_border':
      return i18n._('An IC card cannot cross from the {fromArea} area into the {toArea} area.', {
        fromArea: translateContent(refusal.fromAreaName),
        toArea: translateContent(refusal.toAreaName),
      });
    case 'leaves_area':
      return i18n._('This route leaves the {area} area on the way, so an IC card cannot pay for it.', {
        area: translateContent(refusal.areaName),
      });
    case 'distance_limit':
      return i18n._('In the {area} area, an IC card cannot pay for a journey of over {maxKm} km.', {
        area: translateContent(refusal.areaName),
        maxKm: refusal.maxKm,
      });
  }
}

/** Says why an IC card alone is not enough. Returns null if it is. */
export function formatPaymentReason({ kind, reason }: Payment): string | null {
  if (kind === 'ic_and_express_ticket') return i18n._('An IC card pays the base fare only, not the express ticket.');
  return reason && formatIcRefusal(reason);
}
