import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';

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
        {action && <TextButton {...action} />}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.gold, opacity: 0.6 },
});
