import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';

const VINE_ROWS = Array.from(
  { length: 17 },
  (_, row) => `M${120 + row * 13} 84L${-330 + row * 66} 190`,
).join('');
const PIN = 'M0 0c-5-8-11-12-11-19a11 11 0 0 1 22 0c0 7-6 11-11 19z';
const PINS = [
  [96, 132],
  [250, 104],
  [322, 74],
];

/** The app's name over vineyard hills, with a route between three cellar doors. */
export function VineyardHero() {
  const { t } = useTranslation();
  return (
    <View style={[styles.hero, { paddingTop: useSafeAreaInsets().top + space.xl }]}>
      <Column style={styles.words}>
        <Text role="heading" variant="tabTitle" color="onBrand" centred>
          {t('common.appName')}
        </Text>
        <Text variant="quote" color="onBrandSoft" centred>
          {t('account.signIn.promise')}
        </Text>
      </Column>
      <View aria-hidden style={styles.picture}>
        <Svg width="100%" height="100%" viewBox="0 0 390 180" preserveAspectRatio="xMidYMax slice">
          <Circle cx={104} cy={52} r={30} fill={colors.gold} />
          <Path
            d={VINE_ROWS}
            stroke={colors.onBrandSoft}
            strokeOpacity={0.3}
            strokeWidth={3}
            strokeDasharray="1 7"
            strokeLinecap="round"
          />
          <Path d="M0 70C50 40 90 62 140 56S250 14 310 34s60 18 80 14v38H0z" fill={colors.good} />
          <Path
            d="M0 86c60-26 120-12 190-14s140-22 200-6v24C260 78 120 84 0 100z"
            fill={colors.brand}
          />
          <Path
            d="M20 176c20-30 40-40 76-44s110 8 154-28 50-26 72-30"
            fill="none"
            stroke={colors.gold}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Path d="M0 164c120-22 260 24 390-8v26H0z" fill={colors.page} />
          {PINS.map(([x, y]) => (
            <G key={x} transform={`translate(${x} ${y})`}>
              <Path d={PIN} fill={colors.wine} stroke={colors.page} strokeWidth={2} />
              <Circle cy={-19} r={4} fill={colors.page} />
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.brand },
  words: { paddingHorizontal: space.xl, paddingVertical: space.gutter },
  picture: { aspectRatio: 390 / 180, marginBottom: -1 },
});
