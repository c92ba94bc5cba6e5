/** Words for what a booking should know of, which a leg of Trip detail shows too. */
import { plural, t } from '@lingui/core/macro';

import type { AdvanceFare, Booking, SeatRisk } from '@/models/guidance/booking/types';
import type { HolidayPeak } from '@/models/tariff/holidays';
import { formatDate } from '@/utils/dates';
import { formatFare } from '@/utils/money';

export const needsBaggageSeat = ({ trains }: Booking) => trains.some((train) => train.needsBaggageSeat);

function formatPeak(peak: HolidayPeak): string {
  return {
    golden_week: t`Golden Week`,
    obon: t`Obon holiday`,
    new_year: t`New Year holiday`,
    long_weekend: t`Long weekend`,
  }[peak];
}

function formatRisk(risk: SeatRisk): string {
  if (risk.kind === 'peak') return formatPeak(risk.peak);
  return risk.kind === 'sells_out' ? t`Sells out` : t`All reserved`;
}

/** Lists the short warnings of `booking`: its most serious risk, and the need for a baggage seat. */
export function listBookingFlags(booking: Booking): string[] {
  const flags = booking.risks.slice(0, 1).map(formatRisk);
  return needsBaggageSeat(booking) ? [...flags, t`Baggage seat`] : flags;
}

export function formatAdvanceFare(fare: AdvanceFare): string {
  const amount = formatFare(fare.adultYen, fare.isEstimate);
  const stationAmount = formatFare(fare.stationYen, fare.isStationFareEstimate);
  const lastDay = formatDate(fare.lastDate, 'dayMonth');
  return t`Advance fare: ${amount} instead of ${stationAmount}, if booked by ${lastDay} and seats are left.`;
}

export function formatOpenCount(openCount: number): string {
  return openCount === 0 ? t`Nothing left to do` : plural(openCount, { one: '# thing to do', other: '# things to do' });
}
