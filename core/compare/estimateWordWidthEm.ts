/** The width of a bold digit in Noto Sans, which is also close to the mean width of a letter. */
const CHARACTER_WIDTH_EM = 0.6;
/** `Lo` covers Thai, Chinese, Japanese and Korean, in which a line can break without a space. */
const LINE_BREAK_REGEX = /[ \p{Pd}\p{Lo}]/u;
const HALF_WIDTH_REGEX = /[,.\sijlt]/g;

/** Estimates the width in em of the widest part of `text` that has no line break opportunity. */
export function estimateWordWidthEm(text: string): number {
  const wordLengths = text
    .split(LINE_BREAK_REGEX)
    .map((word) => word.length - (word.match(HALF_WIDTH_REGEX)?.length ?? 0) / 2);
  return Math.max(...wordLengths) * CHARACTER_WIDTH_EM;
}
