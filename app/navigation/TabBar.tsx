import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { MAX_NAVIGATION_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

const TABS = [
  { routeName: 'Plots', labelKey: 'tabs.plots', icon: 'image-filter-hdr' },
  { routeName: 'Plans', labelKey: 'tabs.plans', icon: 'map-marker-path' },
  { routeName: 'Settings', labelKey: 'tabs.settings', icon: 'cog' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const paddingBottom = Math.max(insets.bottom, SPACING.sm);

  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: colors.surface, paddingBottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routeNames[state.index] === routeName;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, isSelected && { backgroundColor: colors.primaryContainer }]}
          >
            <Icon name={icon} color={color} />
            <Typography
              variant="caption"
              color={color}
              isBold={isSelected}
              isCentred
              maxFontSizeMultiplier={MAX_NAVIGATION_FONT_SCALE}
            >
              {t(labelKey)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
