import { SQ_M_PER_UNIT } from '@/core/area/areaUnits';
import { createAlternation } from '@/core/numbers/createAlternation';
import { createTermMap } from '@/core/numbers/createTermMap';

/** Messages also use two units that no form offers. */
export const SQ_M_PER_LISTING_UNIT = {
  ...SQ_M_PER_UNIT,
  squareFoot: 0.09290304,
  jia: 2934 * SQ_M_PER_UNIT.ping,
};

export type ListingUnit = keyof typeof SQ_M_PER_LISTING_UNIT;

export const UNITS_BY_TERM = createTermMap<ListingUnit>([
  ['ไร่|rai|rais|рай|рая|раев|раёв|莱|萊|ライ|라이', 'rai'],
  ['งาน|ngan|ngaan|нган|нгана|ンガーン|ガーン|응안', 'ngan'],
  ['ตารางวา|ตร.วา|ตร.ว.|ตร.ว|ตรว.|ตรว|ตร ว|ตร. ว.|วา|タランワー|ワー|平方哇|哇', 'squareWah'],
  ['sq wah|sq wa|sq w|sq w.|talang wah|tarang wah|wah|wa|кв ва|кв вах', 'squareWah'],
  ['hectare|hectares|ha|เฮกตาร์|ヘクタール|헥타르|公顷|公頃', 'hectare'],
  ['га|гектар|гектара|гектаров', 'hectare'],
  ['㎡|ตารางเมตร|ตร.เมตร|ตร.ม.|ตร.ม|ตรม.|ตรม', 'squareMetre'],
  ['sq m|sq metre|sq metres|sq meter|sq meters|кв м|кв метр|кв метра|кв метров', 'squareMetre'],
  ['平方メートル|平方公尺|平方米|平米|平方|平|제곱미터|평방미터', 'squareMetre'],
  ['sq ft|sq foot|sq feet|sf|ft²|ft2|平方英尺|平方呎', 'squareFoot'],
  ['acre|acres|ac|เอเคอร์|акр|акра|акров|エーカー|에이커|英亩|英畝', 'acre'],
  ['坪', 'tsubo'],
  ['평', 'pyeong'],
  ['亩|畝', 'mu'],
  ['甲', 'jia'],
  ['сотка|сотки|сотку|соткам|сотках|соток|сот|сот.', 'sotka'],
]);

export const UNIT_PATTERN = createAlternation(UNITS_BY_TERM.keys());
