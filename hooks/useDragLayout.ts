import type { ViewStyle } from 'react-native';

interface DragLayout {
  listStyle?: ViewStyle;
  cellPadding?: number;
  remeasureCells?: () => void;
}

/** react-native-draggable-flatlist needs each cell's offset within the scroll content, which a phone reports itself. */
export function useDragLayout(): DragLayout {
  return {};
}
