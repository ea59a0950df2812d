import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { PIN_TONES, type MapLayer } from '@/components/atlas/AtlasMap';
import { pinImage } from '@/components/map/pinImages';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, floatingShadow, radius, size, space } from '@/constants/theme';

const PIN_KINDS = ['visited', 'saved', 'waiting'] as const;
const HEAT_ENDS = [
  ['more', colors.wine],
  ['fewer', colors.gold],
] as const;

export function MapLegend({ layer }: { layer: MapLayer }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(true);
  const entries =
    layer === 'pins'
      ? PIN_KINDS.map((kind) => ({
          kind,
          mark: (
            <Image
              aria-hidden
              source={pinImage(PIN_TONES[kind])}
              resizeMode="contain"
              style={styles.mark}
            />
          ),
        }))
      : HEAT_ENDS.map(([kind, backgroundColor]) => ({
          kind,
          mark: <View style={[styles.mark, styles.swatch, { backgroundColor }]} />,
        }));

  return (
    <View style={styles.legend}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.toggle}>
        <Text variant="label">{t('atlas.legend.title')}</Text>
        <Icon name={isOpen ? 'up' : 'down'} size={18} color="textSoft" />
      </Touchable>
      {isOpen && (
        <Column gap="xs" style={styles.entries}>
          {entries.map(({ kind, mark }) => (
            <Inline key={kind}>
              {mark}
              <Text variant="caption" color="text">
                {t(`atlas.legend.${kind}`)}
              </Text>
            </Inline>
          ))}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.page,
    boxShadow: floatingShadow,
  },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: size.touch,
  },
  entries: { paddingBottom: space.md },
  mark: { width: space.lg, height: space.lg },
  swatch: { borderRadius: radius.pill },
});
