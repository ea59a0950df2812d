import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EntryCard } from '@/components/journal/EntryCard';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useJournal } from '@/hooks/useJournal';

export function WineryJournal({ wineryId }: { wineryId: string }) {
  const { t } = useTranslation();
  const { data: entries, hasMore, loadMore } = useJournal({ wineryId });
  const add = () => router.push({ pathname: '/journal/edit', params: { wineryId } });
  return (
    <Section title={t('journal.atWinery.title')} action={{ label: t('journal.add'), onPress: add }}>
      {entries?.length === 0 && <Text variant="secondary">{t('journal.atWinery.empty')}</Text>}
      {entries?.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
      {hasMore && <Button kind="quiet" label={t('common.showMore')} onPress={loadMore} />}
    </Section>
  );
}
