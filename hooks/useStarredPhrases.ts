import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { starToggled } from '@/models/store/starredPhrasesSlice';

import { useSavedData } from './useSavedData';

export function useStarredPhrases() {
  const dispatch = useDispatch();
  const starredPhraseIds: readonly string[] = useSavedData((savedData) => savedData.starredPhraseIds);
  const toggleStar = useCallback((phraseId: string) => void dispatch(starToggled(phraseId)), [dispatch]);
  return { starredPhraseIds, toggleStar };
}
