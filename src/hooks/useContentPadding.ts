import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Distance from the bottom edge that clears the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Bottom padding that lets scrolling content clear the floating tab bar and the home indicator. */
export function useBottomPadding(): number {
  return (
    useBottomInset() +
    spacing.section +
    (useIsTabScreen() ? sizes.tabBar + spacing.md : 0)
  );
}
