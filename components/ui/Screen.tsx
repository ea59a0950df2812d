import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/ui/Banner';
import { Footer } from '@/components/ui/Footer';
import { Header, type HeaderProps } from '@/components/ui/Header';
import { colors, space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useClearance';

/** What every screen shows under its header. */
export const UnderHeader = createContext<ReactNode>(null);

type ScreenProps = HeaderProps & {
  children: ReactNode;
  /** False for a map or a `List`: children then fill the screen, with no gutter. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** False where being offline changes nothing. */
  offlineBanner?: boolean;
};

export function Screen({
  children,
  scroll = true,
  footer,
  offlineBanner = true,
  ...header
}: ScreenProps) {
  const clearance = useBottomClearance();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Header {...header} />
      {use(UnderHeader)}
      {offlineBanner && <OfflineBanner />}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: space.gutter + (footer ? 0 : clearance) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.gutter, gap: space.section },
});
