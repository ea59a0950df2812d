import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { fitProjection, tracePath } from '@/components/map/sketchProjection';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space } from '@/constants/theme';
import type { Region, Winery } from '@/core/api/catalogue';
import { isTourable } from '@/core/catalogue/featured';
import { atLeast, boxOfOutline, polygonsOf } from '@/core/maps/box';
import { dotted } from '@/i18n/formats';

const FRAME = { width: size.thumbnail, height: size.thumbnail };
const MARGIN = { top: space.sm, bottom: space.sm, left: space.sm, right: space.sm };
const MAX_DOTS = 30;

type RegionCardProps = { region: Region; wineries: Winery[] };

export function RegionCard({ region, wineries }: RegionCardProps) {
  const { t } = useTranslation();
  const { id, name, wineryCount, audioMinutes: minutes, exclusive } = region;
  const facts = [
    t('explore.wineryCount', { count: wineryCount }),
    minutes > 0 && t('explore.region.audio', { minutes }),
  ];
  return (
    <Card onPress={() => router.push(`/region/${id}`)}>
      <Inline gap="md">
        <Silhouette region={region} wineries={wineries} />
        <Column grow gap="xs">
          <Text variant="name">{name}</Text>
          <Text variant="caption">{dotted(facts)}</Text>
          {(isTourable(region) || exclusive) && (
            <Inline wrap gap="xs">
              {isTourable(region) && (
                <Tag label={t(minutes > 0 ? 'explore.region.tours' : 'explore.region.routes')} />
              )}
              {exclusive && <Tag tone="gold" label={t('explore.region.exclusive')} />}
            </Inline>
          )}
        </Column>
        <Icon name="forward" size={18} color="outline" />
      </Inline>
    </Card>
  );
}

/** The region's own shape, with its wineries as dots. */
function Silhouette({ region, wineries }: RegionCardProps) {
  const { place } = fitProjection(atLeast(boxOfOutline(region.bounds)), FRAME, MARGIN);
  const rings = polygonsOf(region.bounds).flat();
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg {...FRAME}>
        <Path
          d={rings.map((ring) => tracePath(ring.map(place))).join('')}
          fill={colors.brandWash}
          stroke={colors.brand}
          strokeLinejoin="round"
        />
        {wineries.slice(0, MAX_DOTS).map((winery) => (
          <Circle
            key={winery.id}
            cx={place(winery).x}
            cy={place(winery).y}
            r={1.6}
            fill={colors.wine}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.md, backgroundColor: colors.raised },
});
