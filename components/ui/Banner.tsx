import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';
import { useConnection } from '@/stores/connection';

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Banner({ message, title, tone = 'brand', icon, action }: BannerProps) {
  const { ink, wash } = tones[tone];
  const isUrgent = tone === 'danger' || tone === 'caution';
  return (
    <View
      role={isUrgent ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[wash] }]}
    >
      <Icon name={icon ?? (isUrgent ? 'warning' : 'info')} size={20} color={ink} />
      <Column grow gap="xs" align="flex-start">
        {title && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color="text">
          {message}
        </Text>
        {action && <Button compact kind="secondary" {...action} style={styles.action} />}
      </Column>
    </View>
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useConnection().isOnline) return null;
  return (
    <Inline role="status" aria-live="polite" style={styles.offline}>
      <Icon name="offline" size={16} color="goldText" />
      <Text variant="label" color="goldText" style={styles.offlineText}>
        {t('common.offlineBanner')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.button },
  action: { marginTop: space.xs },
  offline: {
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.goldWash,
  },
  offlineText: { flexShrink: 1 },
});
