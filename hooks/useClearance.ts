import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';

export const InsideTabs = createContext(false);

export function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** How far above the screen's bottom edge content must end, to clear the tab bar or the home bar. */
export function useBottomClearance(): number {
  const edge = useTabBarBottom();
  return edge + (use(InsideTabs) ? size.tabBar + space.md : 0);
}
