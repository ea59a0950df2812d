import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useCatalogue } from '@/hooks/useCatalogue';
import { dotted } from '@/i18n/formats';
import { useDraft } from '@/stores/draft';

/** The tour being built, or an invitation to build one. */
export function DraftCard() {
  const { t } = useTranslation();
  const { wineryById, regionById } = useCatalogue();
  const { stopIds, mode } = useDraft();
  const stops = stopIds.flatMap((id) => wineryById.get(id) ?? []);
  const region = regionById.get(stops[0]?.regionId ?? '');
  return (
    <Card fill="brand" style={styles.card}>
      {region && (
        <Text variant="capitals" color="onBrandSoft">
          {dotted([
            t('tours.home.current'),
            t(`tours.modes.${mode}`),
            t('tours.stops', { count: stops.length }),
          ])}
        </Text>
      )}
      <Text variant="heading" color="onBrand">
        {region?.name ?? t('tours.home.inviteTitle')}
      </Text>
      <Text variant="secondary" color="onBrandSoft" numberOfLines={3}>
        {region ? stops.map(({ name }) => name).join(' → ') : t('tours.home.invite')}
      </Text>
      <Button
        kind="gold"
        icon="route"
        label={t('tours.home.open')}
        onPress={() => router.push('/tour/builder')}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.hero },
  action: { marginTop: space.sm },
});
