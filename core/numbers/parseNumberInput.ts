import type { Language } from '@/core/settings/settings';

import { parseAmount } from './parseAmount';

/**
 * Parses one non-negative number as people type it: "๑,๒๕๐", "4.1 ล้าน", "1,980万円". Returns `null`
 * for anything else, including empty text. The words of every language are accepted; `language`
 * decides only whether "1,500" is 1500 or 1.5.
 */
export function parseNumberInput(text: string, language: Language): number | null {
  return parseAmount(text, language)?.value ?? null;
}
