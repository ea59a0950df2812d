import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EntryEditor } from '@/components/journal/EntryEditor';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useEntry } from '@/hooks/useJournal';

export default function EditorScreen() {
  const { id, wineryId } = useLocalSearchParams<{ id?: string; wineryId?: string }>();
  return id ? <ExistingEntry id={id} /> : <EntryEditor wineryId={wineryId} />;
}

function ExistingEntry({ id }: { id: string }) {
  const { t } = useTranslation();
  const read = useEntry(id);
  if (read.data) return <EntryEditor existing={read.data} />;
  return (
    <Screen title={t('journal.editor.editTitle')}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
