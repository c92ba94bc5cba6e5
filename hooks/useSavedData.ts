import { useSelector } from 'react-redux';

import type { RootState, SavedData } from '@/models/store/types';

export function useSavedData<Selected>(select: (savedData: SavedData) => Selected): Selected {
  return useSelector((state: RootState) => select(state.savedData));
}
