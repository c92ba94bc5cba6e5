import { useDispatch } from 'react-redux';

import { type SettingsChanges, settingsChanged } from '@/models/store/settingsSlice';

import { useSavedData } from './useSavedData';

export function useSettings() {
  const dispatch = useDispatch();
  return {
    settings: useSavedData((savedData) => savedData.settings),
    updateSettings: (changes: SettingsChanges) => void dispatch(settingsChanged(changes)),
  };
}
