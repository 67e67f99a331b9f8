import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface TextAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends TextAction {
  color?: ColorToken;
}

export function TextButton({ label, onPress, color = 'primary' }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Typography color={color} isBold>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    // The negative margin aligns the label, and not its padding, with the content around it.
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
