import type { Coordinates } from '@/core/geo/coordinates';
import { parseLatLng } from '@/core/links/coordinates/coordinatePairs';
import {
  DOMAIN_SUFFIX,
  getLastItem,
  getParameter,
  getPathSegments,
} from '@/core/links/urlComponents';

import { findDestination, findFeatureCellCentre, findPin, hasPinField } from './googleData';
import type { MapPlace, MapService } from './mapService';
import { parseGoogleEmbed } from './parseGoogleEmbed';
import { parseSearchQuery } from './parseSearchQuery';

const MAP_HOST = String.raw`(maps|ditu)\.google\.${DOMAIN_SUFFIX}/`;
const MAP_PATH = String.raw`(m\.)?google\.${DOMAIN_SUFFIX}/(maps|search)\b`;
const PAGE_TYPES = ['place', 'search', 'dir'];

/** The parts of `/maps/<pageType>/<query>/…/@<viewport>/data=<data>`. */
interface GooglePath {
  pageType: string | undefined;
  queries: string[];
  viewport: Coordinates | null;
  data: string;
}

export const google: MapService = {
  addressPattern: new RegExp(`^(${MAP_HOST}|${MAP_PATH})`),
  schemes: ['comgooglemaps', 'comgooglemapsurl', 'google.navigation', 'google.streetview'],
  parseUrl: parseGoogleUrl,
};

function parseGoogleUrl(url: URL): MapPlace {
  const embedData = getParameter(url, 'pb');
  if (embedData) return parseGoogleEmbed(embedData);

  const path = parsePath(url);
  const isDirections =
    path.pageType === 'dir' || getParameter(url, 'destination', 'daddr', 'origin', 'saddr') !== '';
  return isDirections ? parseDirections(url, path) : parsePlace(url, path);
}

function parsePath(url: URL): GooglePath {
  const segments = getPathSegments(url);
  if (segments.at(-1) === '') segments.pop();

  const pageTypeIndex = segments.findIndex((segment) => PAGE_TYPES.includes(segment));
  const pageSegments = pageTypeIndex === -1 ? [] : segments.slice(pageTypeIndex + 1);
  return {
    pageType: segments[pageTypeIndex],
    queries: pageSegments.filter((segment) => !/^(@-?\d+[.,]|data=|am=)/.test(segment)),
    viewport: parseLatLng(segments.findLast((segment) => segment.startsWith('@'))?.slice(1)),
    data: segments.find((segment) => segment.startsWith('data=')) ?? getParameter(url, 'data'),
  };
}

/** The viewport of a route is centred between its ends, so it is never a fallback. */
function parseDirections(url: URL, { queries, data }: GooglePath): MapPlace {
  const [, ...stops] = queries;
  const query = getLastItem(getParameter(url, 'destination', 'daddr'), ' to:') || stops.at(-1);
  const { coordinates, label } = parseSearchQuery(
    query ?? '',
    findFeatureCellCentre(getParameter(url, 'ftid')),
  );
  return { coordinates: coordinates ?? findDestination(data), label };
}

function parsePlace(url: URL, { pageType, queries, viewport, data }: GooglePath): MapPlace {
  const reference =
    findFeatureCellCentre(getParameter(url, 'ftid') || data) ??
    (pageType === 'place' ? viewport : null);
  const query = getParameter(url, 'query', 'q') || queries[0];
  const { coordinates, label } = parseSearchQuery(query ?? '', reference);
  if (hasPinField(data)) return { coordinates: findPin(data) ?? coordinates, label };

  const centre = viewport ?? parseLatLng(getParameter(url, 'viewpoint', 'cbll', 'll', 'center'));
  return { coordinates: coordinates ?? centre, label };
}
