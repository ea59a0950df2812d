import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radius, space } from '@/constants/theme';

const PULSE = {
  animationName: { from: { opacity: 0.45 }, to: { opacity: 1 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

type SkeletonProps = {
  rows?: number;
  height?: number;
  /** Adds the screen's gutter. */ inset?: boolean;
};

export function Skeleton({ rows = 3, height = 84, inset = false }: SkeletonProps) {
  const { t } = useTranslation();
  const isStill = useReducedMotion();
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, inset && styles.inset, !isStill && PULSE]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.md },
  inset: { padding: space.gutter },
  block: { borderRadius: radius.card, backgroundColor: colors.card },
});
