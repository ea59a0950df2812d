import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors, radius } from '@/constants/theme';
import type { GuidedTour } from '@/core/api/marketplace';
import { serverUrl } from '@/services/api';

const SCENES = [
  { sky: colors.goldWash, sun: colors.gold, hills: colors.brand },
  { sky: colors.brandWash, sun: colors.raised, hills: colors.brand },
  { sky: colors.wineWash, sun: colors.gold, hills: colors.wine },
] as const;

const VINE_ROWS = Array.from(
  { length: 15 },
  (_, row) => `M${68 + row * 16} 104L${-170 + row * 50} 160`,
).join('');

/** The operator's photo, over a drawn vineyard that shows when there is none. */
export function TourPicture({
  tour: { title, photoUrl },
  height,
}: {
  tour: GuidedTour;
  height: number;
}) {
  // The title picks the scene, so that neighbours in a list differ and each keeps its own.
  const seed = [...title].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { sky, sun, hills } = SCENES[seed % SCENES.length] ?? SCENES[0];
  const sunX = 50 + (seed % 260);
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={160} fill={colors.raised} />
        <Rect width={360} height={160} fill={sky} />
        <Circle cx={sunX} cy={62} r={22} fill={sun} />
        <Path d="M0 80Q50 48 110 72T230 66T360 60V160H0Z" fill={hills} opacity={0.3} />
        <Path d="M0 98Q80 70 170 90T360 80V160H0Z" fill={hills} opacity={0.55} />
        <Path d="M0 108Q180 90 360 108V160H0Z" fill={colors.brand} />
        <Path
          d={VINE_ROWS}
          stroke={colors.gold}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeDasharray="1 5"
          strokeLinecap="round"
        />
      </Svg>
      {photoUrl && (
        // The signature changes by the hour; the path is what names the photo.
        <Image
          source={{ uri: serverUrl(photoUrl), cacheKey: photoUrl.split('?')[0] }}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.md, overflow: 'hidden' } });
