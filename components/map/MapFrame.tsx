import { StyleSheet, View, type ViewProps } from 'react-native';

import { mapColors } from '@/core/maps/style';

/** Fills its parent unless `style` gives it a height. */
export function MapFrame({ style, ...props }: ViewProps) {
  const hasHeight = StyleSheet.flatten(style)?.height !== undefined;
  return <View {...props} style={[styles.frame, !hasHeight && styles.filling, style]} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: mapColors.land },
  filling: { flex: 1 },
});
