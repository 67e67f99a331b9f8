import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { getLineHeight } from '@/constants/typography';
import { useDiaryTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useFontScale';

import { Typography } from '../Typography';

const LABEL_OVERLAP = Math.floor(getLineHeight('caption') / 2);

interface FieldFrameProps {
  label: string;
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

function getStateColor(isFocused: boolean, isInvalid: boolean): ColorToken | null {
  if (isInvalid) return 'error';
  return isFocused ? 'primary' : null;
}

/** The outline and label of a field. Paper's outlined input truncates its label and caps its scale. */
export function FieldFrame({
  label,
  isFocused = false,
  isInvalid = false,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useDiaryTheme();
  const isLargeText = useIsLargeText();
  const stateColor = getStateColor(isFocused, isInvalid);

  return (
    <View>
      <View aria-hidden style={!isLargeText && styles.labelOnOutline}>
        {!isLargeText && <View style={[styles.outlineGap, { backgroundColor: colors.surface }]} />}
        <Typography variant="caption" color={stateColor ?? 'onSurfaceVariant'}>
          {label}
        </Typography>
      </View>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: colors[stateColor ?? 'outline'] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelOnOutline: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginBottom: -LABEL_OVERLAP,
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
  outlineGap: { position: 'absolute', left: 0, right: 0, bottom: 0, height: LABEL_OVERLAP },
  box: { borderRadius: RADIUS.input, borderWidth: 1, overflow: 'hidden' },
});
