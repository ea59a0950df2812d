import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryPhoto } from '@/components/journal/EntryPhoto';
import { Stars } from '@/components/journal/Stars';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/theme';
import { MAX_RATING } from '@/core/journal/rules';
import type { LocalEntry } from '@/core/journal/unsent';
import { dotted, formatMoment } from '@/i18n/formats';

export function EntryCard({ entry }: { entry: LocalEntry }) {
  const { t } = useTranslation();
  const waiting = t(entry.refusal ? 'journal.refused' : 'journal.unsent');
  const state = entry.unsent ? waiting : entry.shared && t('journal.shared');
  return (
    <Card onPress={() => router.push(`/journal/${entry.id}`)}>
      <EntrySummary entry={entry}>
        <Text variant="caption">{dotted([formatMoment(entry.createdAt, 'date'), state])}</Text>
      </EntrySummary>
    </Card>
  );
}

export function EntrySummary({ entry, children }: { entry: LocalEntry; children?: ReactNode }) {
  const { t } = useTranslation();
  const { wineName, vintage, varietal, winery, rating } = entry;
  const origin = dotted([vintage, varietal]);
  return (
    <Inline gap="md" align="flex-start">
      <EntryPhoto entry={entry} side={size.thumbnail} />
      <Column grow gap="xxs">
        <Inline align="flex-start">
          <Column grow>
            <Text variant="name" numberOfLines={3}>
              {wineName}
            </Text>
          </Column>
          <Text aria-hidden variant="name" color="brand">
            {t('journal.score', { rating, best: MAX_RATING })}
          </Text>
        </Inline>
        {origin ? (
          <Text variant="secondary" numberOfLines={2}>
            {origin}
          </Text>
        ) : null}
        {winery && (
          <Text variant="secondary" numberOfLines={2}>
            {winery.name}
          </Text>
        )}
        <Stars rating={rating} />
        {children}
      </Column>
    </Inline>
  );
}
