import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipBar } from '@/components/ui/Chip';
import { space } from '@/constants/theme';

/** A `ChipBar` that reaches the screen's edges from inside a footer's gutter. */
export function FooterChips({ children }: { children: ReactNode }) {
  return (
    <View style={styles.bleed}>
      <ChipBar>{children}</ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({ bleed: { marginHorizontal: -space.gutter } });
