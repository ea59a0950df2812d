import { Badge, Button, Card, Group, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

import { call, useRead, useWrite } from '@/console/api';
import { NoteDialog } from '@/console/components/form/NoteDialog';
import { Loaded } from '@/console/components/Loaded';
import { Empty, Page } from '@/console/components/Page';
import {
  listTroubledRefunds,
  retryRefund,
  settleRefund,
  settlementForm,
  type TroubledRefund,
} from '@/core/api/bookingsStaff';
import { referenceOf } from '@/core/bookings/rules';
import { formatMoney } from '@/core/marketplace/money';

export default function RefundsPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('vetting.refunds.title')} intro={t('vetting.refunds.intro')}>
      <Loaded read={useRead(listTroubledRefunds)}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty title={t('vetting.refunds.empty')} />
          ) : (
            items.map((refund) => <RefundCard key={refund.id} refund={refund} />)
          )
        }
      </Loaded>
    </Page>
  );
}

function RefundCard({ refund }: { refund: TroubledRefund }) {
  const { t } = useTranslation();
  const { id, bookingId, title, operatorName, guestContact, paymentRef, attempt } = refund;
  const [isSettling, settle] = useDisclosure();
  const retry = useWrite(retryRefund, { success: t('vetting.refunds.retried') });
  const amount = formatMoney(refund.amountMinor, refund.currency);
  const hasFailed = refund.status === 'failed';
  return (
    <Card component="article">
      <Group gap="sm">
        <Title order={2} size="h4">
          {amount}
        </Title>
        <Badge color={hasFailed ? 'danger' : 'caution'} mr="auto">
          {t(`vetting.refunds.${hasFailed ? 'failed' : 'overdue'}`)}
        </Badge>
        {hasFailed && (
          <>
            <Button size="xs" variant="subtle" onClick={settle.open}>
              {t('vetting.refunds.settle')}
            </Button>
            <Button
              size="xs"
              loading={retry.isPending}
              onClick={() => retry.mutate({ params: { id } })}
            >
              {t('vetting.refunds.retry')}
            </Button>
          </>
        )}
      </Group>
      <Text>{hasFailed ? refund.failure : t('vetting.refunds.overdueHint')}</Text>
      <Text size="sm" c="dimmed">
        {[guestContact, title, operatorName].filter(Boolean).join(' · ')}
      </Text>
      <Text size="sm" c="dimmed">
        {t('vetting.refunds.details', { reference: referenceOf(bookingId), paymentRef, attempt })}
      </Text>
      {isSettling && (
        <NoteDialog
          title={t('vetting.refunds.settle')}
          label={t('vetting.refunds.how')}
          action={t('vetting.refunds.record')}
          schema={settlementForm}
          onSend={(body) => call(settleRefund, { params: { id }, body })}
          onClose={settle.close}
        >
          {t('vetting.refunds.settleHint', { amount })}
        </NoteDialog>
      )}
    </Card>
  );
}
