import { Platform, type ScrollViewProps } from 'react-native';

/** For every vertical scroll view or list: a tap on a control works with the keyboard open, and a drag closes it. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // react-native-web would also close the keyboard when the browser scrolls a focused field into view.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} satisfies ScrollViewProps;
