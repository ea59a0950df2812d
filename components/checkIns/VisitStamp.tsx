import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import type { Visit } from '@/core/atlas/passport';
import { formatDay } from '@/i18n/formats';

const DIAMETER = 148;
const TILT = { rotate: '-9deg' };
const PRESS_DOWN = {
  animationName: {
    from: { opacity: 0, transform: [TILT, { scale: 1.5 }] },
    to: { opacity: 1, transform: [TILT, { scale: 1 }] },
  },
  animationDuration: 280,
  animationTimingFunction: 'ease-in',
} as const;

/** A passport stamp with the region and the day. */
export function VisitStamp({ visit: { place, day } }: { visit: Visit }) {
  const isStill = useReducedMotion();
  return (
    <Animated.View style={[styles.stamp, !isStill && PRESS_DOWN]}>
      <View style={styles.face}>
        <Icon name="wine" size={28} color="wine" />
        <Text variant="capitals" color="wine" centred numberOfLines={2} allowFontScaling={false}>
          {place.regionName}
        </Text>
        <Text variant="label" color="wine" centred allowFontScaling={false}>
          {formatDay(day)}
        </Text>
      </View>
    </Animated.View>
  );
}

const ring = { borderRadius: radius.pill, borderColor: colors.wine } as const;

const styles = StyleSheet.create({
  stamp: {
    ...ring,
    alignSelf: 'center',
    width: DIAMETER,
    height: DIAMETER,
    marginTop: space.sm,
    padding: space.xs,
    borderWidth: 3,
    transform: [TILT],
  },
  face: {
    ...ring,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    backgroundColor: colors.wineWash,
  },
});
