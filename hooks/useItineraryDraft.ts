import { useState } from 'react';

import { MAX_LEGS_PER_TRIP } from '@/constants/limits';
import type { Itinerary, ItineraryEdit, ItinerarySettings } from '@/models/itinerary/types';

import { describeRefusal } from './refusalText';
import { useEngine } from './useEngine';
import { useShowToast } from './useShowToast';

export type ItineraryDraft = ReturnType<typeof useItineraryDraft>;

/** Holds the itinerary that the stop editor shows, with its earlier versions for Undo. */
export function useItineraryDraft(createItinerary: () => Itinerary) {
  const engine = useEngine();
  const showToast = useShowToast();
  const [versions, setVersions] = useState(() => [createItinerary()]);
  const itinerary = versions.at(-1)!;

  function replaceItinerary(newItinerary: Itinerary) {
    if (newItinerary !== itinerary) setVersions([...versions, newItinerary]);
  }

  /** Returns false if the edit is refused, after saying why. */
  function applyEdit(edit: ItineraryEdit): boolean {
    const newItinerary = engine.editItinerary(itinerary, edit);
    const isWithinLimit = newItinerary.legs.length <= MAX_LEGS_PER_TRIP;
    if (isWithinLimit) replaceItinerary(newItinerary);
    else showToast(describeRefusal({ kind: 'refused', reason: 'too_many_legs' }));
    return isWithinLimit;
  }

  /** The earlier versions have the old settings, so they are dropped. */
  function changeSettings(settings: ItinerarySettings) {
    setVersions([engine.changeItinerarySettings(itinerary, settings)]);
  }

  /** Reverts the edit that gave `version`, and every later one. */
  function undoFrom(version: Itinerary) {
    setVersions((current) => (current.indexOf(version) > 0 ? current.slice(0, current.indexOf(version)) : current));
  }

  return { itinerary, canUndo: versions.length > 1, applyEdit, replaceItinerary, changeSettings, undoFrom };
}
