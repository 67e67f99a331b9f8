import { parseCoordinates, parseLatLng } from '@/core/links/coordinates/coordinatePairs';
import { convertToWgs84 } from '@/core/links/coordinates/datums';
import { getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';

const GPS_COORD_TYPE = '1';

export const tencent: MapService = {
  addressPattern: /^(\w+\.)?map\.qq\.com\//,
  schemes: ['qqmap'],
  parseUrl: parseTencentUrl,
};

function parseTencentUrl(url: URL): MapPlace {
  // `coord:<lat,lng>;title:<name>;addr:<address>`, with `|` between markers
  const [marker = ''] = getParameter(url, 'marker').split('|');
  const position =
    parseLatLng(/coord:([^;]*)/.exec(marker)?.[1] ?? getParameter(url, 'tocoord', 'coord')) ??
    parseCoordinates(
      getParameter(url, 'epointy', 'pointy'),
      getParameter(url, 'epointx', 'pointx'),
    );
  const datum = getParameter(url, 'coord_type') === GPS_COORD_TYPE ? 'WGS84' : 'GCJ02';
  return {
    coordinates: convertToWgs84(position, datum),
    label: /title:([^;]*)/.exec(marker)?.[1] ?? getParameter(url, 'to', 'eword', 'name'),
  };
}
