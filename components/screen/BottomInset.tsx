import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps content clear of the home bar. On a tab screen, the tab bar does that. */
export function BottomInset(): ReactElement {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return <View style={{ height: isTabScreen ? 0 : insets.bottom }} />;
}
