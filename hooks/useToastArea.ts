import { useNavigation } from 'expo-router/react-navigation';
import { createContext, use, useCallback, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** Sets the y coordinate in the window above which toasts are drawn. */
export const SetToastBottomContext = createContext<(y: number) => void>(() => {});

/** Returns props for the view that holds a screen's content, which keep toasts off the bars and keyboard below it. */
export function useToastArea() {
  const navigation = useNavigation();
  const setToastBottom = use(SetToastBottomContext);
  const ref = useRef<View>(null);

  const measureArea = useCallback(() => {
    if (!navigation.isFocused()) return;
    ref.current?.measureInWindow((_x, y, _width, height) => {
      if (height > 0) setToastBottom(y + height);
    });
  }, [navigation, setToastBottom]);

  useEffect(() => navigation.addListener('focus', measureArea), [navigation, measureArea]);
  return { ref, onLayout: measureArea };
}
