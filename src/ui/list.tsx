import type { Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { CONTENT_COLUMN, SPACE } from './theme';

type Props<Item> = FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

/** A list with the screen's margins, which draws only the rows in and near view. */
export function List<Item>({ contentContainerStyle, ...props }: Props<Item>) {
  return (
    <FlatList
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: SPACE.l,
    ...CONTENT_COLUMN,
  },
});
