import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryCard } from '@/components/journal/EntryCard';
import { JournalFilters } from '@/components/journal/JournalFilters';
import { AddButton } from '@/components/ui/AddButton';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadedList } from '@/components/ui/LoadedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';
import type { JournalFilter } from '@/core/journal/rules';
import { useDebounced } from '@/hooks/useDebounced';
import { useJournal } from '@/hooks/useJournal';

const addWine = () => router.push('/journal/edit');

export default function JournalTab() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<JournalFilter>({});
  const filter = { ...chosen, q: useDebounced(typed.trim()) || undefined };
  const journal = useJournal(filter);
  const isEmpty = useJournal({}).data?.length === 0;

  function showAll() {
    setTyped('');
    setChosen({});
  }

  if (isEmpty) {
    if (typed || Object.keys(chosen).length > 0) showAll();
    return (
      <Screen title={t('common.tabs.journal')}>
        <EmptyState
          icon="wine"
          title={t('journal.empty.title')}
          message={t('journal.empty.message')}
          action={{ label: t('journal.empty.action'), onPress: addWine }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('common.tabs.journal')} scroll={false}>
      <View style={styles.search}>
        <SearchField label={t('journal.search')} value={typed} onChange={setTyped} />
      </View>
      <JournalFilters filter={chosen} onChange={setChosen} />
      <LoadedList
        read={journal}
        data={journal.data}
        renderItem={({ item }) => <EntryCard entry={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          journal.searchedOnly ? (
            <Banner
              tone="neutral"
              message={t('journal.searchedOnly', { count: journal.searchedOnly })}
            />
          ) : null
        }
        empty={{
          icon: 'search',
          title: t('common.noMatches'),
          message: t('journal.noMatches.message'),
          quietAction: { label: t('journal.noMatches.action'), onPress: showAll },
        }}
      />
      <AddButton label={t('journal.add')} onPress={addWine} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
  list: { paddingTop: space.xs },
});
