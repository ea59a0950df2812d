import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Row, RowGroup } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { foldText } from '@/core/text/fold';

const SEARCH_FROM = 12;

export type Option<Id> = { id: Id; title: string; detail?: string };

type OptionSheetProps<Id> = {
  visible: boolean;
  title: string;
  options: readonly Option<Id>[];
  selectedId?: Id;
  onPick: (id: Id) => void;
  onClose: () => void;
};

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Id extends string | number>({
  options,
  selectedId,
  onPick,
  ...sheet
}: OptionSheetProps<Id>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  function rowFor({ id, title, detail }: Option<Id>) {
    function pick() {
      sheet.onClose();
      onPick(id);
    }
    return (
      <Row key={id} title={title} detail={detail} selected={id === selectedId} onPress={pick} />
    );
  }

  if (options.length < SEARCH_FROM) {
    return (
      <Sheet {...sheet}>
        <RowGroup>{options.map(rowFor)}</RowGroup>
      </Sheet>
    );
  }
  const wanted = foldText(search.trim());
  return (
    <Sheet {...sheet} scroll={false}>
      <View style={styles.search}>
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      </View>
      <FlatList
        data={wanted ? options.filter(({ title }) => foldText(title).includes(wanted)) : options}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => rowFor(item)}
        ListEmptyComponent={
          <Text variant="secondary" centred>
            {t('common.noMatches')}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
