import { canResolveAutomatically } from '@/core/links/shortLinks';

it.each(['https://maps.app.goo.gl/a', 'http://goo.gl/maps/a', 'https://yandex.kz/maps/-/a'])(
  'resolves %s automatically',
  (url) => {
    expect(canResolveAutomatically(url)).toBe(true);
  },
);

it.each([
  'https://bit.ly/a',
  'https://goo.gl/a',
  'https://maps.app.goo.gl.example.com/a',
  'https://maps.app.goo.gl@example.com/a',
  'https://example.com/maps.app.goo.gl/a',
  'ftp://maps.app.goo.gl/a',
  'not a URL',
])('does not resolve %s automatically', (url) => {
  expect(canResolveAutomatically(url)).toBe(false);
});
