import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';

export interface LongListProps<Item> extends Pick<
  ScrollViewProps,
  'tabIndex' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode' | 'refreshControl'
> {
  data: readonly Item[] | undefined;
  renderItem(row: { item: Item; index: number }): ReactElement;
  keyExtractor(item: Item): string;
  contentContainerStyle: ViewStyle;
  onEndReached(): void;
  onEndReachedThreshold: number;
  ListHeaderComponent: ReactElement | null;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement | null;
}
