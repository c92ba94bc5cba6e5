import { startTransition, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

/** `onLayout` reports a resize but not a move, so the cells are resized imperceptibly whenever something moves them. */
const RESIZE_STEP = 0.02;

/** With only two sizes, two requests within one frame would cancel out. */
const CELL_SIZE_COUNT = 4;

/**
 * react-native-draggable-flatlist needs each cell's current offset within the scroll content. A browser needs the
 * returned styles and handler, or a leg drops on the wrong row.
 */
export function useDragLayout() {
  const [requestCount, setRequestCount] = useState(0);
  const remeasureCells = useCallback(() => startTransition(() => setRequestCount((count) => count + 1)), []);
  return {
    listStyle: styles.list,
    cellPadding: (requestCount % CELL_SIZE_COUNT) * RESIZE_STEP,
    remeasureCells,
  };
}

const styles = StyleSheet.create({
  // measureLayout subtracts the scroll position of every offset parent, so the list must not be one.
  list: { position: 'static', transform: 'none' },
});
