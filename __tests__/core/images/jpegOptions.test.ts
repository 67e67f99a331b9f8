import { JPEG_OPTIONS } from '@/core/images/jpegOptions';

it.each([
  [{ width: 4000, height: 3000 }, { width: 2560 }],
  [{ width: 3000, height: 4000 }, { height: 2560 }],
])('limits only the long side of %j', (size, expectedTarget) => {
  expect(JPEG_OPTIONS.getResizeTarget(size)).toEqual(expectedTarget);
});

it('never upscales', () => {
  expect(JPEG_OPTIONS.getResizeTarget({ width: 1200, height: 900 })).toBeNull();
});
