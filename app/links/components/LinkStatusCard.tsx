import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Typography } from '@/components/Typography';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

import { LINK_STATUS_APPEARANCE } from '../linkStatusAppearance';

const ARTWORK_HEIGHT = 120;

interface LinkStatusCardProps {
  status: keyof typeof LINK_STATUS_APPEARANCE;
  title: string;
  message: string;
  /** The buttons under the message. */
  children?: ReactNode;
}

/** Replaces the map preview while the text has no location. */
export function LinkStatusCard({
  status,
  title,
  message,
  children,
}: LinkStatusCardProps): ReactElement {
  const { colors } = useDiaryTheme();
  const { icon, tone } = LINK_STATUS_APPEARANCE[status];

  return (
    <Card>
      <View style={[styles.artwork, { backgroundColor: colors[`${tone}Container`] }]}>
        {status === 'resolving' ? (
          <ActivityIndicator aria-hidden size="large" color={colors[tone]} />
        ) : (
          <Icon name={icon} size={ICON_SIZE.xl} color={tone} />
        )}
      </View>
      <View style={styles.content}>
        <View accessible aria-live="polite">
          <Typography variant="value" isBold>
            {title}
          </Typography>
          <Typography color="onSurfaceVariant">{message}</Typography>
        </View>
        {children && <ButtonRow>{children}</ButtonRow>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center', height: ARTWORK_HEIGHT },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
