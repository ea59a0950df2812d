import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space, type ColorName } from '@/constants/theme';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button, so it may hold no other control. */
  onPress?: () => void;

  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, onPress, fill = 'card', style }: CardProps) {
  const look = [styles.card, { backgroundColor: colors[fill] }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.card, gap: space.sm },
});
