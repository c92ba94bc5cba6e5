import { useNavigation } from 'expo-router/react-navigation';
import { startTransition, useCallback, useEffect, useState } from 'react';

import type { Leg } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';

import { useToday } from './useToday';

/** A trip with more legs opens folded. */
const MAX_UNFOLDED_LEG_COUNT = 8;

/** A leg and its return. An edit that changes more days than this is one of the whole itinerary. */
const MAX_EDITED_DATE_COUNT = 2;

/** A list reaches a row only by rendering all that precede it, so it does not scroll past more than this many. */
const MAX_SCROLLED_ROW_COUNT = 20;

const listDates = (legs: readonly Leg[]) => [...new Set(legs.map(({ date }) => date))];

/** Lists the legs that an edit of one journey has added or moved to another date. */
function listEditedLegs(oldLegs: readonly Leg[], legs: readonly Leg[]): Leg[] {
  const oldDatesById = new Map(oldLegs.map(({ id, date }) => [id, date]));
  const editedLegs = legs.filter(({ id, date }) => oldDatesById.get(id) !== date);
  return listDates(editedLegs).length <= MAX_EDITED_DATE_COUNT ? editedLegs : [];
}

/** Returns the date at which a list must start to scroll to `targetDate` at once, or null if it can show every day. */
function findFirstShownDate(legs: readonly Leg[], unfoldedDates: ReadonlySet<IsoDate>, targetDate: IsoDate) {
  const earlierLegs = legs.filter(({ date }) => date < targetDate);
  const rowCount = listDates(earlierLegs).length + earlierLegs.filter(({ date }) => unfoldedDates.has(date)).length;
  const isDistant = rowCount > MAX_SCROLLED_ROW_COUNT && earlierLegs.length < legs.length;
  return isDistant ? earlierLegs.at(-1)!.date : null;
}

export type DayFolding = ReturnType<typeof useDayFolding>;

/** Holds which days show their legs: at first all of a short trip and today of a long one, then any that gains a leg. */
export function useDayFolding(legs: readonly Leg[]) {
  const navigation = useNavigation();
  const today = useToday();
  const [unfoldedDates, setUnfoldedDates] = useState<ReadonlySet<IsoDate>>(
    () => new Set(legs.length <= MAX_UNFOLDED_LEG_COUNT ? listDates(legs) : [today]),
  );
  const [previousLegs, setPreviousLegs] = useState(legs);
  const [addedLeg, setAddedLeg] = useState<Leg | null>(null);
  const [firstShownDate, setFirstShownDate] = useState(() => findFirstShownDate(legs, unfoldedDates, today));
  const [deferredLegs, setDeferredLegs] = useState<readonly Leg[]>([]);

  if (legs !== previousLegs) {
    const editedLegs = listEditedLegs(previousLegs, legs);
    const newLeg = editedLegs.filter(({ id }) => !previousLegs.some((leg) => leg.id === id)).at(-1);
    const shownLegs = previousLegs.every(({ date }) => unfoldedDates.has(date)) ? legs : editedLegs;
    setPreviousLegs(legs);
    setUnfoldedDates(new Set([...unfoldedDates, ...listDates(shownLegs)]));
    if (newLeg) {
      setAddedLeg(newLeg);
      setDeferredLegs(legs.filter((leg) => leg === newLeg || !unfoldedDates.has(leg.date)));
    }
    const hiddenLeg = firstShownDate && editedLegs.find(({ date }) => date < firstShownDate);
    // A leg that arrives while the screen has focus is one that Undo restores, where the list already is.
    if (newLeg && !navigation.isFocused()) setFirstShownDate(findFirstShownDate(legs, unfoldedDates, newLeg.date));
    else if (hiddenLeg) setFirstShownDate(hiddenLeg.date);
  }

  // A leg's row is slow to mount, so new rows wait for a background render, except the first that a tap unfolds.
  useEffect(() => {
    if (deferredLegs.length > 0) startTransition(() => setDeferredLegs([]));
  }, [deferredLegs]);

  const toggleDate = useCallback(
    (date: IsoDate) => {
      setDeferredLegs(legs.filter((leg) => leg.date === date).slice(1));
      setUnfoldedDates(
        (dates) => new Set(dates.has(date) ? [...dates].filter((other) => other !== date) : [...dates, date]),
      );
    },
    [legs],
  );

  const isAllUnfolded = legs.every(({ date }) => unfoldedDates.has(date));
  const isAnyUnfolded = legs.some(({ date }) => unfoldedDates.has(date));

  function toggleAll() {
    setDeferredLegs(legs.filter(({ date }) => !unfoldedDates.has(date)).slice(1));
    setUnfoldedDates(new Set(isAllUnfolded ? [] : listDates(legs)));
  }

  return {
    unfoldedDates,
    deferredLegs,
    isAllUnfolded,
    isAnyUnfolded,
    addedLeg,
    firstShownDate,
    showEarlierDays: () => setFirstShownDate(null),
    toggleDate,
    toggleAll,
  };
}
