import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

type SearchableListProps<Item> = FlatListProps<Item> & {
  label: string;
  search: string;
  onSearch: (text: string) => void;
};

/** A search field over its matches, for a `Sheet` with `scroll={false}`. */
export function SearchableList<Item>({
  label,
  search,
  onSearch,
  ...list
}: SearchableListProps<Item>) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.search}>
        <SearchField label={label} value={search} onChange={onSearch} />
      </View>
      <FlatList
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text variant="secondary" centred>
            {t('common.noMatches')}
          </Text>
        }
        {...list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
