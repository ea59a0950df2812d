import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { floatingShadow, radius, space } from '@/constants/theme';
import { MIN_STOPS } from '@/core/tours/rules';
import { useDraft } from '@/stores/draft';

/** Leads to the tour being built, once it has a stop. */
export function DraftBar() {
  const { t } = useTranslation();
  const count = useDraft(({ stopIds }) => stopIds.length);
  if (count === 0) return null;
  return (
    <Card fill="wine" style={styles.bar} onPress={() => router.push('/tour/builder')}>
      <Inline gap="md">
        <Icon name="route" color="onBrand" />
        <Column grow gap="xxs">
          <Text variant="name" color="onBrand">
            {t('explore.draft.title', { count })}
          </Text>
          <Text variant="caption" color="page">
            {t(count < MIN_STOPS ? 'explore.draft.needsMore' : 'explore.draft.ready')}
          </Text>
        </Column>
        <Icon name="forward" color="onBrand" />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: space.sm,
    paddingHorizontal: space.gutter,
    borderRadius: radius.hero,
    boxShadow: floatingShadow,
  },
});
