import { plural, t } from '@lingui/core/macro';

import type { Engine } from '@/hooks/useEngine';
import type { Change, Suggestion } from '@/models/itinerary/suggestions/types';
import type { Itinerary } from '@/models/itinerary/types';
import { addIsoDays, formatDate, type IsoDate } from '@/utils/dates';
import { formatList } from '@/utils/text';

import { formatStopName } from './stopText';

interface ChangeText {
  title: string;
  detail: string;
}

function describeNightMove(
  engine: Engine,
  change: Change & { kind: 'move_nights' },
  { stays, startDate }: Itinerary,
): ChangeText {
  const target = formatStopName(engine, change.target);
  const sourceTexts = change.sources.map(({ base, nightCount }) => {
    const place = formatStopName(engine, base);
    return plural(nightCount, { one: `# night fewer in ${place}`, other: `# nights fewer in ${place}` });
  });
  const { nightCount } = change;
  const earlierStays = stays.slice(
    0,
    stays.findIndex(({ base }) => base === change.target),
  );
  const arrivalDay = formatDate(addIsoDays(startDate, engine.countNights(earlierStays)));
  const shorterStays = formatList(sourceTexts);
  return {
    title: plural(nightCount, { one: `Move # night to ${target}`, other: `Move # nights to ${target}` }),
    detail: t`${shorterStays}. The longer stay starts on ${arrivalDay}.`,
  };
}

function describeDayTripMove(
  engine: Engine,
  change: Change & { kind: 'move_day_trip' },
  startDate: IsoDate,
): ChangeText {
  const place = formatStopName(engine, change.destination);
  const oldDay = formatDate(addIsoDays(startDate, change.fromDayIndex));
  const newDay = formatDate(addIsoDays(startDate, change.toDayIndex));
  if (!change.newBase) return { title: t`Visit ${place} on ${newDay}`, detail: t`That day swaps with ${oldDay}.` };
  const base = formatStopName(engine, change.newBase);
  return { title: t`Visit ${place} from ${base}`, detail: t`On ${newDay} instead of ${oldDay}.` };
}

export function describeSuggestion(engine: Engine, { change, itinerary }: Suggestion): ChangeText {
  switch (change.kind) {
    case 'move_nights':
      return describeNightMove(engine, change, itinerary);
    case 'move_day_trip':
      return describeDayTripMove(engine, change, itinerary.startDate);
    case 'reverse_loop':
      return {
        title: t`Go round the other way`,
        detail: change.bases.map((base) => formatStopName(engine, base)).join(' › '),
      };
  }
}
