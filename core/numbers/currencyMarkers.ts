import { createAlternation } from './createAlternation';
import { createTermMap } from './createTermMap';

const DOLLARS =
  'USD AUD CAD NZD SGD HKD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD';
const PESOS = 'MXN ARS CLP COP CUP DOP UYU';

const CODES_BY_SIGN_OR_WORD = createTermMap([
  ['฿|บาท|บ.|บ|baht|bath|bht|thai baht|бат|бата|батов|泰铢|泰銖|泰币|泰幣|铢|銖', 'THB'],
  ['バーツ|바트|밧', 'THB'],
  ['$', `${DOLLARS} ${PESOS} BRL MOP`],
  ['dollar|dollars|ดอลลาร์|долл|долл.|доллар|доллара|долларов|ドル|달러', DOLLARS],
  ['us$|us dollars|美元|美金|米ドル', 'USD'],
  ['a$|au$|澳元|澳币|澳幣', 'AUD'],
  ['c$|ca$|加元|加币|加幣', 'CAD'],
  ['nz$', 'NZD'],
  ['s$|sg$|新币|新幣', 'SGD'],
  ['hk$|港元|港币|港幣', 'HKD'],
  ['nt$|nt|ntd|新台幣|新臺幣|新台币|台幣|臺幣|台币', 'TWD'],
  ['r$', 'BRL'],
  ['¥', 'JPY CNY'],
  ['円|jp¥|yen|เยน|иен|йен|日元|日圓|日币|日幣|엔', 'JPY'],
  ['元|圓|块|塊', 'CNY TWD HKD MOP SGD'],
  ['cn¥|rmb|yuan|หยวน|юаней|юаня|人民币|人民幣|人民元|위안', 'CNY'],
  ['₩|원|won|วอน|вон|ウォン|韩元|韓元', 'KRW'],
  ['₽|ruble|rubles|rouble|roubles|รูเบิล|ルーブル|卢布|盧布|루블', 'RUB'],
  ['р|р.|руб|руб.|рубль|рубля|рублей', 'RUB BYN'],
  ['€|euro|euros|ยูโร|евро|ユーロ|欧元|歐元|유로', 'EUR'],
  ['£|pounds', 'GBP EGP FKP GIP SHP'],
  ['₹', 'INR'],
  ['rs|rs.|rupees', 'INR LKR NPR PKR'],
  ['rp|rp.|rupiah', 'IDR'],
  ['rm|ringgit|马币|馬幣', 'MYR'],
  ['₱', 'PHP'],
  ['₫', 'VND'],
  ['₭|กีบ', 'LAK'],
  ['៛', 'KHR'],
  ['₸|тг|тенге', 'KZT'],
  ['₴|грн|грн.', 'UAH'],
  ['₾|лари', 'GEL'],
  ['сом|сомов', 'KGS'],
  ['₺', 'TRY'],
  ['₪', 'ILS'],
  ['zł', 'PLN'],
  ['kr', 'SEK NOK DKK ISK'],
  ['francs', 'CHF'],
  ['dirhams', 'AED'],
  ['rand', 'ZAR'],
]);

const ISO_CODES = new Set([...CODES_BY_SIGN_OR_WORD.values()].join(' ').toLowerCase().split(' '));
const MARKERS = [...CODES_BY_SIGN_OR_WORD.keys(), ...ISO_CODES];

/** "บ" abbreviates baht only when it does not start a word, as it does in "2 บ่อ". */
const NO_THAI_WORD = '(?!บ(?!าท)[ก-์])';

/** Matches a currency marker: a sign, a word or an ISO 4217 code, in lower case. */
export const CURRENCY_PATTERN = `(?:${NO_THAI_WORD}${createAlternation(MARKERS)})`;

const CURRENCY_REGEX = new RegExp(CURRENCY_PATTERN, 'g');

/**
 * Returns the ISO codes that fit every currency marker in `normalisedText`, the most common first,
 * or `null` if it has no marker.
 */
export function findCurrencies(normalisedText: string): string[] | null {
  return intersectCurrencies((normalisedText.match(CURRENCY_REGEX) ?? []).map(getCodes));
}

/** Returns the codes that occur in all of `codeLists`, or `null` if there is no list. */
export function intersectCurrencies(codeLists: string[][]): string[] | null {
  const [firstCodes, ...otherCodes] = codeLists;
  return firstCodes?.filter((code) => otherCodes.every((codes) => codes.includes(code))) ?? null;
}

function getCodes(marker: string): string[] {
  return (CODES_BY_SIGN_OR_WORD.get(marker) ?? marker.toUpperCase()).split(' ');
}
