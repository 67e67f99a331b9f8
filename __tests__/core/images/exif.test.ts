import { readExifCoordinates, readExifDate } from '@/core/images/exif';

it.each([
  ['iOS', { GPSLatitude: 33.9, GPSLatitudeRef: 'S', GPSLongitude: 70.6, GPSLongitudeRef: 'W' }],
  [
    'Android',
    { GPSLatitude: -33.9, GPSLatitudeRef: 'S', GPSLongitude: -70.6, GPSLongitudeRef: 'W' },
  ],
])('applies the hemisphere once to the tags of %s', (_platform, tags) => {
  expect(readExifCoordinates(tags)).toEqual({ lat: -33.9, lng: -70.6 });
});

it('ignores a position that is redacted to 0, 0', () => {
  expect(readExifCoordinates({ GPSLatitude: 0, GPSLongitude: 0 })).toBeNull();
});

it('reads DateTimeOriginal as local time', () => {
  expect(readExifDate({ DateTimeOriginal: '2025:03:01 14:30:05' })).toEqual(
    new Date(2025, 2, 1, 14, 30, 5),
  );
});

it('ignores the date of a camera whose clock was never set', () => {
  expect(readExifDate({ DateTimeOriginal: '0000:00:00 00:00:00' })).toBeNull();
});
