import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

interface ScrollTarget {
  key: string;
  /** 0 puts the item at the top of the list, and 0.5 in its middle. */
  viewPosition: number;
}

const ATTEMPT_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 50;

/** Returns list props, and a function that scrolls to an item, if there is one of that key, once the screen has focus. */
export function useScrollToItem<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const [target, scrollToItem] = useState<ScrollTarget | null>(null);
  const listRef = useRef<FlatList<Item>>(null);
  const reachedTargetRef = useRef<ScrollTarget | null>(null);
  const hasScrollFailedRef = useRef(false);
  const isFocused = useIsFocused();

  const attemptScroll = useEffectEvent(({ key, viewPosition }: ScrollTarget): boolean => {
    const index = items.findIndex((item) => getKey(item) === key);
    hasScrollFailedRef.current = false;
    if (index !== -1) listRef.current?.scrollToIndex({ index, viewPosition, animated: false });
    return !hasScrollFailedRef.current;
  });

  useEffect(() => {
    if (!target || !isFocused || target === reachedTargetRef.current) return;
    let attemptCount = 0;
    let successCount = 0;
    const timer = setInterval(() => {
      attemptCount += 1;
      if (attemptScroll(target)) successCount += 1;
      // The first success can stop short, because the items after the target are not rendered yet.
      if (successCount < 2 && attemptCount < MAX_ATTEMPT_COUNT) return;
      reachedTargetRef.current = target;
      clearInterval(timer);
    }, ATTEMPT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [target, isFocused]);

  /** The item has not been measured yet. Scrolling towards it makes the list render more items. */
  function onScrollToIndexFailed() {
    hasScrollFailedRef.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }

  return { listProps: { ref: listRef, onScrollToIndexFailed }, scrollToItem };
}
