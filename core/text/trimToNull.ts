/** Converts the text of an optional field to its stored value. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
