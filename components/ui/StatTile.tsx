import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';

type StatTileProps = {
  value: string;
  label: string;
  tone?: Tone;
  /** For a figure that carries a unit. */ small?: boolean;
};

/** A figure on a tinted tile. Put two or three in an `Inline` with `align="stretch"`. */
export function StatTile({ value, label, tone = 'brand', small = false }: StatTileProps) {
  const { ink, wash } = tones[tone];
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[wash] }]}>
      <Text variant={small ? 'name' : 'figure'} color={ink} centred maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      <Text variant="caption" color="text" centred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
});
