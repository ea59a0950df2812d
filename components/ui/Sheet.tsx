import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors, radius, size, space } from '@/constants/theme';
import { useTabBarBottom } from '@/hooks/useClearance';

type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** False when the children scroll by themselves: the sheet then stands tall. */
  scroll?: boolean;
  footer?: ReactNode;
};

export function Sheet({ visible, title, onClose, children, scroll = true, footer }: SheetProps) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarBottom();
  if (!visible) return null;
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, !scroll && styles.tall, { paddingBottom }]}>
          <View style={styles.handle} />
          <Inline style={styles.heading}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="textSoft" label={t('common.close')} onPress={onClose} />
          </Inline>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toast. */}
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '88%',
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { height: '88%' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.shadow,
  },
  heading: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.xs },
  title: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.sm, gap: space.gutter },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.sm, gap: space.sm },
});
