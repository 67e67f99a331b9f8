import { createObservable } from '@/core/dependencies/observable';
import { parseMapLink } from '@/core/links/parseMapLink';
import { createFakeLinkResolver } from '@/dev/fakes/createFakeLinkResolver';

const SHORT_URL = 'https://maps.app.goo.gl/abc';
const resolver = createFakeLinkResolver({ isOnline: createObservable(true) });

it('resolves to a named place near Chiang Mai', async () => {
  expect(parseMapLink(await resolver.resolve(SHORT_URL))).toEqual({
    kind: 'location',
    lat: expect.closeTo(18.8, 0),
    lng: expect.closeTo(99, 0),
    label: expect.any(String),
  });
});

it('resolves the same link to the same place', async () => {
  expect(await resolver.resolve(SHORT_URL)).toBe(await resolver.resolve(SHORT_URL));
});

it('resolves another link to another place', async () => {
  expect(await resolver.resolve(`${SHORT_URL}d`)).not.toBe(await resolver.resolve(SHORT_URL));
});

it('rejects while offline', async () => {
  const offlineResolver = createFakeLinkResolver({ isOnline: createObservable(false) });

  await expect(offlineResolver.resolve(SHORT_URL)).rejects.toThrow('isOnline is false');
});
