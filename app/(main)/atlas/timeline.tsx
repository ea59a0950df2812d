import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Timeline } from '@/components/atlas/Timeline';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useAtlas } from '@/hooks/useAtlas';

export default function AllVisits() {
  const { t } = useTranslation();
  return (
    <Screen title={t('atlas.timeline.title')} scroll={false}>
      <Loaded read={useAtlas().read} inset>
        {({ visits }) =>
          visits.length > 0 ? (
            <Timeline visits={visits} />
          ) : (
            <EmptyState
              icon="history"
              title={t('atlas.timeline.emptyTitle')}
              message={t('atlas.timeline.empty')}
              action={{ label: t('atlas.checkInNearby'), onPress: () => router.push('/near-me') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
