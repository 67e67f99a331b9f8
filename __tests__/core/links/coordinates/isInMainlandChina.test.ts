import { isInMainlandChina } from '@/core/links/coordinates/isInMainlandChina';

it.each([
  ['Beijing', 39.9, 116.4],
  ['Shanghai', 31.23, 121.47],
  ['Shenzhen', 22.55, 114.06],
  ['Zhuhai', 22.27, 113.57],
  ['Xiamen', 24.48, 118.09],
  ['Sanya', 18.25, 109.51],
  ['Jinghong', 22.01, 100.8],
  ['Ruili', 24.01, 97.85],
  ['Lhasa', 29.65, 91.12],
  ['Kashgar', 39.47, 75.99],
  ['Harbin', 45.8, 126.53],
  ['Yanji', 42.89, 129.51],
])('includes %s', (_name, lat, lng) => {
  expect(isInMainlandChina({ lat, lng })).toBe(true);
});

it.each([
  ['Mae Sai', 20.43, 99.88],
  ['Luang Namtha', 20.95, 101.4],
  ['Sa Pa', 22.34, 103.84],
  ['Hong Kong', 22.32, 114.17],
  ['Macau', 22.19, 113.55],
  ['Taipei', 25.03, 121.57],
  ['Kinmen', 24.44, 118.33],
  ['Jeju', 33.5, 126.53],
  ['Fukuoka', 33.59, 130.4],
  ['Vladivostok', 43.12, 131.89],
  ['Khabarovsk', 48.48, 135.08],
  ['Ulaanbaatar', 47.92, 106.92],
  ['Almaty', 43.24, 76.89],
  ['Kathmandu', 27.72, 85.32],
])('excludes %s', (_name, lat, lng) => {
  expect(isInMainlandChina({ lat, lng })).toBe(false);
});
