import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FIELD_HEIGHT, SPACING } from '@/constants/layout';
import { FONT_SIZE, getLineHeight } from '@/constants/typography';
import { useDiaryTheme } from '@/context/ThemeContext';

/** A text input in the app's typeface, without an outline. */
export function BareTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, typeface } = useDiaryTheme();
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        typeface.regular,
        { color: colors.onSurface },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: FIELD_HEIGHT, padding: SPACING.md, fontSize: FONT_SIZE.value },
  multiline: {
    lineHeight: getLineHeight('value'),
    paddingTop: SPACING.md,
    textAlignVertical: 'top',
  },
});
