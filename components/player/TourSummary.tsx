import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmStays } from '@/components/checkIns/ConfirmStays';
import { StoryList } from '@/components/player/StoryList';
import { RouteMap } from '@/components/tours/RouteMap';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import type { Recap } from '@/core/tours/recap';
import { useDistanceFormat } from '@/hooks/useDistanceFormat';
import { formatMoment } from '@/i18n/formats';
import { goBack } from '@/services/navigation';
import { newDraft } from '@/stores/draft';

export function TourSummary({ recap }: { recap: Recap }) {
  const { t } = useTranslation();
  const distance = useDistanceFormat();
  const { plan, status, isPreview, startedAt, legs, stops, heardIds } = recap;
  const heard = plan.clips.filter(({ id }) => heardIds.includes(id));
  const missed = plan.clips.filter(({ id }) => !heardIds.includes(id));

  function planAgain() {
    newDraft({ mode: plan.mode, loop: plan.loop, stopIds: plan.stopIds });
    router.replace('/tour/builder');
  }

  return (
    <Screen
      title={t('player.summary.title')}
      footer={
        <Button
          label={t(isPreview ? 'player.summary.backToBuilder' : 'common.done')}
          onPress={goBack}
        />
      }
    >
      <Column align="center" gap="xs">
        <IconDisc name={status === 'completed' ? 'medal' : 'flag'} tone="gold" size={64} />
        <Text role="heading" aria-level={2} variant="title" centred>
          {t(`player.summary.${isPreview ? 'preview' : status}`)}
        </Text>
        <Text variant="secondary">
          {isPreview
            ? t('player.summary.previewDetail')
            : startedAt && formatMoment(startedAt, 'dayTime')}
        </Text>
      </Column>
      <Inline align="stretch">
        <StatTile
          small
          value={distance(plan.totalDistanceM, Math.ceil)}
          label={t('player.summary.distance')}
        />
        <StatTile
          small
          value={String(stops?.reachedIds.length ?? plan.stops.length)}
          label={t(stops ? 'player.summary.stopsReached' : 'player.summary.stops')}
        />
        <StatTile
          small
          tone="gold"
          value={String(heard.length)}
          label={t('player.summary.heard')}
        />
      </Inline>
      <ConfirmStays stays={recap.stays} />
      <RouteMap stops={plan.stops} legs={legs} />
      <Section title={t('player.summary.stops')}>
        <View>
          {plan.stops.map(({ id, name }, index) => {
            const isLeftOut = stops && !stops.reachedIds.includes(id);
            return (
              <TimelineItem
                key={id}
                number={index + 1}
                fill={isLeftOut ? 'textSoft' : 'wine'}
                isLast={index === plan.stops.length - 1}
              >
                <Text variant="name">{name}</Text>
                <Text variant="caption">
                  {isLeftOut
                    ? t(
                        stops.skippedIds.includes(id)
                          ? 'player.summary.skipped'
                          : 'player.summary.notReached',
                      )
                    : ' '}
                </Text>
              </TimelineItem>
            );
          })}
        </View>
      </Section>
      <StoryList title={t('player.summary.missed')} clips={missed} />
      <StoryList title={t('player.summary.heard')} clips={heard} />
      {plan.lockedClipCount > 0 && (
        <RowGroup>
          <Row
            icon="crown"
            tone="gold"
            title={t('player.summary.upsell', { count: plan.lockedClipCount })}
            onPress={() => router.push('/membership')}
          />
        </RowGroup>
      )}
      {!isPreview && (
        <Button
          kind="secondary"
          icon="route"
          label={t('player.summary.again')}
          onPress={planAgain}
        />
      )}
    </Screen>
  );
}
