import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { WinePage } from '@/components/journal/WinePage';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useEntry } from '@/hooks/useJournal';

export default function WineScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useEntry(id);
  const edit = () => router.push({ pathname: '/journal/edit', params: { id } });
  return (
    <Screen
      title={t('journal.page.title')}
      right={read.data && { icon: 'edit', label: t('journal.page.edit'), onPress: edit }}
    >
      <Loaded read={read}>{(entry) => <WinePage entry={entry} />}</Loaded>
    </Screen>
  );
}
