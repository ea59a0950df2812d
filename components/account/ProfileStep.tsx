import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UsernameField } from '@/components/account/UsernameField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/FieldFrame';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { username } from '@/core/api/accounts';
import { isRefusal } from '@/core/refusal';
import { t as translate } from '@/i18n';
import { countryCodes, countryName, describeFailure } from '@/i18n/formats';
import { showFailure } from '@/services/toast';
import { updateUser } from '@/stores/session';

const profile = z.object({
  username,
  homeCountry: z.string().min(1, translate('account.welcome.chooseCountry')),
  isOfAge: z.boolean().refine(Boolean, translate('account.welcome.ageNeeded')),
});

const countries = countryCodes
  .map((id) => ({ id, title: countryName(id) }))
  .sort((a, b) => a.title.localeCompare(b.title));

export function ProfileStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const deviceCountry = countryCodes.find((code) => code === getLocales()[0].regionCode);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(profile),
    defaultValues: { username: '', homeCountry: deviceCountry ?? '', isOfAge: false },
  });
  const { field: country } = useController({ control, name: 'homeCountry' });
  const { field: age } = useController({ control, name: 'isOfAge' });
  const { errors, isSubmitting } = formState;

  const save = handleSubmit(({ username: name, homeCountry }) =>
    updateUser({ username: name, displayName: name, homeCountry }).then(
      onDone,
      (error: unknown) => {
        if (isRefusal(error, 'usernameTaken'))
          setError('username', { message: describeFailure(error) });
        else showFailure(error);
      },
    ),
  );

  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {t('account.welcome.profileTitle')}
      </Text>
      <UsernameField control={control} name="username" />
      <PickerField
        label={t('account.welcome.homeCountry')}
        value={country.value ? countryName(country.value) : undefined}
        placeholder={t('common.choose')}
        error={errors.homeCountry?.message}
        onPress={() => setIsPicking(true)}
      />
      <RowGroup>
        <SwitchRow
          title={t('account.welcome.age')}
          detail={t('account.welcome.ageDetail')}
          value={age.value}
          onChange={age.onChange}
        />
      </RowGroup>
      {errors.isOfAge?.message && <Banner tone="danger" message={errors.isOfAge.message} />}
      <Button label={t('account.welcome.continue')} busy={isSubmitting} onPress={save} />
      <OptionSheet
        visible={isPicking}
        title={t('account.welcome.homeCountry')}
        options={countries}
        selectedId={country.value}
        onPick={country.onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
