import * as fc from 'fast-check';

import extendedMessages from '@/__tests__/fixtures/listing-messages-extended.json';
import listingMessages from '@/__tests__/fixtures/listing-messages.json';
import { parseListingMessage } from '@/core/listings/parseListingMessage';

function parseFixture({ input, language }) {
  const details = parseListingMessage(input, language);
  return { ...details, areaSqM: details.areaSqM && Number(details.areaSqM.toFixed(2)) };
}

function calculateRecall(field) {
  const fixtures = extendedMessages.filter(({ expected }) => expected[field] !== null);
  const matches = fixtures.filter(
    (fixture) => parseFixture(fixture)[field] === fixture.expected[field],
  );
  return matches.length / fixtures.length;
}

describe('parseListingMessage', () => {
  it.each(listingMessages)('reads fixture $id', (fixture) => {
    expect(parseFixture(fixture)).toEqual(fixture.expected);
  });

  it.each(listingMessages)('reads fixture $id under a Russian interface', (fixture) => {
    expect(parseFixture({ ...fixture, language: 'ru' })).toEqual(fixture.expected);
  });

  it.each(extendedMessages)('returns no wrong value for fixture $id', (fixture) => {
    const { areaSqM, price, currency } = parseFixture(fixture);

    expect([null, fixture.expected.areaSqM]).toContain(areaSqM);
    expect([null, fixture.expected.price]).toContain(price);
    expect([null, fixture.expected.currency]).toContain(currency);
  });

  it('finds at least 90% of the areas in the extended fixtures', () => {
    expect(calculateRecall('areaSqM')).toBeGreaterThanOrEqual(0.9);
  });

  it('finds at least 85% of the prices in the extended fixtures', () => {
    expect(calculateRecall('price')).toBeGreaterThanOrEqual(0.85);
  });

  it('ignores numbers in a URL', () => {
    expect(parseListingMessage('https://example.com/5-acres?price=$90000', 'en')).toEqual({
      areaSqM: null,
      price: null,
      currency: null,
    });
  });

  it.each([
    ['4 ไร่ ราคา 2 ล้าน ไร่ละ 5 แสน', 2_000_000],
    ['300평 매매가 3억 평당 100만', 300_000_000],
  ])('does not read the total before a unit price as an area in %s', (text, expected) => {
    expect(parseListingMessage(text, 'en').price).toBe(expected);
  });

  it.each([
    ['ขาย 2 ล้านสามารถต่อรองได้', 2_000_000],
    ['매매가 3억이고 남향입니다', 300_000_000],
    ['售价300万三通一平', 3_000_000],
  ])('does not read the first syllable of a word as a digit in %s', (text, expected) => {
    expect(parseListingMessage(text, 'en').price).toBe(expected);
  });

  it.each([
    '300평 계약금 10% 2,000만원',
    '3 acres. Taxes 2025: $1,200',
    'ราคาประเมินปี 2568 ไร่ละ 400,000 บาท ที่ 5 ไร่',
  ])('returns no price when a number separates another amount from its label in %s', (text) => {
    expect(parseListingMessage(text, 'en').price).toBeNull();
  });

  it.each([
    'แปลง 2 ไร่ 3 ล้าน คือราคาประเมิน',
    '5 ไร่ ไร่ละ 4 แสนเป็นแค่ราคาประเมินนะครับ',
    '2 ไร่ 3 ล้านบาท (ราคาประเมิน)',
    '2 ไร่ 100,000 บาท เป็นเงินมัดจำ',
    '5 acres, $60,000 (assessed value)',
    '5 acres. $9,000 per acre is the appraised value.',
    '10 соток, 600 000 руб — это кадастровая стоимость',
    '100坪、800万円（評価額）',
    '300평 평당 50만원은 공시지가입니다',
    '30亩，每亩5万是评估价',
  ])('returns no price when the words after an amount define it as another in %s', (text) => {
    expect(parseListingMessage(text, 'en').price).toBeNull();
  });

  it.each([
    '2 ไร่ 3 ล้าน (ต่ำกว่าราคาประเมิน)',
    '2 ไร่ 3 ล้าน (ราคาประเมิน 4 ล้าน)',
    '2 ไร่ 3 ล้าน ราคาประเมิน 4 ล้าน',
    '2 ไร่ 3 ล้าน เป็นราคารวมค่าโอน',
    '2 rai, 3 million baht (deposit required)',
  ])('keeps a price that is only followed by a mention of another amount in %s', (text) => {
    expect(parseListingMessage(text, 'en').price).toBe(3_000_000);
  });

  it('reads the area of 주택지 as land, although 주택 is a building', () => {
    expect(parseListingMessage('양평 전원주택지 660㎡', 'ko').areaSqM).toBe(660);
  });

  it('returns no price when a reduced amount omits the unit of the old price', () => {
    expect(parseListingMessage('8 ไร่ จากไร่ละ 400,000 ลดเหลือ 350,000', 'th').price).toBeNull();
  });

  it('returns no price when the total contradicts the unit price', () => {
    expect(parseListingMessage('10 ไร่ ไร่ละ 5 แสน รวม 2 ล้าน', 'th').price).toBeNull();
  });

  it('returns no area when a space may separate two numbers', () => {
    expect(parseListingMessage('ติดทางหลวง 118 200 ตร.ว.', 'th').areaSqM).toBeNull();
  });

  it.each(['2 ไร่ 1 ง. 50 ว.', '2 ไร่ 1 งาน 50 ติดถนน', '4莱2岸'])(
    'returns no area when the unit of a part is omitted or unknown in %s',
    (text) => {
      expect(parseListingMessage(text, 'en').areaSqM).toBeNull();
    },
  );

  it.each([
    ['a count of jobs', 'พรุ่งนี้ติด 2 งานครับ'],
    ['an address number', 'ไปดูที่หมู่ 4 ไร่ส้ม'],
    ['the first syllable of a word', '1월 3 평일에 오세요'],
  ])('does not read %s as an area', (_description, text) => {
    expect(parseListingMessage(text, 'en').areaSqM).toBeNull();
  });

  it('reads an area in ngan that is the whole text', () => {
    expect(parseListingMessage('2 งาน', 'th').areaSqM).toBe(800);
  });

  it('does not read a Japanese 畝 as a Chinese mu', () => {
    expect(parseListingMessage('3畝の畑です', 'ja').areaSqM).toBeNull();
  });

  it.each(['100坪 @15万円', '100坪、価格は15万円（坪）'])(
    'does not read a possible unit price as the total in %s',
    (text) => {
      expect(parseListingMessage(text, 'ja').price).toBeNull();
    },
  );

  it.each([
    ['10 сот., было 1 500 000, стало 1 350 000 р.', 1_350_000],
    ['300坪，原價1,200萬，降價至1,080萬', 10_800_000],
  ])('reads the reduced price in %s', (text, expected) => {
    expect(parseListingMessage(text, 'en').price).toBe(expected);
  });

  it('reads the price that で joins to an area', () => {
    expect(parseListingMessage('264㎡で3200万円', 'ja').price).toBe(32_000_000);
  });

  it('returns nothing when the message counts several plots', () => {
    expect(parseListingMessage('3 lots of 2 acres, asking $40,000', 'en')).toEqual({
      areaSqM: null,
      price: null,
      currency: null,
    });
  });

  it('does not take the currency from an unrelated amount', () => {
    const text = '2 rai, asking 5 million. Taxi there is $10.';

    expect(parseListingMessage(text, 'en')).toMatchObject({ price: 5_000_000, currency: null });
  });

  it('takes the currency of 元 from the interface language when the script does not tell', () => {
    expect(parseListingMessage('50坪 售800000元', 'zh-Hant').currency).toBe('TWD');
  });

  it('returns null or a finite positive value for any token sequence', () => {
    const unit = fc.constantFrom(
      ...'0159.,-/ \n$万억坪',
      '000',
      'ไร่',
      'ละ',
      'ล้าน',
      'ราคา',
      'acres',
    );
    fc.assert(
      fc.property(fc.string({ unit, size: 'medium' }), (text) => {
        const { areaSqM, price } = parseListingMessage(text, 'en');
        const invalidValues = [areaSqM, price].filter(
          (value) => value !== null && !(value > 0 && value < Infinity),
        );
        expect(invalidValues).toEqual([]);
      }),
      { seed: 2567, numRuns: 500 },
    );
  });
});
