import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors, floatingShadow, size } from '@/constants/theme';
import { queryClient } from '@/services/queries';

/** What surrounds every screen. In a browser the app sits in a phone-width column. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <QueryClientProvider client={queryClient}>
      <GestureHandlerRootView style={styles.surround}>
        <StatusBar style="light" />
        <View style={[styles.column, Platform.OS === 'web' && styles.inBrowser]}>
          {children}
          <ConfirmationHost />
          <ToastHost />
        </View>
      </GestureHandlerRootView>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  surround: { flex: 1, alignItems: 'center', backgroundColor: colors.card },
  column: { flex: 1, width: '100%', backgroundColor: colors.page },
  inBrowser: { maxWidth: size.column, overflow: 'hidden', boxShadow: floatingShadow },
});
