import {
  parseCoordinates,
  parseLatLng,
  parseLngLat,
} from '@/core/links/coordinates/coordinatePairs';
import { convertToWgs84 } from '@/core/links/coordinates/datums';
import { getParameter } from '@/core/links/urlComponents';

import type { MapPlace, MapService } from './mapService';

export const amap: MapService = {
  addressPattern: /^(\w+\.)?(amap|gaode)\.com\//,
  schemes: ['amapuri', 'androidamap', 'iosamap'],
  parseUrl: parseAmapUrl,
};

function parseAmapUrl(url: URL): MapPlace {
  const isWgs84 =
    getParameter(url, 'coordinate').toLowerCase() === 'wgs84' || getParameter(url, 'dev') === '1';
  const { coordinates, label } = findPlace(url);
  return {
    coordinates: convertToWgs84(coordinates, isWgs84 ? 'WGS84' : 'GCJ02'),
    label: getParameter(url, 'name', 'poiname', 'dname', 'destName', 'to[name]') || label,
  };
}

function findPlace(url: URL): MapPlace {
  // `lng,lat,name`
  const point = getParameter(url, 'to', 'to[lnglat]', 'dest', 'position', 'markers');
  if (point) return { coordinates: parseLngLat(point), label: point.split(/[,|]/)[2] };

  // `q` is `lat,lng,name`, and `p` is the same after a place ID.
  const sharedPoint = getParameter(url, 'q') || getParameter(url, 'p').replace(/^\w*,/, '');
  if (sharedPoint) {
    return { coordinates: parseLatLng(sharedPoint), label: sharedPoint.split(',')[2] };
  }

  const latText = getParameter(url, 'dlat', 'lat');
  return { coordinates: parseCoordinates(latText, getParameter(url, 'dlon', 'lon', 'lng')) };
}
