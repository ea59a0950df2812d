import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WineryPicker } from '@/components/catalogue/WineryPicker';
import { PickerField, type FieldNotes } from '@/components/ui/FieldFrame';
import { useCatalogue } from '@/hooks/useCatalogue';

type WineryFieldProps = FieldNotes & {
  value: string | null | undefined;
  onChange: (wineryId: string) => void;
};

export function WineryField({ value, onChange, ...notes }: WineryFieldProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const winery = useCatalogue().wineryById.get(value ?? '');
  return (
    <>
      <PickerField
        {...notes}
        value={winery?.name}
        placeholder={t('common.choose')}
        onPress={() => setIsPicking(true)}
      />
      <WineryPicker
        visible={isPicking}
        onPick={({ id }) => onChange(id)}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
