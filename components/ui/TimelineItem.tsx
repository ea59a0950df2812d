import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { colors, radius, space, type ColorName } from '@/constants/theme';

const NODE = 28;
const LINE = 3;

type TimelineItemProps = {
  children: ReactNode;
  /** A stop's number or an icon. With neither, the line just passes by. */
  number?: number;
  icon?: IconName;
  fill?: ColorName;
  isLast?: boolean;
};

/** One stretch of the gold rail, for visits and a tour's legs. Stack them with no gap. */
export function TimelineItem({
  children,
  number,
  icon,
  fill = 'wine',
  isLast = false,
}: TimelineItemProps) {
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        {(icon || number !== undefined) && (
          <View style={[styles.node, { backgroundColor: colors[fill] }]}>
            {icon ? (
              <Icon name={icon} size={16} color="onBrand" />
            ) : (
              <Text variant="label" color="onBrand" allowFontScaling={false}>
                {number}
              </Text>
            )}
          </View>
        )}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.md },
  rail: { width: NODE, alignItems: 'center' },
  node: {
    width: NODE,
    height: NODE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: LINE, backgroundColor: colors.gold, opacity: 0.45 },
  content: { flex: 1, paddingBottom: space.md },
});
