import type { Control, FieldValues, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/Field';

export function UsernameField<Values extends FieldValues, Output>(field: {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}) {
  const { t } = useTranslation();
  return (
    <FormField
      {...field}
      label={t('account.welcome.username')}
      hint={t('account.welcome.usernameHint')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
