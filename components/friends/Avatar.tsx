import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';

const DIAMETER = 40;

export function Avatar({ name }: { name: string }) {
  const [initial = ''] = name;
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="name" color="onBrand" maxFontSizeMultiplier={1.2}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
