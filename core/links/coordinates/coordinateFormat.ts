import type { Coordinates } from '@/core/geo/coordinates';

/** One way to write a position in plain text. */
export interface CoordinateFormat {
  /** A global pattern for normalised text: ASCII digits and punctuation, single spaces. */
  pattern: RegExp;
  parseMatch: (match: RegExpExecArray) => Coordinates | null;
}

/** Not inside a longer number, nor after a hyphen that could be either a dash or a minus sign. */
export const NUMBER_START = String.raw`(?=[-+\d])(?<![\d+-]|\d[.,])(?!(?<=[^ :=@,;(["'])-)`;
export const NUMBER_END = String.raw`(?!\.?\d)`;
