import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, floatingShadow, radius, size, space } from '@/constants/theme';
import { useTabBarBottom } from '@/hooks/useClearance';

const TABS = [
  { name: 'index', icon: 'explore' },
  { name: 'tours', icon: 'route' },
  { name: 'atlas', icon: 'globe' },
  { name: 'journal', icon: 'journal' },
  { name: 'more', icon: 'more' },
] as const;

/** The floating pill. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bottom = useTabBarBottom();
  if (useIsKeyboardOpen()) return null;
  return (
    <View role="tablist" style={[styles.pill, { bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const ink = isActive ? 'brand' : 'textSoft';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isActive && styles.active]}
          >
            <Icon name={icon} color={ink} />
            <Text variant="tab" color={ink} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    height: size.tabBar,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
    boxShadow: floatingShadow,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.pill,
  },
  active: { backgroundColor: colors.card },
});
