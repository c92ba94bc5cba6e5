import { useDispatch } from 'react-redux';

import { progressCleared, stepToggled } from '@/models/store/guideProgressSlice';
import { selectDoneStepIndexes } from '@/models/store/selectors';

import { useSavedData } from './useSavedData';

export function useGuideProgress(guideId: string) {
  const dispatch = useDispatch();
  return {
    doneStepIndexes: useSavedData((savedData) => selectDoneStepIndexes(savedData, guideId)),
    toggleStep: (stepIndex: number) => void dispatch(stepToggled({ guideId, stepIndex })),
    clearProgress: () => void dispatch(progressCleared(guideId)),
  };
}
