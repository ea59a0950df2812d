import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Medal } from '@/components/badges/Medal';
import { SUNBURST } from '@/components/badges/medalShapes';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import type { Badge } from '@/core/api/badges';
import { useBadgeWording } from '@/hooks/useBadgeWording';

const SUNBURST_SIZE = 620;
const MEDAL_SIZE = { alone: 124, together: 84 };
const STAGGER_MS = 180;
const OVERSHOOT = cubicBezier(0.3, 1.6, 0.5, 1);

const UNFURL = {
  animationName: {
    from: { opacity: 0, transform: [{ rotate: '-50deg' }, { scale: 0.3 }] },
    to: { opacity: 1, transform: [{ rotate: '0deg' }, { scale: 1 }] },
  },
  animationDuration: 1800,
  animationTimingFunction: 'ease-out',
} as const;

const SWING_IN = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: -120 }, { rotate: '24deg' }] },
    to: { opacity: 1, transform: [{ translateY: 0 }, { rotate: '0deg' }] },
  },
  animationDuration: 800,
  animationTimingFunction: OVERSHOOT,
  animationFillMode: 'backwards',
} as const;

/** Freshly earned medals swing in before a sunburst. With reduced motion they are simply there. */
export function BadgeCeremony({ badges }: { badges: Badge[] }) {
  const { t } = useTranslation();
  const describe = useBadgeWording();
  const isStill = useReducedMotion();
  const isAlone = badges.length === 1;

  return (
    <View aria-live="polite" style={styles.stage}>
      <Animated.View aria-hidden style={[styles.sunburst, !isStill && UNFURL]}>
        <Svg width={SUNBURST_SIZE} height={SUNBURST_SIZE} viewBox="-50 -50 100 100">
          <Path d={SUNBURST} fill={colors.gold} fillOpacity={0.13} />
        </Svg>
      </Animated.View>
      <Text variant="capitals" color="onBrand" centred>
        {t('atlas.badges.earnedNow', { count: badges.length })}
      </Text>
      <Inline wrap align="flex-start" style={styles.medals}>
        {badges.map((badge, index) => (
          <Column key={badge.id} align="center" gap="xxs" style={!isAlone && styles.shared}>
            <Animated.View
              style={!isStill && [SWING_IN, { animationDelay: (index + 1) * STAGGER_MS }]}
            >
              <Medal badge={badge} size={isAlone ? MEDAL_SIZE.alone : MEDAL_SIZE.together} />
            </Animated.View>
            <Text variant={isAlone ? 'title' : 'name'} color="onBrand" centred>
              {badge.name}
            </Text>
            <Text variant="caption" color="onBrandSoft" centred>
              {describe(badge)}
            </Text>
          </Column>
        ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.hero,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  sunburst: { position: 'absolute' },
  medals: { alignSelf: 'stretch', justifyContent: 'center' },
  shared: { width: '46%' },
});
