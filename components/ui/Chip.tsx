import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { colors, radius, size, space, tones, type Tone } from '@/constants/theme';

type ChipProps = {
  label: string;
  'aria-label'?: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
};

/** A filter or a quick choice. With `selected` it is a toggle. */
export function Chip({ label, selected, icon, trailingIcon, ...press }: ChipProps) {
  const ink = selected ? 'onBrand' : 'brand';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...press}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** Chips on one line that scrolls sideways, from edge to edge. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

type TagProps = { label: string; tone?: Tone; icon?: IconName };

/** A status in tinted, outlined capitals. */
export function Tag({ label, tone = 'brand', icon }: TagProps) {
  const { ink, wash } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[wash], borderColor: colors[wash] }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="capitals" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const capsule = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  borderRadius: radius.pill,
  borderWidth: 1,
} as const;

const styles = StyleSheet.create({
  target: { minHeight: size.touch, justifyContent: 'center' },
  chip: {
    ...capsule,
    minHeight: 34,
    paddingHorizontal: space.md,
    backgroundColor: colors.raised,
    borderColor: colors.hairline,
  },
  selected: { backgroundColor: colors.brand },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: space.sm, paddingHorizontal: space.gutter },
  tag: {
    ...capsule,
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
  },
});
