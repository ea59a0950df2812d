import { StyleSheet, Text } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { MAP_CREDIT } from '@/core/maps/style';

const CREDIT_SIZE = 9;

export function MapCredit({ bottom = 0 }: { bottom?: number }) {
  return (
    <Text allowFontScaling={false} style={[styles.credit, { bottom }]}>
      {MAP_CREDIT}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    left: 0,
    margin: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
    color: colors.textSoft,
    fontSize: CREDIT_SIZE,
    pointerEvents: 'none',
  },
});
