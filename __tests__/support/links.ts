import type { TestDevice } from './createTestDevice';

export const SHORT_LINK = 'https://maps.app.goo.gl/AbC123';
export const PLACE_LINK = 'https://www.google.com/maps/place/Doi+Saket/@18.8701,99.1365,17z';
export const NAME_ONLY_LINK = 'https://www.google.com/maps/place/Wat+Pa+Daet';

export const PENDING_DRAFT = {
  status: 'draft',
  sourceLink: SHORT_LINK,
  linkStatus: 'pending',
} as const;

interface LinkRequest {
  url: string;
  resolve: (finalUrl: string) => void;
  reject: () => void;
}

/** Records the resolver's requests, each of which stays pending until the test settles it. */
export function interceptLinkRequests(device: TestDevice) {
  const requests: LinkRequest[] = [];
  device.linkResolver.resolve = (url) =>
    new Promise((resolve, reject) => {
      requests.push({ url, resolve, reject: () => reject(new Error(`GET ${url} timed out`)) });
    });
  return requests;
}
