import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_NAVIGATION_FONT_SCALE, SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useFontScale';

import { Typography } from '../Typography';
import { HeaderBar } from './HeaderBar';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** The controls at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <HeaderBar>
      <View style={styles.content}>
        <View style={styles.titles}>
          <Typography
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_NAVIGATION_FONT_SCALE}
          >
            {title}
          </Typography>
          {subtitle !== undefined && !isLargeText && (
            <Typography variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Typography>
          )}
        </View>
        {children}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
});
