/** Longer text is not parsed. */
export const MAX_LINK_TEXT_LENGTH = 20_000;
