import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useFontScale';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const CAMERA_ICON_SIZE = 30;

interface AddImageTileProps {
  label: string;
  isBusy: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** The dashed tile after a set of images. At large text sizes it shows only its icon. */
export function AddImageTile({ label, isBusy, onPress, style }: AddImageTileProps): ReactElement {
  const { colors } = useDiaryTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: colors.primaryContainer, borderColor: colors.accent },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="camera-plus-outline" size={CAMERA_ICON_SIZE} color="primary" />
      )}
      {!isLargeText && (
        <Typography variant="caption" color="primary" isBold isCentred>
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.input,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});
