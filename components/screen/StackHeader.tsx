import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_NAVIGATION_FONT_SCALE, SPACING } from '@/constants/layout';

import { IconButton } from '../IconButton';
import { Typography } from '../Typography';
import { HeaderBar } from './HeaderBar';

/** About two lines. */
const MAX_RECORD_NAME_LENGTH = 40;

interface StackHeaderProps {
  title: string;
  /** A form has a close button, and any other screen a back arrow. */
  leaveAction?: 'back' | 'close';
  /** The default is to go back. */
  onLeave?: () => void;
  /** Replaces `title` when it is short enough for a header. The screen also shows it in full. */
  recordName?: string;
  /** The icon buttons at the end of the header. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  leaveAction = 'back',
  onLeave,
  recordName,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton
        icon={leaveAction === 'back' ? 'arrow-left' : 'close'}
        label={t(`actions.${leaveAction}`)}
        onPress={onLeave ?? (() => navigation.goBack())}
      />
      <Typography
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_NAVIGATION_FONT_SCALE}
        style={styles.title}
      >
        {recordName && recordName.length <= MAX_RECORD_NAME_LENGTH ? recordName : title}
      </Typography>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginHorizontal: SPACING.xs },
});
