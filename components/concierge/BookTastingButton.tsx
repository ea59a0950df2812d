import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function BookTastingButton({ wineryId }: { wineryId: string }) {
  const { t } = useTranslation();
  return (
    <Button
      grow
      kind="secondary"
      icon="concierge"
      label={t('concierge.book')}
      onPress={() => router.push({ pathname: '/concierge/new', params: { wineryId } })}
    />
  );
}
