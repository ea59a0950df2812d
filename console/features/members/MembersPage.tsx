import { Button, Card, Group, NativeSelect, Table, TextInput } from '@mantine/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newUuid } from 'uuid';

import { useWrite } from '@/console/api';
import { RemoveButton } from '@/console/components/form/RemoveButton';
import { Empty, Page } from '@/console/components/Page';
import { Paged } from '@/console/components/Paged';
import { productId } from '@/core/api/membership';
import { grantMembership, listGrants, revokeGrant, type Grant } from '@/core/api/membershipStaff';
import { PRODUCT_IDS, type ProductId } from '@/core/membership/products';

export default function MembersPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('members.title')} intro={t('members.intro')}>
      <GrantForm />
      <Card>
        <Paged endpoint={listGrants} empty={<Empty title={t('members.empty')} />}>
          {(grants) => <Grants grants={grants} />}
        </Paged>
      </Card>
    </Page>
  );
}

function GrantForm() {
  const { t } = useTranslation();
  const [body, setBody] = useState({ id: '', contact: '', productId: 'monthly' as ProductId });
  const change = (fields: Partial<typeof body>) => setBody({ ...body, ...fields, id: newUuid() });
  const grant = useWrite(grantMembership, { success: t('members.granted') });
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        grant.mutate({ body }, { onSuccess: () => change({ contact: '' }) });
      }}
    >
      <Group align="end">
        <TextInput
          required
          label={t('shell.signIn.contact')}
          w={300}
          value={body.contact}
          onChange={({ target }) => change({ contact: target.value })}
        />
        <NativeSelect
          label={t('members.term')}
          data={PRODUCT_IDS.map((value) => ({ value, label: t(`members.terms.${value}`) }))}
          value={body.productId}
          onChange={({ target }) => change({ productId: productId.parse(target.value) })}
        />
        <Button type="submit" loading={grant.isPending}>
          {t('members.grant')}
        </Button>
      </Group>
    </form>
  );
}

function Grants({ grants }: { grants: Grant[] }) {
  const { t } = useTranslation();
  const revoke = useWrite(revokeGrant, { success: t('members.takenBack') });
  return (
    <Table
      data={{
        head: [t('members.person'), t('members.until'), t('shell.actions')],
        body: grants.map(({ id, displayName, contact, expiresAt }) => [
          `${displayName} · ${contact}`,
          dayjs(expiresAt).format('D MMM YYYY'),
          <RemoveButton
            key={id}
            label={t('members.takeBack')}
            subject={contact}
            message={t('members.takeBackWarning')}
            onRemove={() => revoke.mutate({ params: { id } })}
          />,
        ]),
      }}
    />
  );
}
