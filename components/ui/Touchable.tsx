import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { haptic } from '@/services/haptics';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
};

/** The base of everything that can be tapped: a role, a haptic tick and a pressed look. */
export function Touchable({ style, onPress, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => {
        haptic.select();
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});
