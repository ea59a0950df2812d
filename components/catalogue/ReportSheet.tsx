import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { reportProblem, type ProblemReport } from '@/core/api/catalogue';
import { PROBLEM_KINDS } from '@/core/catalogue/problems';
import { useWrite } from '@/hooks/useApi';
import { showToast } from '@/services/toast';

type ReportSheetProps = { wineryId: string; visible: boolean; onClose: () => void };

const blankReport = (): ProblemReport => ({ id: randomUUID(), kind: 'hours', note: '' });

/** Closing it, or a failure to send, keeps what was typed. */
export function ReportSheet({ wineryId, visible, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useWrite(reportProblem);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportProblem.body),
    defaultValues: blankReport(),
  });
  const { field: kind } = useController({ control, name: 'kind' });

  function sent() {
    reset(blankReport());
    onClose();
    showToast(t('explore.report.thanks'));
  }
  const send = handleSubmit((body) =>
    mutate({ params: { id: wineryId }, body }, { onSuccess: sent }),
  );

  return (
    <Sheet
      visible={visible}
      title={t('explore.report.title')}
      footer={<Button label={t('explore.report.send')} busy={isPending} onPress={send} />}
      onClose={onClose}
    >
      <RowGroup>
        {PROBLEM_KINDS.map((option) => (
          <Row
            key={option}
            title={t(`explore.report.kinds.${option}`)}
            selected={option === kind.value}
            onPress={() => kind.onChange(option)}
          />
        ))}
      </RowGroup>
      <FormField control={control} name="note" label={t('explore.report.note')} multiline />
    </Sheet>
  );
}
