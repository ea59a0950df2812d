import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, size, space } from '@/constants/theme';

type SectionProps = {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
};

/** A green heading on a gold hairline. */
export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="md">
      <Inline gap="md">
        <Text role="heading" aria-level={2} variant="subheading" color="brand" style={styles.title}>
          {title}
        </Text>
        <View style={styles.rule} />
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color="goldText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.gold, opacity: 0.6 },
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
    marginVertical: -space.sm,
  },
});
