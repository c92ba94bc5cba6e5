import * as v from 'valibot';

import { formatChip } from '@/components/wording/chipText';
import { formatEstimateReason, formatFareLabel } from '@/components/wording/fareText';
import { formatNoRouteReason } from '@/components/wording/noRouteText';
import { labelSegment } from '@/models/guidance';
import { getNationalPass } from '@/models/passes/nationalPass';
import { findSegments } from '@/models/segments';
import type { SegmentChoice } from '@/models/segments/types';

import { dateSchema, journeySchema } from './fields';

const questionSchema = v.object({
  ...journeySchema.entries,
  date: dateSchema,
  traveller: v.optional(v.picklist(['adult', 'child']), 'adult'),
  payment: v.optional(v.picklist(['ticket', 'ic']), 'ticket'),
});

function describeChoice({ segment, tags }: SegmentChoice, prefersIcCard: boolean) {
  const paysByIcCard = prefersIcCard && segment.icAccepted;
  return {
    id: segment.id,
    totalYen: paysByIcCard ? segment.icTotalYen : segment.totalYen,
    chips: labelSegment(segment, [getNationalPass('ordinary').id]).chips.map(formatChip),
    minutes: segment.route.minutes,
    tags,
    rides: segment.steps
      .filter((step) => step.kind === 'ride')
      .map(({ operator, ride }) => ({
        operator: operator.nameEn,
        mode: ride.service.mode,
        train: ride.service.trainId,
        from: ride.fromStationId,
        to: ride.toStationId,
      })),
    fareParts: segment.fareParts.map(({ label, yen, icYen }) => ({
      label: formatFareLabel(label),
      yen: paysByIcCard ? icYen : yen,
    })),
    estimateReasons: segment.estimateReasons.map(formatEstimateReason),
  };
}

export function answerSegments(question: unknown) {
  const { from, to, date, seat, traveller, payment, operators, trains, mode } = v.parse(questionSchema, question);
  const search = findSegments({
    fromStationId: from,
    toStationId: to,
    operatorIds: operators,
    trainIds: trains,
    mode,
    date,
    seat,
    traveller,
  });
  if (search.kind === 'unknown_station') throw new Error(`Unknown station id "${search.stationId}"`);
  if (search.kind === 'same_station') throw new Error(`"from" and "to" are both "${from}"`);
  if (search.kind === 'no_route') return { segments: [], ...search, reason: formatNoRouteReason(search.reason) };
  return { segments: search.choices.map((choice) => describeChoice(choice, payment === 'ic')) };
}
