import { SymbolView } from 'expo-symbols';
import { StyleSheet, View } from 'react-native';

import { icons, type IconName } from '@/constants/icons';
import { colors, radius, tones, type ColorName, type Tone } from '@/constants/theme';

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'brand' }: IconProps) {
  const [ios, material] = typeof name === 'string' ? icons[name] : name;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={size}
        tintColor={colors[color]}
      />
    </View>
  );
}

type IconDiscProps = { name: IconName; tone?: Tone; size?: number };

export function IconDisc({ name, tone = 'brand', size = 36 }: IconDiscProps) {
  const { ink, wash } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[wash] }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
