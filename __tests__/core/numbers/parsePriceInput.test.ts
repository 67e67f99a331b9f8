import { parsePriceInput } from '@/core/numbers/parsePriceInput';

describe('parsePriceInput', () => {
  it('accepts a price without a currency marker', () => {
    expect(parsePriceInput('4.1 ล้าน', 'th', 'USD')).toEqual({ kind: 'price', price: 4_100_000 });
  });

  it.each([
    ['500 บาท', 'THB'],
    ['500.- บ.', 'THB'],
    ['$500', 'USD'],
    ['$500', 'AUD'],
    ['$500', 'TWD'],
    ['￥500', 'JPY'],
    ['¥500', 'CNY'],
    ['500元', 'HKD'],
    ['NT$500元', 'TWD'],
    ['USD $500', 'USD'],
    ['500 kes', 'KES'],
  ])('accepts %s as %s', (text, currency) => {
    expect(parsePriceInput(text, 'en', currency)).toEqual({ kind: 'price', price: 500 });
  });

  it.each([
    ['$500', 'THB'],
    ['3.2 ลบ.', 'USD'],
    ['500円', 'CNY'],
    ['500美元', 'CNY'],
    ['¥500元', 'JPY'],
    ['NT$500', 'USD'],
    ['$500 AUD', 'USD'],
    ['$500 THB', 'THB'],
    ['500 руб.', 'THB'],
    ['eur 500', 'THB'],
  ])('reports that %s contradicts %s', (text, currency) => {
    expect(parsePriceInput(text, 'en', currency)).toEqual({ kind: 'currencyMismatch' });
  });

  it.each(['', 'THB', '$2-3M', '500 rai'])('reports "%s" as invalid', (text) => {
    expect(parsePriceInput(text, 'en', 'THB')).toEqual({ kind: 'invalid' });
  });
});
