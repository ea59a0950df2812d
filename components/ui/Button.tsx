import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { colors, floatingShadow, radius, size, space, type ColorName } from '@/constants/theme';

const KINDS = {
  primary: { fill: 'brand', ink: 'onBrand' },
  secondary: { fill: 'brandWash', ink: 'brand' },
  quiet: { fill: 'clear', ink: 'brand' },
  danger: { fill: 'dangerWash', ink: 'danger' },
  gold: { fill: 'gold', ink: 'text' },
} as const satisfies Record<string, { fill: ColorName; ink: ColorName }>;

type ButtonProps = TouchableProps & {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** A capsule, for use inside cards and banners. */
  compact?: boolean;
  /** Shares the width of an `Inline`. */
  grow?: boolean;
};

export function Button({
  label,
  kind = 'primary',
  icon,
  busy = false,
  compact,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        compact && styles.compact,
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="strong" color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = TouchableProps & {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** A round raised button, for use over a map. */
  floating?: boolean;
};

export function IconButton({ icon, label, color, floating, style, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.iconButton, floating && styles.floating, style]}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    borderRadius: radius.button,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: size.touch, borderRadius: radius.pill },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  iconButton: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: { backgroundColor: colors.page, boxShadow: floatingShadow },
});
