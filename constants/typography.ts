export const FONT_SIZE = { title: 24, heading: 18, value: 16, body: 14, caption: 13 } as const;

export type TextVariant = keyof typeof FONT_SIZE;

/** Stacked Thai marks are clipped below this ratio. A name can be Thai in any interface language. */
const LINE_HEIGHT_RATIO = 1.55;

export function getLineHeight(variant: TextVariant): number {
  return Math.ceil(FONT_SIZE[variant] * LINE_HEIGHT_RATIO);
}
