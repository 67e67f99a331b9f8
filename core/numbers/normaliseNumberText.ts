import { normaliseDigits } from './normaliseDigits';

/**
 * Returns the form of `text` that the lookup tables use: lower case, ASCII digits, no invisible
 * characters, and one space or line feed for each run of whitespace.
 */
export function normaliseNumberText(text: string): string {
  return normaliseDigits(text)
    .replace(/[Ａ-ｚ￠-￦]/g, (character) => character.normalize('NFKC'))
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .replace(/(\d) ?(?:ลบ(?!\.? ?ม\.)\.?|ล\.บ\.?|mb\b)/g, '$1ล้านบาท')
    .replace(/(ล้าน|แสน|หมื่น) ?ครึ่ง/g, '$1ห้า')
    .trim();
}
