import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import type { ProductId } from '@/core/membership/products';
import { billing } from '@/services/billing';
import { refreshReads } from '@/services/queries';
import { showFailure, showToast } from '@/services/toast';
import { refreshUser } from '@/stores/session';

export function Offers({ onJoined }: { onJoined: () => void }) {
  const { t } = useTranslation();
  const products = useQuery({ queryKey: ['billing'], queryFn: billing.getProducts });
  const join = useMutation({
    mutationFn: (choice: ProductId | 'restore') =>
      choice === 'restore' ? billing.restore() : billing.purchase(choice),
    onError: showFailure,
    async onSuccess({ membership }) {
      if (membership === 'free') return showToast(t('membership.nothingToRestore'));
      await refreshUser();
      void refreshReads();
      showToast(t('membership.welcome'));
      onJoined();
    },
  });
  const pressing = (choice: ProductId | 'restore') => ({
    busy: join.isPending && join.variables === choice,
    disabled: join.isPending,
    onPress: () => join.mutate(choice),
  });

  return (
    <Loaded read={products} rows={2} height={50}>
      {(offered) => (
        <Column gap="md">
          {offered.length === 0 && <Banner message={t('membership.unavailable')} />}
          {offered.map(({ id, price }, place) => (
            <Column key={id} gap="xs">
              <Button
                kind={place === 0 ? 'primary' : 'secondary'}
                label={t(`membership.buy.${id}`)}
                {...pressing(id)}
              />
              <Text variant="caption" centred>
                {price}
              </Text>
            </Column>
          ))}
          <Button kind="quiet" label={t('membership.restore')} {...pressing('restore')} />
        </Column>
      )}
    </Loaded>
  );
}
