import type { Seat } from '@/constants/tripOptions';
import type { EstimateReason, FareLabel, MissingFare, Season, SurchargeKind } from '@/models/tariff/types';
import { getLocalName, i18n, translateContent } from '@/utils/i18n';

function formatSurchargeName(surchargeKind: SurchargeKind): string {
  switch (surchargeKind) {
    case 'shinkansen':
      return i18n._('Shinkansen surcharge');
    case 'limited_express':
      return i18n._('Limited express surcharge');
    case 'connection':
      return i18n._('Limited express and bullet train surcharge');
  }
}

/** A Green seat is named by its own charge. */
function appendSeat(surcharge: string, seat: Seat): string {
  if (seat === 'green') return surcharge;
  return seat === 'reserved'
    ? i18n._('{surcharge}, reserved', { surcharge })
    : i18n._('{surcharge}, unreserved', { surcharge });
}

function appendSeason(surcharge: string, season: Season | null): string {
  switch (season) {
    case null:
      return surcharge;
    case 'off-peak':
      return i18n._('{surcharge} (off-peak day)', { surcharge });
    case 'peak':
      return i18n._('{surcharge} (peak day)', { surcharge });
    case 'super-peak':
      return i18n._('{surcharge} (super-peak day)', { surcharge });
  }
}

export function formatFareLabel(label: FareLabel): string {
  switch (label.kind) {
    case 'jr_base_fare':
      return i18n._('JR base fare');
    case 'green_charge':
      return i18n._('Green car charge');
    case 'nozomi_ticket':
      return i18n._('Nozomi or Mizuho ticket');
    case 'any_surcharge':
      return i18n._('Express surcharge');
    case 'reservation_fee':
      return i18n._('Seat reservation beyond the free ones');
    case 'own_fare':
      return i18n._('Your own fare');
    case 'operator_fare':
      return i18n._('{operator} fare', { operator: translateContent(label.tariffName) });
    case 'link_fare':
      return i18n._('{operator} fare', { operator: getLocalName(label.name) });
    case 'named':
      return translateContent(label.name);
    case 'surcharge':
      return appendSeason(appendSeat(formatSurchargeName(label.surchargeKind), label.seat), label.season);
  }
}

export function formatMissingFare({ label, from, to }: MissingFare): string {
  return i18n._('We don’t have this price between {from} and {to}: {charge}.', {
    from: getLocalName(from),
    to: getLocalName(to),
    charge: formatFareLabel(label),
  });
}

export function formatEstimateReason(reason: EstimateReason): string {
  switch (reason.kind) {
    case 'unconfirmed_amount':
      return i18n._('We could not confirm this price against a published fare table.');
    case 'unconfirmed_distance':
      return i18n._('We could not confirm the exact length of this ride, and it is close to a step in the fare table.');
    case 'forecast_season':
      return i18n._(
        'We could not confirm whether this is a busy or quiet day, so a reserved seat may cost about ¥200 more or less.',
      );
    case 'forecast_all_reserved':
      return i18n._(
        'In this holiday the train will probably have no unreserved cars, so you may have to pay for a reserved seat.',
      );
    case 'unconfirmed_tram_transfer':
      return i18n._('We could not confirm that changing trams at this stop is free, so you may have to pay again.');
    case 'short_transfer_discount':
      return i18n._('Some railways take ¥10 to ¥20 off a short ride that continues on another railway.');
    case 'stated':
      return translateContent(reason.text);
  }
}
