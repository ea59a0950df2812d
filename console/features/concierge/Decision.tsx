import { Button, Group, Stack, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/console/api';
import { MAX_MESSAGE_LENGTH } from '@/core/api/concierge';
import {
  claimRequest,
  confirmRequest,
  declineRequest,
  type RequestDetail,
} from '@/core/api/conciergeStaff';

export function Decision({ request: { id, status } }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const params = { id };
  const claim = useWrite(claimRequest);
  const confirm = useWrite(confirmRequest, { success: t('concierge.told') });
  const decline = useWrite(declineRequest, { success: t('concierge.told') });
  return (
    <Stack gap="sm">
      {status === 'submitted' && (
        <Button variant="light" loading={claim.isPending} onClick={() => claim.mutate({ params })}>
          {t('concierge.claim')}
        </Button>
      )}
      <Answer
        type="time"
        label={t('concierge.facts.confirmedTime')}
        action={t('concierge.confirm')}
        isBusy={confirm.isPending}
        onSubmit={(confirmedTime) => confirm.mutate({ params, body: { confirmedTime } })}
      />
      <Answer
        color="danger"
        label={t('concierge.facts.declineReason')}
        action={t('concierge.decline')}
        isBusy={decline.isPending}
        onSubmit={(declineReason) => decline.mutate({ params, body: { declineReason } })}
      />
    </Stack>
  );
}

type AnswerProps = {
  label: string;
  action: string;
  type?: 'time';
  color?: string;
  isBusy: boolean;
  onSubmit: (value: string) => void;
};

function Answer({ label, action, type, color, isBusy, onSubmit }: AnswerProps) {
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(String(new FormData(event.currentTarget).get('value')));
      }}
    >
      <Group align="end" wrap="nowrap">
        <TextInput
          required
          withAsterisk={false}
          name="value"
          type={type}
          label={label}
          maxLength={MAX_MESSAGE_LENGTH}
          flex={1}
        />
        <Button type="submit" color={color} w={110} loading={isBusy}>
          {action}
        </Button>
      </Group>
    </form>
  );
}
