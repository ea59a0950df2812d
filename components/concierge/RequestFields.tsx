import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { WineryField } from '@/components/journal/WineryField';
import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/Field';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Segmented } from '@/components/ui/Segmented';
import { Stepper } from '@/components/ui/Stepper';
import type { requestFields } from '@/core/api/concierge';
import { MAX_TASTING_PARTY, TIME_WINDOWS } from '@/core/concierge/rules';
import { useTodayAt } from '@/hooks/useTodayAt';
import { useUser } from '@/hooks/useUser';

type RequestFieldsProps = {
  control: Control<z.input<typeof requestFields>, unknown, z.output<typeof requestFields>>;
};

export function RequestFields({ control }: RequestFieldsProps) {
  const { t } = useTranslation();
  const { membership } = useUser();
  const winery = useController({ control, name: 'wineryId' });
  const date = useController({ control, name: 'date' });
  const { field: party } = useController({ control, name: 'partySize' });
  const { field: time } = useController({ control, name: 'window' });
  const today = useTodayAt(winery.field.value);
  return (
    <>
      <WineryField
        label={t('concierge.form.winery')}
        value={winery.field.value}
        error={winery.fieldState.error?.message}
        onChange={winery.field.onChange}
      />
      <DateField
        label={t('concierge.form.date')}
        value={date.field.value}
        min={today}
        error={date.fieldState.error && t('concierge.form.dateInPast')}
        onChange={date.field.onChange}
      />
      <FieldFrame label={t('concierge.form.window')}>
        <Segmented
          label={t('concierge.form.window')}
          options={TIME_WINDOWS.map((value) => ({ value, label: t(`concierge.windows.${value}`) }))}
          value={time.value}
          onChange={time.onChange}
        />
      </FieldFrame>
      <Stepper
        label={t('concierge.form.partySize')}
        value={party.value}
        min={1}
        max={MAX_TASTING_PARTY}
        onChange={party.onChange}
      />
      <FormField
        multiline
        control={control}
        name="notes"
        label={t('concierge.form.notes')}
        hint={t('concierge.form.notesHint')}
      />
      <Banner
        tone={membership === 'member' ? 'gold' : 'brand'}
        icon="concierge"
        message={t(`concierge.form.${membership}`)}
      />
    </>
  );
}
