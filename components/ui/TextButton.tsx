import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';

/** A small action at the end of a line. Its target is taller than the room that it takes. */
export function TextButton({ label, ...props }: TouchableProps & { label: string }) {
  return (
    <Touchable {...props} style={styles.target}>
      <Text variant="label" color="goldText" centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
    marginVertical: -space.sm,
  },
});
