import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

type DockHeadingProps = { eyebrow: string; title: string; closeLabel: string; onClose: () => void };

export function DockHeading({ eyebrow, title, closeLabel, onClose }: DockHeadingProps) {
  return (
    <Inline align="flex-start">
      <Column grow gap="xxs">
        <Text variant="capitals" color="goldText">
          {eyebrow}
        </Text>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      </Column>
      <IconButton
        icon="close"
        color="textSoft"
        label={closeLabel}
        style={styles.close}
        onPress={onClose}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ close: { margin: -space.sm } });
