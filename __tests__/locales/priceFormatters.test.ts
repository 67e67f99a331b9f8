import { createTestFormatters } from '../support/createTestFormatters';

it.each([
  [2850000, 'THB', '฿2,850,000'],
  [125000.5, 'THB', '฿125,000.50'],
  [1200.5, 'USD', '$1,200.50'],
  [99.999, 'USD', '$100'],
  [1000, 'AUD', 'A$1,000'],
  [1000, 'TWD', 'NT$1,000'],
  [1000, 'JPY', '¥1,000'],
  [1000, 'CNY', 'CN¥1,000'],
])('formats %d %s as %s', (price, currency, expectedText) => {
  expect(createTestFormatters().formatPrice(price, currency)).toBe(expectedText);
});

it('shows the code of a currency that has no symbol of its own', () => {
  expect(createTestFormatters().formatPrice(1000, 'SGD')).toMatch(/^SGD\s1,000$/);
});

it('reserves ¥ for the yuan in Simplified Chinese', () => {
  const { formatPrice } = createTestFormatters({ language: 'zh-Hans' });

  expect([formatPrice(1000, 'CNY'), formatPrice(1000, 'JPY')]).toEqual(['¥1,000', 'JP¥1,000']);
});

it('places the symbol by the pattern of the language', () => {
  const { formatPrice } = createTestFormatters({ language: 'ru' });

  expect(formatPrice(12.5, 'RUB')).toBe('12,50\u00a0₽');
});

it.each([
  ['THB', 'THB ฿'],
  ['CHF', 'CHF'],
])('labels the currency %s as %s', (currency, expectedText) => {
  expect(createTestFormatters().formatCurrency(currency)).toBe(expectedText);
});

it.each([
  ['thai', '฿1,200,000 / rai'],
  ['metric', '฿7,500,000 / ha'],
  ['imperial', '฿3,035,142 / acre'],
  ['sotka', '฿75,000 / sotka'],
])('formats a price per area in %s units as %s', (unitSystem, expectedText) => {
  const { formatPricePerArea } = createTestFormatters({ unitSystem });

  expect(formatPricePerArea(2850000, 'THB', 3800)).toBe(expectedText);
});

it('keeps the decimals of a unit price below 100', () => {
  expect(createTestFormatters().formatUnitPrice(25, 'USD', 3200)).toBe('$12.50');
});
