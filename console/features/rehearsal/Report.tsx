import { Chip, Grid, Group, Progress, ScrollArea, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/console/components/Loaded';
import { ConsoleMap } from '@/console/components/map/ConsoleMap';
import { Empty } from '@/console/components/Page';
import { FindingCard, TONES } from '@/console/features/rehearsal/FindingCard';
import { useRehearsal, type Take } from '@/console/features/rehearsal/useRehearsal';
import { FINDING_KINDS, type Finding, type RehearsalPart } from '@/core/api/rehearsalStaff';
import { decodePath } from '@/core/geo/path';
import { atLeast, boxAround } from '@/core/maps/box';
import { findingsOf } from '@/core/rehearsal/report';

const HEIGHT = 540;
const CLOSEST_VIEW_M = 1500;

export function Report({ take, attempt }: { take: Take; attempt: number }) {
  const { t } = useTranslation();
  const rehearsal = useRehearsal(take, attempt);
  const latest = rehearsal.data?.at(-1);
  const { approachesDone: done = 0, approachCount: total = 0, clips = [], search } = latest ?? {};
  const findings = findingsOf(rehearsal.data ?? []);

  return (
    <Loaded read={rehearsal}>
      {() =>
        done < total ? (
          <Stack gap="xs">
            <Text>{t('rehearsal.underWay', { done, total })}</Text>
            <Progress
              animated
              size="lg"
              value={(100 * done) / total}
              aria-label={t('rehearsal.progress')}
            />
          </Stack>
        ) : (
          <Stack gap="sm">
            {search ? (
              <Search {...search} />
            ) : (
              <Text role="status">
                {t('rehearsal.summary', { approaches: total, clips: clips.length })}
              </Text>
            )}
            {findings.length > 0 ? (
              <Findings regionId={take.regionId} findings={findings} clips={clips} />
            ) : (
              !search && <Empty title={t('rehearsal.clean')} message={t('rehearsal.cleanHelp')} />
            )}
          </Stack>
        )
      }
    </Loaded>
  );
}

/** The findings so far can be read meanwhile, since this takes a while in a large region. */
function Search({ clipCount, legsDone, legCount }: NonNullable<RehearsalPart['search']>) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text>{t('rehearsal.searching', { count: clipCount, legsDone, legCount })}</Text>
      <Progress value={(100 * legsDone) / legCount} aria-label={t('rehearsal.progress')} />
    </Stack>
  );
}

type FindingsProps = { regionId: string; findings: Finding[]; clips: RehearsalPart['clips'] };

function Findings({ regionId, findings, clips }: FindingsProps) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const [chosenKey, setChosenKey] = useState<string>();
  const ofKind = (kind: string) =>
    findings.filter((finding) => kind === 'all' || finding.kind === kind);
  const shown = ofKind(filter);
  const chosen = shown.find(({ key }) => key === chosenKey);
  const path = decodePath(chosen?.worst?.geometry ?? '');
  const tone = chosen && TONES[chosen.kind].map;
  const inView = chosen ? [chosen.at, ...path] : shown.map(({ at }) => at);

  return (
    <>
      <Chip.Group value={filter} onChange={setFilter}>
        <Group gap="xs">
          {(['all', ...FINDING_KINDS] as const).map((kind) => (
            <Chip key={kind} value={kind} disabled={ofKind(kind).length === 0}>
              {t(`rehearsal.kinds.${kind}`)} · {ofKind(kind).length}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
      <Grid>
        <Grid.Col span={{ base: 12, md: 5 }}>
          <ScrollArea.Autosize mah={HEIGHT}>
            <Stack gap="xs">
              {shown.map((finding) => (
                <FindingCard
                  key={finding.key}
                  regionId={regionId}
                  finding={finding}
                  isChosen={finding === chosen}
                  onToggle={() => setChosenKey(finding === chosen ? undefined : finding.key)}
                />
              ))}
            </Stack>
          </ScrollArea.Autosize>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 7 }}>
          <ConsoleMap
            label={t('rehearsal.map')}
            height={HEIGHT}
            focus={atLeast(boxAround(inView), CLOSEST_VIEW_M)}
            dots={shown.map(({ key, kind, at, clips: [clip] }) => ({
              ...at,
              id: key,
              name: clip?.title,
              tone: TONES[kind].map,
            }))}
            circles={clips
              .filter(({ id }) => chosen?.clips.some((clip) => clip.id === id))
              .map((clip) => ({ ...clip, tone }))}
            lines={path.length > 1 ? [{ path, tone, dashed: chosen?.kind === 'silence' }] : []}
            onPress={(_, key) => setChosenKey(key)}
          />
        </Grid.Col>
      </Grid>
    </>
  );
}
