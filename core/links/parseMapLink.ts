import type { MapLinkResult } from './mapLinkResult';
import { parseLinkMessage } from './parseLinkMessage';

/** Reads a map link, coordinates or a Plus Code, alone or inside a message. Never throws. */
export function parseMapLink(text: string): MapLinkResult {
  return parseLinkMessage(text).result;
}
