import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ICON_SIZE, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';

const ICON_CIRCLE_SIZE = 112;
const MAX_CONTENT_WIDTH = 326;

interface MessageProps {
  /** An icon name or an illustration. */
  artwork: IconName | ReactElement;
  title: string;
  message: string;
  /** The buttons under the message. */
  children?: ReactNode;
}

/** An empty or error state inside a view that already scrolls. */
export function MessageBlock({ artwork, title, message, children }: MessageProps): ReactElement {
  const { colors } = useDiaryTheme();
  return (
    <View style={styles.block}>
      {typeof artwork === 'string' ? (
        <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
          <Icon name={artwork} size={ICON_SIZE.xl} color="accent" />
        </View>
      ) : (
        artwork
      )}
      <View style={styles.group}>
        <Typography role="heading" variant="title" isCentred>
          {title}
        </Typography>
        <Typography variant="value" color="onSurfaceVariant" isCentred>
          {message}
        </Typography>
      </View>
      <View style={styles.group}>{children}</View>
    </View>
  );
}

/** An empty or error state that fills the screen. */
export function MessageView(props: MessageProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <MessageBlock {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  block: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xl },
  group: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.sm },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    borderRadius: ICON_CIRCLE_SIZE / 2,
  },
});
