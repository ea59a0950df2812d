import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';

const DISC = 76;

type Action = { label: string; onPress: () => void };

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  quietAction?: Action;
};

export function EmptyState({ icon, title, message, action, quietAction }: EmptyStateProps) {
  return (
    <Column align="center" gap="md" style={styles.frame}>
      <IconDisc name={icon} tone="gold" size={DISC} />
      <Text role="heading" aria-level={2} variant="subheading" centred>
        {title}
      </Text>
      {message && (
        <Text variant="secondary" centred>
          {message}
        </Text>
      )}
      {action && <Button compact {...action} />}
      {quietAction && <Button compact kind="quiet" {...quietAction} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', padding: space.section },
});
