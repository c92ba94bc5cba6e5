import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

interface ScrollTarget {
  key: string;
  /** 0 puts the item at the top of the list, and 0.5 in its middle. */
  viewPosition: number;
}

const ATTEMPT_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 50;

/** The first scroll can stop short, because the items after the target are not rendered yet. */
const REQUIRED_SUCCESS_COUNT = 2;

/** Returns list props, and a function that scrolls to an item, if there is one of that key, once the screen has focus. */
export function useScrollToItem<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const [target, scrollToItem] = useState<ScrollTarget | null>(null);
  const listRef = useRef<FlatList<Item>>(null);
  const reachedTargetRef = useRef<ScrollTarget | null>(null);
  const hasScrollFailedRef = useRef(false);
  const isFocused = useIsFocused();

  const index = target ? items.findIndex((item) => getKey(item) === target.key) : -1;

  useEffect(() => {
    if (!target || !isFocused || target === reachedTargetRef.current) return;
    if (index === -1) {
      reachedTargetRef.current = target;
      return;
    }
    let attemptCount = 0;
    let successCount = 0;
    const timer = setInterval(() => {
      attemptCount += 1;
      hasScrollFailedRef.current = false;
      listRef.current?.scrollToIndex({ index, viewPosition: target.viewPosition, animated: false });
      if (!hasScrollFailedRef.current) successCount += 1;
      if (successCount < REQUIRED_SUCCESS_COUNT && attemptCount < MAX_ATTEMPT_COUNT) return;
      reachedTargetRef.current = target;
      clearInterval(timer);
    }, ATTEMPT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [target, index, isFocused]);

  /** The item has not been measured yet. Scrolling towards it makes the list render more items. */
  function onScrollToIndexFailed() {
    hasScrollFailedRef.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }

  return { listProps: { ref: listRef, onScrollToIndexFailed }, scrollToItem };
}
