import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SavedWineryRow } from '@/components/atlas/SavedWineryRow';
import { LoadedList } from '@/components/ui/LoadedList';
import { RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAtlas } from '@/hooks/useAtlas';

export default function SavedForLater() {
  const { t } = useTranslation();
  const { read, saved } = useAtlas();
  return (
    <Screen title={t('atlas.saved.title')} scroll={false}>
      <LoadedList
        read={read}
        data={saved}
        renderItem={({ item }) => (
          <RowGroup>
            <SavedWineryRow place={item} />
          </RowGroup>
        )}
        empty={{
          icon: 'bookmark',
          title: t('atlas.saved.emptyTitle'),
          message: t('atlas.saved.empty'),
          action: { label: t('atlas.saved.browse'), onPress: () => router.dismissTo('/') },
        }}
      />
    </Screen>
  );
}
