const THAI_ZERO_CODE = 0x0e50;
/** The distance from U+FF01–U+FF5E to their ASCII equivalents. */
const FULL_WIDTH_OFFSET = 0xfee0;

/**
 * Converts Thai digits, full-width digits and full-width punctuation to ASCII, and leaves all other
 * text unchanged. NFKC would also decompose the Thai vowel sara am.
 */
export function normaliseDigits(text: string): string {
  return text
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO_CODE))
    .replace(/[！-＠［-｀｛-～]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
}
