import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './longListProps';

/** FlashList recycles its cells, which leaves them out of order in the page for the Tab key and for screen readers. */
export function LongList<Item>(props: LongListProps<Item>): ReactElement {
  return <FlatList {...props} windowSize={5} />;
}
