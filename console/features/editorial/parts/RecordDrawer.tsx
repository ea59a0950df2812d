import { Drawer, Tabs } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { call } from '@/console/api';
import { EditDrawer } from '@/console/components/form/EditDrawer';
import { Loaded } from '@/console/components/Loaded';
import { History } from '@/console/features/editorial/parts/History';
import { NEW_RECORD } from '@/console/features/editorial/parts/links';
import { StatusField } from '@/console/features/editorial/parts/status';
import {
  clipCalls,
  episodeCalls,
  regionCalls,
  wineryCalls,
  type RecordKind,
} from '@/core/api/editorialStaff';
import type { Endpoint } from '@/core/api/endpoint';

const CALLS = {
  regions: regionCalls,
  wineries: wineryCalls,
  clips: clipCalls,
  episodes: episodeCalls,
};

export type RecordEditor = {
  kind: RecordKind;
  /** The values of a new record. */
  blank: FieldValues;
  form: ReactNode;
  drawerSize?: number;
};

type RecordDrawerProps = RecordEditor & { id: string; onClose: () => void };

export function RecordDrawer({
  kind,
  id,
  blank,
  form,
  drawerSize = 1080,
  onClose,
}: RecordDrawerProps) {
  const { t } = useTranslation();
  const calls = CALLS[kind];
  const params = { id };
  const isNew = id === NEW_RECORD;
  // Never cached: a form must start from the record as it is now.
  const stored = useQuery<FieldValues>({
    queryKey: ['editing', kind, id],
    queryFn: () => (isNew ? { status: 'draft', ...blank } : call(calls.read, { params })),
    gcTime: 0,
  });

  if (stored.isPending) return null;
  if (!stored.data) {
    return (
      <Drawer
        opened
        position="right"
        onClose={onClose}
        closeButtonProps={{ 'aria-label': t('shell.close') }}
      >
        <Loaded read={stored}>{() => null}</Loaded>
      </Drawer>
    );
  }
  return (
    <EditDrawer<FieldValues>
      title={isNew ? t(`editorial.${kind}.add`) : (stored.data.name ?? stored.data.title)}
      size={drawerSize}
      schema={calls.form}
      initial={stored.data}
      footer={<StatusField />}
      onClose={onClose}
      onSave={(values, changed) =>
        isNew
          ? call<Endpoint>(calls.create, { body: values })
          : call<Endpoint>(calls.change, { params, body: changed })
      }
    >
      {isNew ? (
        form
      ) : (
        <Tabs defaultValue="details" keepMountedMode="display-none">
          <Tabs.List mb="md">
            <Tabs.Tab value="details">{t('editorial.form.details')}</Tabs.Tab>
            <Tabs.Tab value="history">{t('editorial.form.history')}</Tabs.Tab>
          </Tabs.List>
          <Tabs.Panel value="details">{form}</Tabs.Panel>
          <Tabs.Panel value="history">
            <History of={{ kind, recordId: id }} />
          </Tabs.Panel>
        </Tabs>
      )}
    </EditDrawer>
  );
}
