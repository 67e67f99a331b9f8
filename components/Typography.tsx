import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { getFontSize, getLineHeight, type TextVariant } from '@/constants/typography';
import { useDiaryTheme } from '@/context/ThemeContext';
import { useFontScale } from '@/hooks/useFontScale';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Titles and headings are bold by default. */
  isBold?: boolean;
  isCentred?: boolean;
}

/** All text in the app. It wraps, and follows the system font scale without a cap. */
export function Typography({
  variant = 'body',
  color = 'onSurface',
  isBold = variant === 'title' || variant === 'heading',
  isCentred = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors, typeface } = useDiaryTheme();
  const fontScale = Math.min(useFontScale(), textProps.maxFontSizeMultiplier ?? Infinity);
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        isBold ? typeface.bold : typeface.regular,
        {
          color: colors[color],
          fontSize: getFontSize(variant, fontScale),
          lineHeight: getLineHeight(variant, fontScale),
          flexShrink: 1,
          minWidth: 0,
          maxWidth: '100%',
        },
        isCentred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
