import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

const ATTEMPT_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 30;

/** Reaching an item renders every item before it, which takes seconds beyond this index. */
const MAX_TARGET_INDEX = 60;

/** Returns list props that scroll to the last item added to `items`, once the screen has focus. */
export function useScrollToAddedItem<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const listRef = useRef<FlatList<Item>>(null);
  const previousItemsRef = useRef(items);
  const hasScrollFailedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      const previousKeys = new Set(previousItemsRef.current.map(getKey));
      previousItemsRef.current = items;
      const index = items.map((item) => previousKeys.has(getKey(item))).lastIndexOf(false);
      if (index === -1 || index > MAX_TARGET_INDEX) return;

      let attemptCount = 0;
      const timer = setInterval(() => {
        attemptCount += 1;
        hasScrollFailedRef.current = false;
        listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
        if (!hasScrollFailedRef.current || attemptCount === MAX_ATTEMPT_COUNT) clearInterval(timer);
      }, ATTEMPT_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [items, getKey]),
  );

  /** The item has not been measured yet. Scrolling towards it makes the list render more items. */
  function onScrollToIndexFailed() {
    hasScrollFailedRef.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }

  return { ref: listRef, onScrollToIndexFailed };
}
