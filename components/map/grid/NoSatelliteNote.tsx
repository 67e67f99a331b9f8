import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Typography } from '@/components/Typography';
import { RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

/** Scrolls when large text does not fit under the map's buttons. */
export function NoSatelliteNote(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.note, { backgroundColor: colors.overlay }]}
      contentContainerStyle={styles.content}
    >
      <Typography role="alert" aria-live="polite" variant="caption" color="onOverlay" isCentred>
        {t('map.noSatellite')}
      </Typography>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 0, alignSelf: 'center', maxWidth: '100%', borderRadius: RADIUS.pill },
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
