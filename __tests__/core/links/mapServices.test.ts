import { parseMapLink } from '@/core/links/parseMapLink';

const GOOGLE = 'https://www.google.com/maps';

function createExpectedLocation(lat, lng) {
  return { kind: 'location', lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) };
}

it.each([
  'https://www.google.com.au/maps?q=18.75,98.95',
  'HTTPS://MAPS.GOOGLE.CO.TH/?q=18.75,98.95',
  'google.de/maps/@18.75,98.95,15z',
  `${GOOGLE}?hl=th&amp;q=18.75,98.95&amp;ll=18.1,98.1`,
  `${GOOGLE}?q=18.75, 98.95`,
  `${GOOGLE}?q=loc:18.75+98.95`,
  `${GOOGLE}?q=๑๘.๗๕,๙๘.๙๕`,
  `${GOOGLE}?q=Teak+Hill@18.75,98.95`,
  `${GOOGLE}/%4018.75%2C98.95%2C15z`,
  `${GOOGLE}/place/18°45'00.0"N+98°57'00.0"E/@18.1,98.1,15z`,
  `${GOOGLE}/place/7-11สาขา（1）/@18.1,98.1,15z/data=%213d18.75%214d98.95`,
  `${GOOGLE}/place/100%+Land/@18.75,98.95,15z`,
  `${GOOGLE}/dir//18.75,98.95/`,
  `${GOOGLE}/dir/18.1,98.1/18.2,98.2/18.75,98.95/@18.3,98.3,9z`,
  `${GOOGLE}/dir/A/B/@18.3,98.3,9z/data=!4m10!4m9!1m3!2m2!1d98.1!2d18.1!1m3!2m2!1d98.95!2d18.75!3e0`,
  `${GOOGLE}?saddr=18.1,98.1&daddr=18.2,98.2+to:18.75,98.95`,
  `${GOOGLE}/@?api=1&map_action=pano&viewpoint=18.75,98.95`,
  `<iframe src="${GOOGLE}/embed?pb=!1m14!1m12!1m3!1d3875.5!2d98.95!3d18.75!2m3!1f0" width="600">`,
  `${GOOGLE}/embed?pb=!1m18!1m12!1m3!1d3875.5!2d98.1!3d18.1!3m3!1m2!1s0x0%3A0x0!2zMTjCsDQ1JzAwLjAiTiA5OMKwNTcnMDAuMCJF!5e0`,
  `${GOOGLE}/embed?pb=!1m17!1m12!1m3!1d3875.5!2d98.1!3d18.1!3m2!1m1!2zMTjCsDQ1JzAwLjAiTiA5OMKwNTcnMDAuMCJF!5e0`,
  `${GOOGLE}/embed?pb=!4v1!6m8!1m7!1sAbc!2m2!1d18.75!2d98.95!3f10`,
  `${GOOGLE}/embed?pb=!1m3!1d9.5!2d98.3!3d18.3!4m9!3e0!4m3!3m2!1d18.1!2d98.1!4m3!3m2!1d18.75!2d98.95!5e0`,
  'comgooglemaps://?q=18.75,98.95&center=18.1,98.1',
  'google.navigation:q=18.75,98.95',
  'https://l.facebook.com/l.php?u=https%3A%2F%2Fmaps.google.com%2F%3Fq%3D18.75%2C98.95&h=AT0',
  'https://www.google.com/url?q=https://yandex.ru/maps/?ll%3D98.95,18.75',
  'http://maps.apple.com/?saddr=18.1,98.1&daddr=18.75,98.95',
  'maps://?q=18.75,98.95',
  'GEO:18.75,98.95?z=12',
  'https://www.openstreetmap.org/directions?route=18.1%2C98.1%3B18.75%2C98.95#map=9/18.3/98.3',
  'https://www.openstreetmap.org/export/embed.html?bbox=98.1,18.1,99.1,19.1&marker=18.75,98.95',
  'waze://?ll=18.75,98.95&navigate=yes',
  'https://www.waze.com/th/live-map/directions?from=ll.18.1%2C98.1&to=ll.18.75%2C98.95',
  'https://www.bing.com/maps?rtp=pos.18.1_98.1~pos.18.75_98.95_Plot&cp=18.3~98.3',
  'https://yandex.com.tr/harita/?ll=98.1,18.1&pt=98.95,18.75,pm2rdm',
  'https://yandex.ru/maps/?ll=98.1,18.1&text=18.75,98.95',
  'yandexnavi://build_route_on_map?lat_from=18.1&lon_from=98.1&lat_to=18.75&lon_to=98.95',
  'https://2gis.ru/city/firm/70000001/98.95%2C18.75?m=98.1%2C18.1%2F16',
  'https://2gis.ru/directions/points/98.1%2C18.1%3B11%7C98.95%2C18.75%3B22?m=98.3%2C18.3%2F9',
  'dgis://2gis.ru/routeSearch/rsType/car/from/98.1,18.1/to/98.95,18.75',
  'https://uri.amap.com/navigation?from=98.1,18.1,A&to=98.95,18.75,B',
  'https://wb.amap.com/?p=B0FFG,18.75,98.95,Plot,Road',
  'https://api.map.baidu.com/direction?origin=18.1,98.1&destination=name:B|latlng:18.75,98.95',
  'https://apis.map.qq.com/uri/v1/routeplan?fromcoord=18.1,98.1&tocoord=18.75,98.95',
  'https://map.yahoo.co.jp/maps?lat=18.1&lon=98.1&hlat=18.75&hlon=98.95',
  'https://plus.codes/7MCWQX22+2222',
  'https://example.com/plot/@18.75,98.95',
  'example.com/?q=18.75,98.95',
  'https://example.com/?ll=18.1,98.1&q=18.75,98.95',
])('reads the pin of %s', (url) => {
  expect(parseMapLink(url)).toMatchObject(createExpectedLocation(18.75, 98.95));
});

it.each([
  'https://map.naver.com/p/directions/14137575.3,4509031.4,A/14193235.08,4439106.79,B/-/car',
  'https://map.naver.com/v5/?c=14193235.08,4439106.79,15,0,0,0,dh',
  'nmap://route/car?slat=36.1&slng=127.1&dlat=37.0&dlng=127.5',
  'https://map.kakao.com/link/to/B,37.0,127.5/from/A,36.1,127.1',
  'https://map.kakao.com/link/map/GS25애월,37.0,127.5입니다',
  'kakaomap://look?p=37.0,127.5',
  'https://uri.amap.com/marker?position=127.5,37.0',
])('reads the Korean pin of %s', (url) => {
  expect(parseMapLink(url)).toMatchObject(createExpectedLocation(37, 127.5));
});

it.each([
  `${GOOGLE}/dir/18.1,98.1/Teak+Hill/@18.3,98.3,9z`,
  `${GOOGLE}/dir/18.1,98.1//@18.3,98.3,9z`,
  `${GOOGLE}/dir/A/B/@18.3,98.3,9z/data=!4m6!4m5!1m3!2m2!1d98.1!2d18.1!1m0`,
  `${GOOGLE}/dir/?api=1&origin=18.100001,98.100001&destination=Teak+Hill`,
  'https://maps.apple.com/?saddr=18.1,98.1&daddr=Teak+Hill',
  'https://www.openstreetmap.org/directions?route=18.1%2C98.1%3B#map=9/18.3/98.3',
  'https://www.waze.com/live-map/directions?from=ll.18.1%2C98.1&to=place.w1.2.3',
  'https://www.bing.com/maps?rtp=pos.18.1_98.1~adr.Teak&cp=18.3~98.3',
  'https://yandex.ru/maps/?ll=37.3,55.3&rtext=55.1,37.1~',
  'https://2gis.ru/directions/points/37.1%2C55.1%7C?m=37.3%2C55.3%2F9',
  'https://map.baidu.com/dir/A/B/@11542318.42,3601274.87,9z',
  'https://map.yahoo.co.jp/route/car?from=A&to=B&lat=36.3&lon=138.3',
])('refuses a route whose destination has no coordinates: %s', (url) => {
  expect(parseMapLink(url).kind).toBe('unparseable');
});

it.each([
  ['a zoom level', 'https://map.naver.com/p/entry/place/17?c=15.00,10,0,0,dh'],
  ['the origin of a route on an unknown host', 'example.com/go/18.10001,98.10001/18.75,98.95'],
  ['a previously selected place', `${GOOGLE}/place/A/data=!8m2!3d18.1!4d98.1!3m1!1s0x3:0x9`],
  ['an unknown datum', 'geo:18.75,98.95;crs=moon-2011'],
  ['a truncated pin', `${GOOGLE}/place/A/@18.1,98.1,9z/data=!3d18.75!4d9`],
  ['the viewport of a split URL', `${GOOGLE}/place/Teak Hill/@18.100001,98.100001,9z`],
  [
    'a short Plus Code with an invalid S2 cell',
    `${GOOGLE}?q=MF3M%2B4HF&ftid=0xffffffffffffffff:0x1`,
  ],
])('does not read %s as a position', (_description, url) => {
  expect(parseMapLink(url).kind).toBe('unparseable');
});

describe('labels', () => {
  it('keeps the name of a place without coordinates', () => {
    expect(parseMapLink('https://www.google.com/search?kgmid=/g/1&q=Bamboo+Creek')).toEqual({
      kind: 'unparseable',
      label: 'Bamboo Creek',
    });
  });

  it('keeps an unencoded name at the end of the URL', () => {
    expect(parseMapLink('https://maps.apple.com/?ll=18.75,98.95&q=สวนลำไย').label).toBe('สวนลำไย');
  });

  it('removes a recovered Plus Code from the name', () => {
    const url = `${GOOGLE}?q=MF3M+4HF+Cassava+Field&ftid=0x311c29299334b8c3:0x1`;

    expect(parseMapLink(url).label).toBe('Cassava Field');
  });

  it.each([
    `${GOOGLE}/place/18%C2%B045'00.0%22N+98%C2%B057'00.0%22E`,
    `${GOOGLE}/place/?q=place_id:ChIJ1`,
    'https://www.google.com/share.google?q=Kd83mZp',
  ])('finds no name in %s', (url) => {
    expect(parseMapLink(url)).not.toHaveProperty('label');
  });
});
