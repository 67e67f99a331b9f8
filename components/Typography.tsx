import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { FONT_SIZE, getLineHeight, type TextVariant } from '@/constants/typography';
import { useDiaryTheme } from '@/context/ThemeContext';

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
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        isBold ? typeface.bold : typeface.regular,
        {
          color: colors[color],
          fontSize: FONT_SIZE[variant],
          lineHeight: getLineHeight(variant),
          flexShrink: 1,
          maxWidth: '100%',
        },
        isCentred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
