import { formatCoordinates } from '@/core/geo/coordinates';

import { findCoordinates } from './coordinates/findCoordinates';
import { extractLinks } from './extractLinks';
import type { MapLinkResult } from './mapLinkResult';
import { findMapService } from './mapServices/findMapService';
import { MAX_LINK_TEXT_LENGTH } from './maxLinkTextLength';
import { parseMapUrl } from './parseMapUrl';
import { canResolveAutomatically } from './shortLinks';
import { unwrapUrl } from './unwrapUrl';

export interface LinkMessage {
  result: MapLinkResult;
  /** The URL that `result` came from, or else the first URL in the text. It always has a scheme. */
  sourceUrl: string | null;
  /** Distinct map links, or distinct positions if `result` came from plain coordinates. */
  mapLinkCount: number;
}

interface ParsedLink {
  sourceUrl: string;
  targetUrl: URL;
  result: MapLinkResult;
}

/**
 * Reads a pasted message. In order of precedence, the result is the first readable map link, the
 * first plain coordinates, the first link of a general shortener, or an unreadable map link's label.
 */
export function parseLinkMessage(text: string): LinkMessage {
  if (text.length > MAX_LINK_TEXT_LENGTH) {
    return { result: { kind: 'unparseable' }, sourceUrl: null, mapLinkCount: 0 };
  }

  const { urls, remainingText } = extractLinks(text);
  const links = urls.map(parseLink);
  const mapLinks = links.filter(isMapLink);
  const mapLinkCount = new Set(mapLinks.map(getLinkKey)).size;
  const firstUrl = urls[0] ?? null;

  const readableLink = mapLinks.find(({ result }) => result.kind !== 'unparseable');
  const positions = readableLink ? [] : findCoordinates(remainingText);
  if (positions[0]) {
    return {
      result: { kind: 'location', ...positions[0] },
      sourceUrl: firstUrl,
      mapLinkCount: new Set(positions.map(formatCoordinates)).size,
    };
  }

  const selectedLink =
    readableLink ?? links.find(({ result }) => result.kind === 'shortLink') ?? mapLinks[0];
  return {
    result: selectedLink?.result ?? { kind: 'unparseable' },
    sourceUrl: selectedLink?.sourceUrl ?? firstUrl,
    mapLinkCount,
  };
}

function parseLink(sourceUrl: string): ParsedLink {
  const targetUrl = unwrapUrl(new URL(sourceUrl));
  return { sourceUrl, targetUrl, result: parseMapUrl(targetUrl) };
}

function isMapLink({ targetUrl, result }: ParsedLink): boolean {
  if (result.kind === 'shortLink') return canResolveAutomatically(result.url);
  return result.kind === 'location' || findMapService(targetUrl) !== undefined;
}

/** Links that differ only in tracking parameters have the same key. */
function getLinkKey({ targetUrl, result }: ParsedLink): string {
  if (result.kind === 'location') return formatCoordinates(result);
  return result.kind === 'shortLink' ? targetUrl.hostname + targetUrl.pathname : targetUrl.href;
}
