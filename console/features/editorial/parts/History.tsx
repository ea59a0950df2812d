import { Anchor, Text, Timeline } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useRead } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import { Empty } from '@/console/components/Page';
import { useCursor } from '@/console/components/useCursor';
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
  const { cursor, pager } = useCursor();
  const edits = useRead(listEdits, { query: { ...of, cursor } });
  return (
    <Loaded read={edits}>
      {({ items, nextCursor }) => (
        <>
          {items.length === 0 && (
            <Empty title={t('editorial.list.nothing')} message={t('editorial.history.empty')} />
          )}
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
          {pager(nextCursor)}
        </>
      )}
    </Loaded>
  );
}
