import { Anchor, Text, Timeline } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Empty } from '@/console/components/Page';
import { Paged } from '@/console/components/Paged';
import { fieldLabel, momentText, type FieldName } from '@/console/features/editorial/parts/formats';
import { editLink } from '@/console/features/editorial/parts/links';
import { listEdits, type FieldChange, type RecordKind } from '@/core/api/editorialStaff';

export function ChangeList({ changes }: { changes: FieldChange[] }) {
  const { t } = useTranslation();
  return changes.map(({ field, from, to }) => (
    <Text key={field} size="sm" style={{ overflowWrap: 'anywhere' }}>
      <b>{fieldLabel(field as FieldName)}</b>{' '}
      {field === 'audioKey' ? (
        t('editorial.history.newAudio')
      ) : (
        <>
          <Text span inherit c="dimmed">
            {from || t('editorial.history.blank')} →{' '}
          </Text>
          {to || t('editorial.history.blank')}
        </>
      )}
    </Text>
  ));
}

/** One record's history, or with no record all that staff have done. */
export function History({ of }: { of?: { kind: RecordKind; recordId: string } }) {
  const { t } = useTranslation();
  return (
    <Paged
      endpoint={listEdits}
      query={of}
      empty={<Empty title={t('editorial.list.nothing')} message={t('editorial.history.empty')} />}
    >
      {(items) => (
        <Timeline active={items.length} bulletSize={12} lineWidth={2} my="sm">
          {items.map(
            ({ id, kind, recordId, title, action, via, editorName, fileName, at, changes }) => (
              <Timeline.Item
                key={id}
                title={
                  !of && (
                    <Anchor component={Link} to={editLink(kind, recordId)} fw={600} lh={1}>
                      {title}
                    </Anchor>
                  )
                }
              >
                <Text size="sm" c="dimmed">
                  {t(`editorial.history.${action}`, {
                    who: editorName ?? t(`editorial.history.via.${via}`),
                  })}{' '}
                  {fileName && t('editorial.history.from', { fileName })} · {momentText(at)}
                </Text>
                <ChangeList changes={changes} />
              </Timeline.Item>
            ),
          )}
        </Timeline>
      )}
    </Paged>
  );
}
