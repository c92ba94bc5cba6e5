import { useReducer } from 'react';
import { StyleSheet } from 'react-native';

/**
 * react-native-draggable-flatlist needs each cell's current offset within the scroll content. A browser needs the
 * returned styles and handler, or a leg drops on the wrong row.
 */
export function useDragLayout() {
  const [isCellResized, toggleCellSize] = useReducer((isResized) => !isResized, false);
  return {
    listStyle: styles.list,
    cellStyle: isCellResized ? styles.resizedCell : undefined,
    remeasureCells: toggleCellSize,
  };
}

const styles = StyleSheet.create({
  // measureLayout subtracts the scroll position of every offset parent, so the list must not be one.
  list: { position: 'static', transform: 'none' },
  // onLayout reports a resize but not a move, so the cells are resized imperceptibly whenever something moves them.
  resizedCell: { paddingBottom: 0.05 },
});
