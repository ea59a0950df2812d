import { StyleSheet, Text, View } from 'react-native';

import { STOP_RADIUS, TRAVELLER_RADIUS } from '@/components/map/mapLook';
import type { MapTone } from '@/components/map/mapTypes';
import { colors, radius, space, typeStyles } from '@/constants/theme';

const RIM = 2;

export type MapDiscProps = { figure?: number; tone?: MapTone; isCluster?: boolean };

/** A numbered stop, a cluster's count in a hollow ring or, with no figure, the traveller. */
export function MapDisc({ figure, tone = 'wine', isCluster }: MapDiscProps) {
  const side = 2 * (RIM + (figure === undefined ? TRAVELLER_RADIUS : STOP_RADIUS));
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: colors[tone], minWidth: side, height: side },
        isCluster && styles.ring,
      ]}
    >
      {figure !== undefined && (
        <Text
          allowFontScaling={false}
          style={[styles.figure, tone === 'gold' && styles.onGold, isCluster && styles.inRing]}
        >
          {figure}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: RIM,
    borderColor: colors.raised,
  },
  figure: { ...typeStyles.label, color: colors.onBrand },
  ring: { backgroundColor: colors.raised, borderColor: colors.wine },
  inRing: { color: colors.wine },
  onGold: { color: colors.text },
});
