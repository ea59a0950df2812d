import { StyleSheet, View } from 'react-native';

import { colors, radius, type ColorName } from '@/constants/theme';

type ProgressBarProps = { label: string; /** From 0 to 1. */ fraction: number; color?: ColorName };

export function ProgressBar({ label, fraction, color = 'brand' }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.shadow,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radius.pill },
});
