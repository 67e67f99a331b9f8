export const FONT_SIZE = { title: 24, heading: 18, value: 16, body: 14, caption: 13 } as const;

export type TextVariant = keyof typeof FONT_SIZE;

/** Stacked Thai marks are clipped below this ratio. A name can be Thai in any interface language. */
const LINE_HEIGHT_RATIO = 1.55;

/**
 * Returns the size before the system multiplies it by `fontScale`. A title or heading then grows by
 * as many points as a value does, and not by the same factor, so its words still fit a line.
 */
export function getFontSize(variant: TextVariant, fontScale: number): number {
  const extraSize = FONT_SIZE[variant] - FONT_SIZE.value;
  return extraSize > 0 ? FONT_SIZE.value + extraSize / fontScale : FONT_SIZE[variant];
}

export function getLineHeight(variant: TextVariant, fontScale = 1): number {
  return Math.ceil(getFontSize(variant, fontScale) * LINE_HEIGHT_RATIO);
}
