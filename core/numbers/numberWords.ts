import { createTermMap } from './createTermMap';

export const DIGIT_WORDS = createTermMap([
  ['หนึ่ง|เอ็ด|一|일', 1],
  ['สอง|ยี่|二|两|兩|이', 2],
  ['สาม|三|삼', 3],
  ['สี่|四|사', 4],
  ['ห้า|五|오', 5],
  ['หก|六|육', 6],
  ['เจ็ด|七|칠', 7],
  ['แปด|八|팔', 8],
  ['เก้า|九|구', 9],
]);

/** These nest ("2천만"), imply a coefficient of 1 ("천만") and take a shorthand digit ("3万5"). */
export const ASIAN_MAGNITUDES = createTermMap([
  ['สิบ|十|십', 10],
  ['ร้อย|百|백', 100],
  ['พัน|千|仟|천', 1e3],
  ['หมื่น|万|萬|만', 1e4],
  ['แสน', 1e5],
  ['ล้าน|ล.', 1e6],
  ['億|亿|억', 1e8],
]);

export const EUROPEAN_MAGNITUDES = createTermMap([
  ['k|thousand|grand|к|т.|тыс|тыс.|тысяча|тысячи|тысяч', 1e3],
  ['m|mn|mln|mil|million|millions|млн|млн.|миллион|миллиона|миллионов|лям|ляма|лямов', 1e6],
  ['bn|billion|млрд|млрд.|миллиард|миллиарда|миллиардов', 1e9],
]);

export const MAGNITUDES = new Map([...ASIAN_MAGNITUDES, ...EUROPEAN_MAGNITUDES]);
