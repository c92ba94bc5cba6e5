import { freeze } from '@reduxjs/toolkit';

import type { Task } from '@/utils/task';

import { countBytes } from './checkLimits';
import { selectLegs } from './selectors';
import type { SavedData } from './types';

/** Serializes, measures and freezes each loaded trip, which the first edit would otherwise do for all of them. */
export function* prepareEdits(savedData: SavedData): Task<void> {
  for (const trip of savedData.trips) {
    const record = freeze({ trip, legs: selectLegs(savedData, trip.id) }, true);
    countBytes([record]);
    yield;
  }
}
