import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NewTripPicker } from '@/components/atlas/NewTripPicker';
import { Medal } from '@/components/badges/Medal';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';

const SHOWCASE = [
  { badge: { ruleType: 'regionCount', tier: 'silver', threshold: 5 }, size: 64 },
  { badge: { ruleType: 'visitCount', tier: 'bronze', threshold: 1 }, size: 96 },
  { badge: { ruleType: 'countryCount', tier: 'gold', threshold: 4 }, size: 64 },
] as const;

export function EmptyAtlas() {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  return (
    <LinearGradient colors={[colors.brand, colors.good]} style={styles.card}>
      <Inline align="flex-start" gap="md">
        {SHOWCASE.map((medal) => (
          <Medal key={medal.badge.ruleType} {...medal} />
        ))}
      </Inline>
      <Text role="heading" aria-level={2} variant="heading" color="onBrand" centred>
        {t('atlas.empty.title')}
      </Text>
      <Text variant="secondary" color="onBrandSoft" centred>
        {t('atlas.empty.message')}
      </Text>
      <Button
        compact
        kind="gold"
        icon="route"
        label={t('atlas.empty.plan')}
        onPress={() => setPicking(true)}
      />
      <NewTripPicker visible={isPicking} onClose={() => setPicking(false)} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  // No padding above: the medals hang from the edge.
  card: {
    alignItems: 'center',
    gap: space.md,
    padding: space.section,
    paddingTop: 0,
    borderRadius: radius.hero,
  },
});
