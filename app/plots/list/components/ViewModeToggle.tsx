import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, ROUND_TOUCH_TARGET } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

const VIEW_MODES = [
  { mode: 'list', icon: 'format-list-bulleted', labelKey: 'plotList.listView' },
  { mode: 'map', icon: 'map-outline', labelKey: 'plotList.mapView' },
] as const;

export type ViewMode = (typeof VIEW_MODES)[number]['mode'];

interface ViewModeToggleProps {
  viewMode: ViewMode;
  onChange: (viewMode: ViewMode) => void;
}

export function ViewModeToggle({ viewMode, onChange }: ViewModeToggleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();

  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {VIEW_MODES.map(({ mode, icon, labelKey }) => (
        <Touchable
          key={mode}
          role="radio"
          aria-label={t(labelKey)}
          aria-checked={mode === viewMode}
          onPress={() => onChange(mode)}
          style={[
            styles.segment,
            { borderColor: colors.surfaceVariant },
            mode === viewMode && { backgroundColor: colors.surface },
          ]}
        >
          <Icon name={icon} color={mode === viewMode ? 'primary' : 'onSurfaceVariant'} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.card },
  segment: { ...ROUND_TOUCH_TARGET, borderRadius: RADIUS.card, borderWidth: 3 },
});
