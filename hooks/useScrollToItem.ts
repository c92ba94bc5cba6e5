import { useFocusEffect } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import type { View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

import { type RowPosition, scrollToRow } from './scrollToRow';

export interface ScrollTarget extends Pick<RowPosition<unknown>, 'alignment'> {
  key: string;
}

const ATTEMPT_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 100;

/** A mounted target still moves while the items above it are rendered and measured. */
const REQUIRED_SUCCESS_COUNT = 8;

/**
 * Scrolls to each new `target`, if an item has its key, once the screen has focus, and then calls `onScrollEnd`.
 * The list takes `listProps`, and each item's view takes the result of `getItemRef`.
 */
export function useScrollToItem<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  target: ScrollTarget | null,
  onScrollEnd?: () => void,
) {
  const listRef = useRef<FlatList<Item>>(null);
  const targetViewRef = useRef<View>(null);
  const finishedTargetRef = useRef<ScrollTarget | null>(null);

  const targetItem = items.find((item) => getKey(item) === target?.key);

  const endScroll = useCallback(() => {
    if (target === finishedTargetRef.current) return;
    finishedTargetRef.current = target;
    onScrollEnd?.();
  }, [target, onScrollEnd]);

  useFocusEffect(
    useCallback(() => {
      if (!target || !targetItem) return;
      let attemptCount = 0;
      let successCount = 0;
      const timer = setInterval(() => {
        if (target === finishedTargetRef.current || !listRef.current) return clearInterval(timer);
        const view = targetViewRef.current;
        scrollToRow(listRef.current, { item: targetItem, view, alignment: target.alignment });
        attemptCount += 1;
        if (view) successCount += 1;
        if (successCount === REQUIRED_SUCCESS_COUNT || attemptCount === MAX_ATTEMPT_COUNT) endScroll();
      }, ATTEMPT_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [target, targetItem, endScroll]),
  );

  /** The item has not been measured yet. Scrolling to the last measured one makes the list render the next items. */
  function onScrollToIndexFailed({ highestMeasuredFrameIndex }: { highestMeasuredFrameIndex: number }) {
    listRef.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
  }

  const targetKey = target?.key;
  const getItemRef = useCallback(
    (item: Item) => (getKey(item) === targetKey ? targetViewRef : undefined),
    [getKey, targetKey],
  );

  return { listProps: { ref: listRef, onScrollToIndexFailed }, getItemRef, endScroll };
}
