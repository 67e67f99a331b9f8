import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_NAVIGATION_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';

import { IconButton } from '../IconButton';
import { Typography } from '../Typography';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** A scroll view or list. It shrinks when the sheet reaches the top of the screen. */
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      placement="flex-end"
      onClose={onClose}
      style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }]}
    >
      <View role="banner" style={styles.header}>
        <Typography
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_NAVIGATION_FONT_SCALE}
        >
          {title}
        </Typography>
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      </View>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.pill, borderTopRightRadius: RADIUS.pill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
});
