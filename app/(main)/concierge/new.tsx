import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RequestFields } from '@/components/concierge/RequestFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { requestFields, requestTasting } from '@/core/api/concierge';
import { isRefusal } from '@/core/refusal';
import { addDays } from '@/core/time/zones';
import { useWrite } from '@/hooks/useApi';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTodayAt } from '@/hooks/useTodayAt';
import { showFailure } from '@/services/toast';

export default function NewRequestScreen() {
  const { t } = useTranslation();
  const { wineryId = '' } = useLocalSearchParams<{ wineryId?: string }>();
  const [id] = useState(randomUUID);
  const send = useWrite(requestTasting, { quiet: true });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(requestFields),
    defaultValues: {
      wineryId,
      date: addDays(useTodayAt(wineryId), 1),
      partySize: 2,
      window: 'anyTime',
      notes: '',
    },
  });
  useDiscardGuard(formState.isDirty && !send.isSuccess);

  function explain(error: unknown) {
    if (isRefusal(error, 'dateInPast')) setError('date', { message: error.message });
    else showFailure(error);
  }
  const submit = handleSubmit((fields) =>
    send.mutate({ body: { id, ...fields } }, { onError: explain }),
  );

  if (send.isSuccess) return <Redirect href={`/concierge/${id}`} />;
  return (
    <Screen
      title={t('concierge.book')}
      footer={<Button label={t('concierge.form.send')} busy={send.isPending} onPress={submit} />}
    >
      <RequestFields control={control} />
    </Screen>
  );
}
