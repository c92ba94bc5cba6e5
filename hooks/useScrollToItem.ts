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

/** The first scrolls can miss, because the items around the target are not rendered and measured yet. */
const REQUIRED_SUCCESS_COUNT = 8;

/**
 * Returns list props, a function that scrolls to an item, if there is one of that key, once the screen has focus, and a
 * function that cancels that scroll.
 */
export function useScrollToItem<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const [target, scrollToItem] = useState<ScrollTarget | null>(null);
  const listRef = useRef<FlatList<Item>>(null);
  const finishedTargetRef = useRef<ScrollTarget | null>(null);
  const hasScrollFailedRef = useRef(false);
  const isFocused = useIsFocused();

  const index = target ? items.findIndex((item) => getKey(item) === target.key) : -1;

  useEffect(() => {
    if (!target || !isFocused || target === finishedTargetRef.current) return;
    if (index === -1) {
      finishedTargetRef.current = target;
      return;
    }
    let attemptCount = 0;
    let successCount = 0;
    const timer = setInterval(() => {
      if (target === finishedTargetRef.current) return clearInterval(timer);
      attemptCount += 1;
      hasScrollFailedRef.current = false;
      listRef.current?.scrollToIndex({ index, viewPosition: target.viewPosition, animated: false });
      if (!hasScrollFailedRef.current) successCount += 1;
      if (successCount < REQUIRED_SUCCESS_COUNT && attemptCount < MAX_ATTEMPT_COUNT) return;
      finishedTargetRef.current = target;
      clearInterval(timer);
    }, ATTEMPT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [target, index, isFocused]);

  /**
   * The item has not been measured yet. Scrolling to the last measured one makes the list render the next items.
   * Scrolling further would skip some, and the target's offset would include their estimated heights.
   */
  function onScrollToIndexFailed({ highestMeasuredFrameIndex }: { highestMeasuredFrameIndex: number }) {
    hasScrollFailedRef.current = true;
    listRef.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
  }

  function cancelScroll() {
    finishedTargetRef.current = target;
  }

  return { listProps: { ref: listRef, onScrollToIndexFailed }, scrollToItem, cancelScroll };
}
