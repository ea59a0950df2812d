import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CheckInButton } from '@/components/checkIns/CheckInButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Winery } from '@/core/api/catalogue';
import type { Reach } from '@/core/checkIns/rules';
import { useDistanceFormat } from '@/hooks/useDistanceFormat';
import { useVisitedWineryIds } from '@/hooks/useVisitedWineryIds';

type NearbyWineriesProps = { /** Nearest first. */ nearby: (Reach & { winery: Winery })[] };

export function NearbyWineries({ nearby }: NearbyWineriesProps) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormat();
  const visitedIds = useVisitedWineryIds();
  const within = nearby.filter(({ inRange }) => inRange);
  const beyond = nearby.filter(({ inRange }) => !inRange);

  return (
    <>
      {within.length === 0 ? (
        <EmptyState
          icon="pin"
          title={t('checkIns.near.noneTitle')}
          message={t('checkIns.near.none')}
        />
      ) : (
        <Section title={t('checkIns.near.here', { count: within.length })}>
          {within.map(({ winery, distanceM }) => (
            <Card key={winery.id}>
              <Column gap="xxs">
                <Text variant="heading">{winery.name}</Text>
                <Text variant="secondary">
                  {t('checkIns.near.away', { distance: formatDistance(distanceM) })}
                </Text>
              </Column>
              <CheckInButton wineryId={winery.id} />
            </Card>
          ))}
        </Section>
      )}
      {beyond.length > 0 && (
        <Section title={t('checkIns.near.further')}>
          <RowGroup>
            {beyond.map(({ winery: { id, name }, distanceM }) => (
              <Row
                key={id}
                title={name}
                detail={visitedIds.has(id) ? t('atlas.legend.visited') : undefined}
                value={formatDistance(distanceM)}
                onPress={() => router.push(`/winery/${id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
