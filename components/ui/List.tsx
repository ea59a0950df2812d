import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useClearance';

const ROOM_FOR_ADD_BUTTON = 64;

/** A virtualised list of cards, for a `Screen` with `scroll={false}`. Items are keyed by `id`. */
export function List<Item>({ contentContainerStyle, ...props }: FlatListProps<Item>) {
  const paddingBottom = useBottomClearance() + ROOM_FOR_ADD_BUTTON;
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.gutter, gap: space.md },
});
