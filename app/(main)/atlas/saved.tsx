import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SavedWineryRow } from '@/components/atlas/SavedWineryRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAtlas } from '@/hooks/useAtlas';

export default function SavedForLater() {
  const { t } = useTranslation();
  return (
    <Screen title={t('atlas.saved.title')} scroll={false}>
      <Loaded read={useAtlas().read} inset>
        {({ saved }) => (
          <List
            data={saved}
            renderItem={({ item }) => (
              <RowGroup>
                <SavedWineryRow place={item} />
              </RowGroup>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="bookmark"
                title={t('atlas.saved.emptyTitle')}
                message={t('atlas.saved.empty')}
                action={{ label: t('atlas.saved.browse'), onPress: () => router.dismissTo('/') }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
