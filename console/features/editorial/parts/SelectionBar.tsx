import { Button, Group, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/console/api';
import { Confirm } from '@/console/components/form/Confirm';
import { setRecordStatus, type RecordFilter, type RecordKind } from '@/core/api/editorialStaff';
import { PUBLICATION_STATES, type PublicationState } from '@/core/catalogue/terms';

type SelectionBarProps = {
  kind: RecordKind;
  /** Ticked ids, or the filter when all `total` that match it are meant. */
  which: string[] | RecordFilter;
  total: number;
  onSelectAll: () => void;
  onDone: () => void;
};

export function SelectionBar({ kind, which, total, onSelectAll, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<PublicationState>();
  const change = useWrite(setRecordStatus);
  const count = Array.isArray(which) ? which.length : total;

  function onSuccess({ changed }: { changed: number }) {
    notifications.show({
      message: t('editorial.list.moved', { count: changed }),
      withCloseButton: false,
    });
    onDone();
  }
  const moveTo = (status: PublicationState) =>
    change.mutate({ params: { kind }, body: { status, which } }, { onSuccess });

  return (
    <Group gap="xs">
      <Text size="sm" fw={700}>
        {t('editorial.list.selected', { count })}
      </Text>
      {count < total && (
        <Button size="xs" variant="subtle" onClick={onSelectAll}>
          {t('editorial.list.selectAll', { count: total })}
        </Button>
      )}
      {PUBLICATION_STATES.map((status) => (
        <Button
          key={status}
          size="xs"
          variant={status === 'published' ? 'filled' : 'light'}
          disabled={change.isPending}
          onClick={() => (Array.isArray(which) ? moveTo(status) : setAsking(status))}
        >
          {t(`editorial.moveTo.${status}`)}
        </Button>
      ))}
      {asking && (
        <Confirm
          title={t(`editorial.moveTo.${asking}`)}
          message={t('editorial.list.confirmAll', { count })}
          yes={t(`editorial.moveTo.${asking}`)}
          no={t('shell.cancel')}
          onAnswer={(isYes) => {
            if (isYes) moveTo(asking);
            setAsking(undefined);
          }}
        />
      )}
    </Group>
  );
}
