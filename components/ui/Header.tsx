import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { colors, size, space } from '@/constants/theme';
import { InsideTabs } from '@/hooks/useClearance';
import { goBack } from '@/services/navigation';

const LONG_TITLE = 15;
const VERY_LONG_TITLE = 24;

type HeaderAction = { icon: IconName; label: string; onPress: () => void };

export type HeaderProps = {
  title: string;
  /** Outside the tabs this is Back, unless given; `null` leaves it empty. */
  left?: HeaderAction | null;
  right?: HeaderAction;
  /** More of the green band, under the title. */
  band?: ReactNode;
};

export function Header({ title, left, right, band }: HeaderProps) {
  const { t } = useTranslation();
  const isTab = use(InsideTabs);
  const back: HeaderAction = {
    icon: 'back',
    label: t('common.back'),
    onPress: goBack,
  };
  const shortVariant = isTab ? 'tabTitle' : 'title';
  const longVariant = title.length > VERY_LONG_TITLE ? 'name' : 'heading';
  return (
    <View style={[styles.band, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.bar}>
        <Side action={left === undefined && !isTab ? back : left} />
        <Text
          role="heading"
          variant={title.length > LONG_TITLE ? longVariant : shortVariant}
          color="onBrand"
          centred
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        <Side action={right} />
      </View>
      {band}
    </View>
  );
}

function Side({ action }: { action?: HeaderAction | null }) {
  return action ? <IconButton color="onBrand" {...action} /> : <View style={styles.emptySide} />;
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.brand },
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
  emptySide: { width: size.touch },
});
