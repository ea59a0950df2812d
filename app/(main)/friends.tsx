import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FoundPeople, KnownPeople } from '@/components/friends/PeopleLists';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';
import { MIN_SEARCH_LENGTH } from '@/core/api/friends';
import { useDebounced } from '@/hooks/useDebounced';

export default function FriendsScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  return (
    <Screen title={t('account.pages.friends')} scroll={false}>
      <View style={styles.search}>
        <SearchField label={t('friends.search')} value={typed} onChange={setTyped} />
      </View>
      {search.length >= MIN_SEARCH_LENGTH ? <FoundPeople search={search} /> : <KnownPeople />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
