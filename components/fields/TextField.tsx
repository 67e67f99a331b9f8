import { type ReactElement, useState } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { BareTextInput } from './BareTextInput';
import { FieldFrame } from './FieldFrame';

const PARAGRAPH_HEIGHT = 100;

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'multiline'> {
  label: string;
  /** `line` wraps and grows but has no line breaks. `number` never wraps. */
  kind?: 'line' | 'paragraph' | 'number';
  isInvalid?: boolean;
  onBlur?: () => void;
}

export function TextField({
  label,
  kind = 'line',
  isInvalid,
  selectTextOnFocus = false,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} isFocused={isFocused} isInvalid={isInvalid}>
      <BareTextInput
        aria-label={label}
        multiline={kind !== 'number'}
        inputMode={kind === 'number' ? 'decimal' : 'text'}
        submitBehavior={kind === 'paragraph' ? 'newline' : 'blurAndSubmit'}
        // Android would select all the text again when the focused field grows by a line.
        selectTextOnFocus={selectTextOnFocus && !isFocused}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[kind === 'paragraph' && styles.paragraph, style]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  paragraph: { minHeight: PARAGRAPH_HEIGHT },
});
