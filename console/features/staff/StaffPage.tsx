import { Button, Card, Group, NativeSelect, Table, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRead, useWrite } from '@/console/api';
import { RemoveButton } from '@/console/components/form/RemoveButton';
import { Loaded } from '@/console/components/Loaded';
import { Page } from '@/console/components/Page';
import { STAFF_ROLES, type StaffRole } from '@/core/accounts/roles';
import { getMe, listStaff, setStaffRole } from '@/core/api/accounts';

export default function StaffPage() {
  const { t } = useTranslation();
  const [contact, setContact] = useState('');
  const [role, setRole] = useState<StaffRole>('editor');
  const staff = useRead(listStaff);
  const ownId = useRead(getMe).data?.id;
  const save = useWrite(setStaffRole, { success: t('shell.staff.saved') });

  return (
    <Page title={t('shell.staff.title')} intro={t('shell.staff.intro')}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          save.mutate({ body: { contact, role } }, { onSuccess: () => setContact('') });
        }}
      >
        <Group align="end">
          <TextInput
            label={t('shell.signIn.contact')}
            required
            w={300}
            value={contact}
            onChange={({ target }) => setContact(target.value)}
          />
          <NativeSelect
            label={t('shell.staff.role')}
            data={STAFF_ROLES.map((value) => ({ value, label: t(`shell.roles.${value}`) }))}
            value={role}
            onChange={({ target }) => setRole(target.value as StaffRole)}
          />
          <Button type="submit" loading={save.isPending}>
            {t('shell.staff.give')}
          </Button>
        </Group>
      </form>
      <Loaded read={staff}>
        {({ items }) => (
          <Card>
            <Table
              data={{
                head: [t('shell.staff.person'), t('shell.staff.role'), t('shell.actions')],
                body: items.map((person) => [
                  person.contact,
                  person.role && t(`shell.roles.${person.role}`),
                  person.id === ownId ? (
                    t('shell.staff.you')
                  ) : (
                    <RemoveButton
                      key={person.id}
                      label={t('shell.staff.remove')}
                      subject={person.contact}
                      message={t('shell.staff.removeWarning')}
                      onRemove={() =>
                        save.mutate({ body: { contact: person.contact, role: null } })
                      }
                    />
                  ),
                ]),
              }}
            />
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
