import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UsernameField } from '@/components/account/UsernameField';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { displayName, username } from '@/core/api/accounts';
import { isRefusal } from '@/core/refusal';
import { useLeaveOnceSaved } from '@/hooks/useLeaveOnceSaved';
import { useUser } from '@/hooks/useUser';
import { describeFailure } from '@/i18n/formats';
import { updateUser } from '@/stores/session';

const names = z.object({ displayName, username });

export default function ProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(names),
    defaultValues: { displayName: user.displayName, username: user.username },
  });
  useLeaveOnceSaved(formState);

  const save = handleSubmit((values) =>
    updateUser(values).catch((error: unknown) =>
      setError(isRefusal(error, 'usernameTaken') ? 'username' : 'displayName', {
        message: describeFailure(error),
      }),
    ),
  );

  return (
    <Screen
      title={t('settings.profile.title')}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} onPress={save} />}
    >
      <FormField
        control={control}
        name="displayName"
        label={t('settings.profile.displayName')}
        hint={t('settings.profile.displayNameHint')}
        autoComplete="name"
      />
      <UsernameField control={control} name="username" />
    </Screen>
  );
}
