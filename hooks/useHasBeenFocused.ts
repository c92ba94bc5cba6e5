import { useNavigation } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

/** Returns whether the screen has had focus. Unlike `useIsFocused`, it causes no render when the screen loses focus. */
export function useHasBeenFocused(): boolean {
  const navigation = useNavigation();
  const [hasBeenFocused, setHasBeenFocused] = useState(navigation.isFocused());
  useEffect(() => navigation.addListener('focus', () => setHasBeenFocused(true)), [navigation]);
  return hasBeenFocused;
}
