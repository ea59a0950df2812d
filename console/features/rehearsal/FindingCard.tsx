import { Badge, Button, Card, Group, Text } from '@mantine/core';
import { useEffect, useRef } from 'react';
import { Link } from 'react-router';

import { t } from '@/console/i18n';
import type { Finding } from '@/core/api/rehearsalStaff';

export const TONES = {
  unreachable: { badge: 'danger', map: 'danger' },
  late: { badge: 'gold', map: 'gold' },
  colliding: { badge: 'wine', map: 'wine' },
  silence: { badge: 'neutral', map: 'textSoft' },
} as const;

type FindingCardProps = {
  regionId: string;
  finding: Finding;
  isChosen: boolean;
  onToggle: () => void;
};

export function FindingCard({ regionId, finding, isChosen, onToggle }: FindingCardProps) {
  const {
    kind,
    worst,
    approachCount,
    clips: [clip],
  } = finding;
  const editor = new URLSearchParams(clip ? { edit: clip.id } : { edit: 'new', region: regionId });
  const card = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (isChosen) card.current?.scrollIntoView({ block: 'nearest' });
  }, [isChosen]);

  return (
    <Card ref={card} component="article" padding="sm" bd={isChosen ? '1px solid brand' : undefined}>
      <Group justify="space-between" align="start" wrap="nowrap">
        <Text fw={600}>{clip?.title ?? describe(finding)}</Text>
        <Badge color={TONES[kind].badge} flex="none">
          {t(`rehearsal.kinds.${kind}`)}
        </Badge>
      </Group>
      {clip && <Text size="sm">{describe(finding)}</Text>}
      {worst && (
        <Text size="sm" c="dimmed">
          {t('rehearsal.where', { count: approachCount, from: worst.fromName, to: worst.toName })}
        </Text>
      )}
      <Group gap="xs" mt="xs">
        <Button
          size="xs"
          variant={isChosen ? 'filled' : 'light'}
          aria-pressed={isChosen}
          onClick={onToggle}
        >
          {t('rehearsal.show')}
        </Button>
        <Button size="xs" variant="subtle" component={Link} to={`/clips?${editor}`}>
          {t(clip ? 'rehearsal.edit' : 'rehearsal.add')}
        </Button>
      </Group>
    </Card>
  );
}

function describe({ kind, worst, clips }: Finding): string {
  const other = clips[1]?.title;
  if (!worst) return t('rehearsal.what.unreachable');
  const { seconds } = worst;
  if (seconds === null)
    return other ? t('rehearsal.what.crowdedOut', { other }) : t('rehearsal.what.missed');
  if (kind === 'silence') return t('rehearsal.what.silence', { minutes: Math.round(seconds / 60) });
  return other
    ? t('rehearsal.what.colliding', { seconds, other })
    : t('rehearsal.what.late', { seconds });
}
