import { t } from '@lingui/core/macro';

import { formatLegName } from '@/components/legs/legText';
import { formatTrainNames } from '@/components/segments/segmentText';
import type { Engine } from '@/hooks/useEngine';
import type { ChecklistItem } from '@/models/guidance/checklist/types';
import type { EvaluatedLeg, EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';
import type { CalendarEvent } from '@/utils/calendarFile';
import type { IsoDate } from '@/utils/dates';
import { getLocalName } from '@/utils/i18n';

import { describeAdvanceFare } from './bookingDetailText';
import { formatItemSummary, formatItemTitle, listItemDetails } from './itemText';

const BOOKING_MINUTES = 15;
const UNKNOWN_RIDE_MINUTES = 60;

const joinLines = (...lines: (string | false | undefined)[]) => lines.filter(Boolean).join('\n');

/** An item whose day has passed is put on today. */
function buildItemEvent(engine: Engine, trip: Trip, item: ChecklistItem, today: IsoDate): CalendarEvent {
  const { opening, date } = item;
  const fares = item.kind === 'book' ? engine.listFaresOnSale(item.booking, today) : [];
  const time = opening?.date === date && date >= today ? opening.time : null;
  return {
    id: `${trip.id}-${item.key}`,
    title: formatItemTitle(item),
    description: joinLines(
      formatItemSummary(item),
      ...listItemDetails(item, today),
      ...fares.map((fare) => describeAdvanceFare(fare).message),
      ...engine.listItemUrls(item),
      trip.name,
    ),
    date: date < today ? today : date,
    timing: time === null ? null : { time, minutes: BOOKING_MINUTES, hasAlarm: item.stage === 'first' },
  };
}

function buildRideEvent(engine: Engine, trip: Trip, evaluatedLeg: EvaluatedLeg<Leg>): CalendarEvent {
  const { id, date, departureTime: time, carNumber, seatNumber, note } = evaluatedLeg.leg;
  const segment = evaluatedLeg.kind === 'route' ? evaluatedLeg.segment : undefined;
  const vehicle = segment && engine.findMainVehicle(segment);
  const station = vehicle && getLocalName(vehicle.from);
  return {
    id,
    title: formatLegName(engine, evaluatedLeg.leg),
    description: joinLines(
      segment && formatTrainNames(segment.steps),
      time && station && t`Leaves ${station} at ${time}, Japan time`,
      carNumber && t`Car ${carNumber}`,
      seatNumber && t`Seat ${seatNumber}`,
      note,
      trip.name,
    ),
    date,
    timing: time ? { time, minutes: vehicle?.minutes ?? UNKNOWN_RIDE_MINUTES, hasAlarm: false } : null,
  };
}

/** Lists the open items, and the coming rides that are booked or that the traveller has given a time or a note. */
export function listCalendarEvents(
  engine: Engine,
  trip: Trip,
  { plan, items }: { plan: EvaluatedPlan<Leg>; items: readonly ChecklistItem[] },
  today: IsoDate,
): CalendarEvent[] {
  const bookedLegs = items.filter(({ kind }) => kind === 'book' || kind === 'book_flight').map(({ leg }) => leg.id);
  const rides = plan.legs.filter(
    ({ leg }) => leg.date >= today && (bookedLegs.includes(leg.id) || leg.departureTime || leg.note),
  );
  return [
    ...engine.listOpenItems(items).map((item) => buildItemEvent(engine, trip, item, today)),
    ...rides.map((leg) => buildRideEvent(engine, trip, leg)),
  ];
}
