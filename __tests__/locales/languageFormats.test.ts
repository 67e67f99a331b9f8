import { createTestFormatters } from '../support/createTestFormatters';

it.each([
  ['th', '6 มกราคม 2570', '6 ม.ค. 2570', 'มกราคม 2570'],
  ['en', '6 January 2570', '6 Jan 2570', 'January 2570'],
  ['zh-Hans', '2570年1月6日', '2570年1月6日', '2570年1月'],
  ['zh-Hant', '2570年1月6日', '2570年1月6日', '2570年1月'],
  ['ru', '6 января 2570\u00a0г.', '6 янв. 2570', 'Январь 2570'],
  ['ja', '2570年1月6日', '2570年1月6日', '2570年1月'],
  ['ko', '2570년 1월 6일', '2570년 1월 6일', '2570년 1월'],
])('formats a date in %s as %s', (language, ...expectedTexts) => {
  const formatters = createTestFormatters({ language });

  expect([
    formatters.formatLongDate('2027-01-06'),
    formatters.formatShortDate('2027-01-06'),
    formatters.formatMonthAndYear('2027-01-06'),
  ]).toEqual(expectedTexts);
});

it('adds the Buddhist offset once in Thai, so that 2025 is 2568 and not 3111', () => {
  expect(createTestFormatters({ language: 'th' }).formatLongDate('2025-03-01')).toBe(
    '1 มีนาคม 2568',
  );
});

it.each([
  ['th', 'ไร่ละ ฿850,000'],
  ['zh-Hans', '฿850,000/莱'],
  ['zh-Hant', '฿850,000/萊'],
  ['ru', '850\u00a0000\u00a0฿ за\u00a0рай'],
  ['ja', '฿850,000/ライ'],
  ['ko', '라이당 ฿850,000'],
])('formats a price per area in %s as %s', (language, expectedText) => {
  const { formatPricePerArea } = createTestFormatters({ language });

  expect(formatPricePerArea(4_250_000, 'THB', 8000)).toBe(expectedText);
});

it.each([
  ['th', '3.2 กม.'],
  ['zh-Hans', '3.2公里'],
  ['zh-Hant', '3.2公里'],
  ['ru', '3,2\u00a0км'],
  ['ja', '3.2km'],
  ['ko', '3.2km'],
])('formats a distance in %s as %s', (language, expectedText) => {
  expect(createTestFormatters({ language }).formatDistance(3240)).toBe(expectedText);
});

it.each([
  ['th', '1 ชม. 12 นาที'],
  ['zh-Hans', '1小时12分钟'],
  ['zh-Hant', '1小時12分'],
  ['ru', '1\u00a0ч 12\u00a0мин'],
  ['ja', '1時間12分'],
  ['ko', '1시간 12분'],
])('formats a duration in %s as %s', (language, expectedText) => {
  expect(createTestFormatters({ language }).formatDuration(4320)).toBe(expectedText);
});

it.each([
  [100, '1\u00a0сотка'],
  [200, '2\u00a0сотки'],
  [500, '5\u00a0соток'],
  [2100, '21\u00a0сотка'],
  [850, '8,5\u00a0сотки'],
])('inflects the Russian area unit: %d m² is %s', (areaSqM, expectedText) => {
  const { formatArea } = createTestFormatters({ language: 'ru', unitSystem: 'sotka' });

  expect(formatArea(areaSqM)).toBe(expectedText);
});
