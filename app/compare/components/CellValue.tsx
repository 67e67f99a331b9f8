import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Typography } from '@/components/Typography';
import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useFontScale';

import type { ComparisonCell } from '../hooks/useComparisonRows';

const MISSING_VALUE_TEXT = '—';

interface CellValueProps {
  cell: ComparisonCell;
}

export function CellValue({ cell: { text, caption, isBest } }: CellValueProps): ReactElement {
  if (text === null) return <Typography color="onSurfaceVariant">{MISSING_VALUE_TEXT}</Typography>;
  return (
    <>
      <View style={styles.value}>
        <Typography color={isBest ? 'success' : 'onSurface'} isBold>
          {text}
        </Typography>
        {isBest && <BestBadge />}
      </View>
      {caption !== null && (
        <Typography variant="caption" color="onSurfaceVariant">
          {caption}
        </Typography>
      )}
    </>
  );
}

function BestBadge(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const iconSize = useIsLargeText() ? ICON_SIZE.lg : ICON_SIZE.sm;
  return (
    <View style={[styles.badge, { backgroundColor: colors.successContainer }]}>
      <Icon name="check" size={iconSize} color="success" />
      <Typography variant="caption" color="success">
        {t('compare.best')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
