import { findCoordinates } from './coordinates/findCoordinates';
import type { MapLinkResult } from './mapLinkResult';
import { findMapService } from './mapServices/findMapService';
import { parseGenericUrl } from './mapServices/parseGenericUrl';
import { isShortLink } from './shortLinks';

const MAX_LABEL_LENGTH = 120;

export function parseMapUrl(url: URL): MapLinkResult {
  if (isShortLink(url)) return { kind: 'shortLink', url: url.href };

  const parseUrl = findMapService(url)?.parseUrl ?? parseGenericUrl;
  const place = parseUrl(url);
  const label = normaliseLabel(place.label ?? '');
  const labelProperty = isPlaceName(label) ? { label } : {};
  return place.coordinates
    ? { kind: 'location', ...place.coordinates, ...labelProperty }
    : { kind: 'unparseable', ...labelProperty };
}

function normaliseLabel(label: string): string {
  const codePoints = [...label.replace(/[\s\p{Cc}]+/gu, ' ')];
  return codePoints.slice(0, MAX_LABEL_LENGTH).join('').trim();
}

/** Map services name a dropped pin after its coordinates. */
function isPlaceName(label: string): boolean {
  return /[^\d .,+-]/.test(label) && findCoordinates(label).length === 0;
}
