import { startTransition, useCallback, useState } from 'react';

import type { Leg } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';

import { useToday } from './useToday';

/** A trip with more legs opens folded. */
const MAX_UNFOLDED_LEG_COUNT = 8;

/** A leg and its return. An edit that changes more days than this is one of the whole itinerary. */
const MAX_EDITED_DATE_COUNT = 2;

const listDates = (legs: readonly Leg[]) => [...new Set(legs.map(({ date }) => date))];

/** Lists the legs that an edit of one journey has added or moved to another date. */
function listEditedLegs(oldLegs: readonly Leg[], legs: readonly Leg[]): Leg[] {
  const oldDatesById = new Map(oldLegs.map(({ id, date }) => [id, date]));
  const editedLegs = legs.filter(({ id, date }) => oldDatesById.get(id) !== date);
  return listDates(editedLegs).length <= MAX_EDITED_DATE_COUNT ? editedLegs : [];
}

export type DayFolding = ReturnType<typeof useDayFolding>;

/** Holds which days show their legs: at first all of a short trip and today of a long one, then any that gains a leg. */
export function useDayFolding(legs: readonly Leg[]) {
  const today = useToday();
  const [unfoldedDates, setUnfoldedDates] = useState<ReadonlySet<IsoDate>>(
    () => new Set(legs.length <= MAX_UNFOLDED_LEG_COUNT ? listDates(legs) : [today]),
  );
  const [previousLegs, setPreviousLegs] = useState(legs);
  const [addedLeg, setAddedLeg] = useState<Leg | null>(null);
  const [deferredLegs, setDeferredLegs] = useState<readonly Leg[]>([]);

  if (legs !== previousLegs) {
    const editedLegs = listEditedLegs(previousLegs, legs);
    const newLeg = editedLegs.filter(({ id }) => !previousLegs.some((leg) => leg.id === id)).at(-1);
    const shownLegs = previousLegs.every(({ date }) => unfoldedDates.has(date)) ? legs : editedLegs;
    setPreviousLegs(legs);
    setUnfoldedDates(new Set([...unfoldedDates, ...listDates(shownLegs)]));
    if (newLeg) setAddedLeg(newLeg);
  }

  /** A leg's row is slow to mount, so a tap shows the first of `revealedLegs`, and a background render the rest. */
  const deferLaterLegs = useCallback((revealedLegs: readonly Leg[]) => {
    setDeferredLegs(revealedLegs.slice(1));
    startTransition(() => setDeferredLegs([]));
  }, []);

  const toggleDate = useCallback(
    (date: IsoDate) => {
      deferLaterLegs(legs.filter((leg) => leg.date === date));
      setUnfoldedDates(
        (dates) => new Set(dates.has(date) ? [...dates].filter((other) => other !== date) : [...dates, date]),
      );
    },
    [legs, deferLaterLegs],
  );

  const isAllUnfolded = legs.every(({ date }) => unfoldedDates.has(date));
  const isAnyUnfolded = legs.some(({ date }) => unfoldedDates.has(date));

  function toggleAll() {
    deferLaterLegs(legs.filter(({ date }) => !unfoldedDates.has(date)));
    setUnfoldedDates(new Set(isAllUnfolded ? [] : listDates(legs)));
  }

  return { unfoldedDates, deferredLegs, isAllUnfolded, isAnyUnfolded, addedLeg, toggleDate, toggleAll };
}
