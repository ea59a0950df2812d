import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, floatingShadow, radius, size, space } from '@/constants/theme';
import { useTabBarBottom } from '@/hooks/useClearance';
import { presentToast, type ToastAction } from '@/services/toast';
import { useFooter } from '@/stores/footer';

const CONFIG: ToastConfig = { snackbar: (toast) => <Snackbar {...toast} /> };

export function ToastHost() {
  // A host that leaves with its sheet hands the toast to the one beneath.
  useEffect(() => presentToast, []);
  // Without `type` the library parks a toast of its own below the screen, where focus can land.
  return <Toast config={CONFIG} type="snackbar" position="bottom" bottomOffset={0} />;
}

function Snackbar({
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>) {
  // A margin, because the library fixes its own offset when the toast appears.
  const marginBottom = Math.max(useTabBarBottom() + size.tabBar, useFooter().height) + space.md;
  if (!isVisible) return null;
  return (
    <View testID="toast" role="alert" aria-live="polite" style={[styles.bar, { marginBottom }]}>
      <Text variant="secondary" color="page" style={styles.text}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="capitals" color="gold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '92%',
    maxWidth: size.column - space.xl,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  text: { flex: 1, paddingHorizontal: space.gutter, paddingVertical: space.md },
  action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.gutter },
});
