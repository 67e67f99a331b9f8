import { canOpenUrl } from '@/core/links/canOpenUrl';

it.each(['https://example.com/', 'HTTP://example.com/', 'geo:18.75,98.95'])('allows %s', (url) => {
  expect(canOpenUrl(url)).toBe(true);
});

it.each(['javascript:void(0)', 'file:///a', 'tel:0800000142', 'intent://a', 'example.com', ''])(
  'refuses %j',
  (url) => {
    expect(canOpenUrl(url)).toBe(false);
  },
);
