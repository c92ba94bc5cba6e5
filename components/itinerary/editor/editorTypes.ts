import type { ReactNode } from 'react';

import type { ItineraryDraft } from '@/hooks/useItineraryDraft';
import type { Connection, Itinerary, ItineraryEdit, Stop } from '@/models/itinerary/types';

/** What a part of the stop editor can do. */
export interface EditorControls {
  itinerary: Itinerary;
  /** Returns false if the edit is refused. */
  applyEdit: (edit: ItineraryEdit) => boolean;
  /** Opens the place search. */
  pickStop: (title: string, onPick: (newStop: Stop) => void) => void;
  openStopMenu: (stop: Stop) => void;
  openModeMenu: (connection: Connection) => void;
}

/** What a pasted text adds to the rows. */
export interface Annotations {
  /** Shown above the stops. */
  renderIntro: (draft: ItineraryDraft) => ReactNode;
  /** The words that `stop` came from, or null. */
  renderSource: (stop: Stop) => ReactNode;
  /** The questions about `stops`, and about words that gave no stop on the days for which `isOnDay` is true. */
  renderQuestions: (
    controls: EditorControls,
    stops: readonly Stop[],
    isOnDay?: (dayIndex: number) => boolean,
  ) => ReactNode;
}
