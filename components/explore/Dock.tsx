import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { colors, floatingShadow, radius, space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useClearance';

/** Stacks what floats just above the tab bar. Touches between its children fall through. */
export function Dock({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
  return (
    <View
      pointerEvents="box-none"
      style={[styles.dock, { bottom: useBottomClearance() }]}
      onLayout={onLayout}
    >
      {children}
    </View>
  );
}

/** It scrolls where large text would push it off the screen. */
export function DockCard({ children }: { children: ReactNode }) {
  return (
    <View style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: space.md, right: space.md, maxHeight: '76%', gap: space.sm },
  card: {
    flexShrink: 1,
    borderRadius: radius.hero,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
  content: { padding: space.gutter, gap: space.md },
});
