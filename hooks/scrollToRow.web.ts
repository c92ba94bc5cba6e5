import type { FlatList } from 'react-native';

import type { RowPosition } from './scrollToRow';

/** A browser does not report that a row has moved, so the list's offsets serve only to get the row mounted. */
export function scrollToRow<Item>(list: FlatList<Item>, { index, view, alignment }: RowPosition): void {
  if (view instanceof Element) view.scrollIntoView({ block: alignment });
  else list.scrollToIndex({ index, animated: false });
}
