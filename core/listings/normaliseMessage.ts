import { normaliseNumberText } from '@/core/numbers/normaliseNumberText';

import { UNIT_PATTERN } from './areaUnitTerms';
import { joinRegexes } from './joinRegexes';

/** Rai, ngan and square wah: "2-1-50". */
const TRIPLE_PATTERN = String.raw`(\d{1,4}) ?[-–] ?(0?[0-3]) ?[-–] ?(\d{1,2}(?:\.\d{1,2})?)(?![\d-])`;
const TRIPLE_UNIT_PATTERN = String.raw`\(?(?:ไร่(?!ละ)|rai\b|ตร\.?ว\.?(?!\.? ?ละ))`;
const TRIPLE_LABEL_PATTERN =
  '(?:เนื้อที่|พื้นที่|(?:ขาย|(?<![ก-์]))ที่ดิน|ขนาด|area|size)(?:รวม|ทั้งหมด)?[ :]{0,3}';
const TRIPLE_REPLACEMENT = '$1ไร่$2งาน$3วา ';

const IDENTIFIER_REGEX = joinRegexes(
  [
    // Phone numbers
    /\+\d{1,3}(?:[ (-]{1,2}\d{2,4}\)?){3,5}|(?<!\d[., ]?)0\d{1,3}[ -]?\d{3,4}[ -]?\d{3,4}/,
    // Thai deed types
    /น\.? ?ส\.? ?[2-5](?![\d.,-])|ส\.?ป\.?ก\.? ?4-01|ภ\.?บ\.?ท\.? ?5/,
    // Address and lot numbers, which could merge with the number after them
    /(?:หมู่(?:ที่)?|ซอย|ซ\.|แปลงที่|\blot|\bno\.|[#№]) ?\d{1,4}(?= -? ?[$฿\d])/,
  ],
  'g',
);

/** Percentages, years and durations, which separate an amount from its label: "มัดจำ 10% 2 แสน". */
const QUALIFIER_REGEX =
  /(?<!\d[., ]?)\d{1,4}(?:[.,]\d{1,2})? ?(?=%|เดือน(?!ละ)|งวด(?!ละ)|ปี(?!ละ)|months|years|개월|[年년]|год)|(?<=ปี ?)\d{2,4}/g;

/** Words that start or end like a numeral, a unit or a currency. */
const HOMOGRAPH_REGEX = joinRegexes(
  [
    /สามารถ|(?:สาม|สี่)แยก|ห้า[งม]|ล้านนา|พันธ|ร้อยเอ็ด|วา[งว]/,
    /\d{1,2} ?bath\b|\bwon['’]t|\btry(?= [a-z])|р-н/,
    /[三五七九]通一平|千[万萬][不别別]|平[坦整地房屋成]|平方(?:公里|千米|キロ)|甲[種种建]|ライ[ンフ]/,
    /(?<![\d万萬千百])[\d一两兩三][块塊]|(?<= )(?:원[주룸]|평[택창지탄일균])/,
  ],
  'g',
);

const REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  [/(?:https?:\/\/|www\.|geo:)[!-~]+/g, '\n'],
  [IDENTIFIER_REGEX, '#'],
  [QUALIFIER_REGEX, '#'],
  [HOMOGRAPH_REGEX, '#'],
  [/(?<![a-zа-я])[mм][2²](?!\d)/g, '㎡'],
  [/(?<![a-z])(?:square[ -]|sq\.? ?)/g, 'sq '],
  [/(?<![а-я])(?:квадратны[хйе] |кв\.? ?(?=м|ва[х ]))/g, 'кв '],
  [
    /(?<=\d) (?:wooded|unrestricted|fenced|level|flat|cleared|private|beautiful|total)(?= acres)/g,
    '',
  ],
  [/ ?(?:\+\/-|±)/g, ''],
  // A frontage is in linear wah.
  [/(ติด(?:ถนน|คลอง|น้ำ|แม่น้ำ)) ?\d{1,2} ?วา/g, '$1 #'],
  [/(?<=(?:тыс|руб|\.р|000|₽)\.?) сотка/g, ' за сотку'],
  // "2-1-50" can be a date, so it needs a unit after it or a label before it.
  [new RegExp(`(?<![\\d-])${TRIPLE_PATTERN} ?${TRIPLE_UNIT_PATTERN}`, 'g'), TRIPLE_REPLACEMENT],
  [new RegExp(`(?<=${TRIPLE_LABEL_PATTERN})${TRIPLE_PATTERN}`, 'g'), TRIPLE_REPLACEMENT],
  // "ๆ" repeats the unit: "5 ไร่ๆละ 2 แสน".
  [new RegExp(`(${UNIT_PATTERN}) ?ๆ ?ละ`, 'g'), '$1 $1ละ'],
  // "1평당 50만" and "一坪12萬" state a unit price and no area.
  [
    /(?<!\d[.,]?|[十百])[1一]([坪평亩畝㎡]|平米)(?=당|[あ当]た?り|[ 约約才只要卖賣에]{0,3}\d)/g,
    '每$1',
  ],
];

/** Removes the numbers that are never a quantity, and rewrites shorthand in one canonical form. */
export function normaliseMessage(text: string): string {
  return REWRITE_RULES.reduce(
    (message, [pattern, replacement]) => message.replace(pattern, replacement),
    normaliseNumberText(text),
  );
}
