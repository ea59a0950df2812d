import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useClearance';
import { useFooter } from '@/stores/footer';

export function Footer({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useFooter.setState({ height });
      return () => useFooter.setState({ height: 0 });
    }, [height]),
  );
  return (
    <View
      testID="footer"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: useBottomClearance() }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});
