import type { LinkResolver } from '@/core/dependencies/linkResolver';
import type { Observable } from '@/core/dependencies/observable';

interface FakeLinkResolverOptions {
  isOnline: Observable<boolean>;
}

const PLACE_NAMES = ['Longan Orchard', 'Riverside Paddy', 'Teak Hill Plot', 'Mountain View Land'];
/** The south-west corner and the size of an area around Chiang Mai. */
const AREA = { lat: 18.65, lng: 98.9, sizeDegrees: 0.3 };

/** Answers any link with a Google place URL that depends only on that link. */
export function createFakeLinkResolver({ isOnline }: FakeLinkResolverOptions): LinkResolver {
  return {
    resolve: (url) =>
      isOnline.getValue()
        ? Promise.resolve(createPlaceUrl(url))
        : Promise.reject(new Error(`Cannot resolve ${url}: isOnline is false`)),
  };
}

function createPlaceUrl(shortLinkUrl: string): string {
  const hash = hashText(shortLinkUrl);
  const name = PLACE_NAMES[hash % PLACE_NAMES.length]?.replaceAll(' ', '+');
  const lat = (AREA.lat + ((hash >>> 16) / 0xffff) * AREA.sizeDegrees).toFixed(6);
  const lng = (AREA.lng + ((hash & 0xffff) / 0xffff) * AREA.sizeDegrees).toFixed(6);
  return `https://www.google.com/maps/place/${name}/@${lat},${lng},17z/data=!4m4!3m3!8m2!3d${lat}!4d${lng}`;
}

/** A multiplicative hash, so that similar links get distant positions. */
function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => Math.imul(hash ^ character.charCodeAt(0), 0x9e3779b1) >>> 0,
    0,
  );
}
