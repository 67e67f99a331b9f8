import { joinRegexes } from './joinRegexes';

/** Each keyword must end the label: in "price drop $10,000", the word after it changes its meaning. */
export const ASKING_LABEL_REGEX = joinRegexes([
  /(?:ราคา|ขาย|ลด\S{0,10} ?เหลือ|รวม|ยกแปลง|ทั้งแปลง|เหมา|ขอ|เปิด|เอา|ปล่อย|ตั้งไว้)(?: |อยู่|ที่|เพียง|แค่|ด่วน|ถูก|พิเศษ|สุทธิ|ทั้งหมด|ประมาณ|รวมโอน|เอง|ให้|ๆ)*$|(?:^| )เพียง$/,
  /\b(?:priced?|ask(?:s|ing)?|wants?|sell(?:s|ing)?|sale|listed|total|now|yours|going|will take)(?: (?:is|it|at|for|of|just|only|about|around))*$/,
  /\b(?:reduced|dropped|lowered|down) to$|^ ?(?:only|just)$/,
  /(?:цена|стоимость|прода(?:ю|м|[её]тся)|отда(?:м|ют|дут|[её]т)|хотят|хочет|прос[яи]т|прошу|итого|теперь|сейчас)(?: (?:всего|за|вс[её]|участ(?:ок|ка)|земли|около))*$|(?:^|участок|земля) ?стоит$|(?:снизил[аи]?(?: цену)?|снижена) до$/,
  /(?:価格|売値|総額|値段|希望額?)[はが]?約?$/,
  /(?:[总總售开開要报報卖賣现現特让讓口][价價]|[价價][格钱錢]|[售卖賣开開]|降[到至]|只要|[一总總]共|[现現]在)[是为為约約]?$/,
  /(?:(?:매매|매도|급매|희망|분양)가?|가격|금액|호가|총액?)[은는이]?$/,
]);

export const ASKING_SUFFIX_REGEX = joinRegexes([
  /^ (?:obo|ono|cash|firm|negotiable|total|for (?:the (?:lot|whole)|all)|за (?:вс[её]|весь|участок)|торг)/,
  /^(?:に値下げ|で(?:販売|売|出|お?譲)|出售|[转轉][让讓]|就[卖賣]|에 (?:내놓|내놨|나왔|팝|팔아|매매|급매)|으?로 (?:내|인하|낮|조정))/,
]);

/** The label of a deposit, instalment, rent, fee, valuation, budget, old price or other plot. */
export const OTHER_AMOUNT_LABEL_REGEX = joinRegexes([
  /มัดจำ|จอง|ดาวน์|ผ่อน|งวด|เช่า|ประเมิน|จำนอง|ขายฝาก|กู้|หนี้|ภาษี|รายได้|กำไร|งบ|ทุน|ส่วนลด|ประหยัด/,
  /(?<!คุ้ม)ค่า|เดิม|เคย|ซื้อมา|ขายไป|ขายได้|เพิ่งขาย|แปลงติดกัน|ปีที่แล้ว|ปีก่อน|ราคาตลาด|แถวน[ีั]้|แปลงข้าง|ข้าง ?ๆ|ข้างเคียง|ถูกกว่า|หมดไป|เสนอราคา/,
  /เริ่ม|(?:จาก(?:ราคา)?(?:\S{2,8}ละ)?|(?<!ต)ลด(?:ราคา|ให้|ไป|ลง|ได้|อีก|ทันที)*|ไม่เกิน|ไม่ถึง|เกือบ|(?<!บอ)กว่า)$/,
  /\b(?:deposit|down(?! to)|earnest|payments?|instal\w+|rent\w*|lease[ds]?|tax(?:es)?|fees?|hoa|dues|rates|commission)\b/,
  /\b(?:apprais\w+|assess\w+|valu\w+|worth|estimate\w*|quote\w*|income|loan|mortgage|owe[ds]?|budget|monthly|annual\w*)\b/,
  /\b(?:was|were|original\w*|previous\w*|old price|sold|paid|spent|bought|discount|save|neighbou?r\w*|next door|nearby|similar)\b/,
  /\b(?:from|by|under|over|above|below|up to|than|start\w* at|bid|offered|offer of|reduction(?: of)?|cut)$/,
  /задат|аванс|взнос|предоплат|рассрочк|плат[её]ж|аренд|налог|комисси|кадастров\S+ (?:сто|цен)|оцен|рыночн|бюджет|доход/,
  /скидк|подключ|был[аои]?(?: |$)|раньше|стар(?:ая|ую)|вместо|стоил|покупал|купил|продали|вложен|сосед|(?:^| )(?:от|с|на)$/,
  /手付|頭金|月々|月額|年額|賃料|地代|[料費费税稅]|評価|路線価|公示|相場|査定|予算|負担金|旧価格|以前|当初|ローン|収入/,
  /[定订訂押租佣]金|首付|[头頭]期|斡旋|月[供付租]|年租|[贷貸]|[评評]估|[估鑑原均市][价價]|公告|[实實][价價]|行情|[预預]算|保[证證]金/,
  /原本|原来|之前|去年|隔壁|成交|[补補][偿償]|收益|(?:降[价價]?了?|便宜了?|[优優]惠|[从從]|不到)$/,
  /계약금|중도금|잔금|보증금|월세|임대|대출|융자|투자금|공시|감정|시세|실거래|예산|수수료|비용|[사목리]비|취득세|세금|기존|원래|작년|수익|주변/,
]);

export const OTHER_AMOUNT_SUFFIX_REGEX = joinRegexes([
  /^ ?(?:ต่อ|\/ ?)(?:เดือน|ปี|งวด|ด\.)/,
  /^ (?:(?:an?|per) [a-z]|(?:in |for )?(?:down|deposit|earnest|monthly|yearly|annual|off\b|below|under|less|tax|rent|fee|discount|reduction|price (?:cut|drop)|pcm|p\.?a\b))/,
  /^ ?(?:в (?:месяц|мес|год)|ежемесячно|задат|аванс|скидк)/,
  /^(?:の?値[下引]|の手付|引き|安く|かか[りるっ]|的?(?:[定订訂押租]金|首付)|[一每][年月]|[一每][个個]月| ?(?:인하|할인|내렸|낮췄|깎|대출 ?(?:가능|있)))/,
  /^\/[^ \d]|^ ?\/ ?(?:mo|y|мес|год|[月年월년])/,
]);

/** Captures the words that state what an amount is: "คือราคาประเมิน", "(the deposit)". */
export const DEFINITION_SUFFIX_REGEX =
  /^ ?(?:\(([^\d)]+)\)|(?:(?:น[ีั][่้]น?)?(?:คือ|เป็น)|(?:is|was) |(?:[-–—] )?это |は|只?是|[은는] )([^\n.,]+))/;

/** The noun must start the definition: "ต่ำกว่าราคาประเมิน" and "รวมค่าโอน" describe the price. */
export const OTHER_AMOUNT_DEFINITION_REGEX = joinRegexes([
  /^(?:แค่|เพียง)?(?:ราคา(?:ประเมิน|ตลาด|เดิม)|(?:เงิน|ยอด|ค่า)(?:มัดจำ|จอง|ดาวน์|จำนอง|เช่า))/,
  /^(?:(?:just|only|the|an?) )*(?:appraisal|valuation|deposit$|(?:appraised|assessed|market) (?:value|price))/,
  /^(?:кадастровая|оценочная|рыночная|оценка|задаток|аванс)/,
  /^(?:(?:固定資産税)?評価額|査定|路線価|手付金|[评評]估[价價]|公告[现現]值|[定订訂]金)/,
  /^(?:감정가|공시지?가|계약금)/,
]);

/** A rate whose unit is not an area unit, or is implied: "เดือนละ", "單價", "сотка 90 тыс". */
export const OTHER_RATE_LABEL_REGEX = joinRegexes([
  /(?<!แ)ละ(?:เพียง|แค่)?$|\b(?:per|each)\b|(?:^| )(?:по|сотк[аи](?: стоит)?)$/,
  /[単单單][価价價]|每|(?:[坪月年]|당|(?:^| )[평월연])$/,
]);

/** The text between an old price and the price that replaces it. */
export const REDUCTION_REGEX =
  /^ ?(?:to|до|から|에서|[-=]?>|[→⇒➡]) ?$|เหลือ|\b(?:now|reduced|dropped)\b|теперь|стал[ао]|降[价價]?[到至]/;

export const RENTAL_REGEX =
  /ให้เช่า|\b(?:for|to) (?:rent|lease|let)\b|сда[мюеё]|в аренду|貸地|借地|[出招]租|承包|流转|임대|전세/;
export const SALE_REGEX = /(?<!ไม่)ขาย|\b(?<!not for )(?:sale|sell\w*)\b|прода|[売售卖賣]|매매|매도/;

/** The message says that the price is not known, so any amount in it is something else. */
export const UNKNOWN_PRICE_REGEX = joinRegexes([
  /ยังไม่\S{0,12}ราคา|ราคา\S{0,8} ?(?:เดี๋ยว|ยังไม่(?!รวม))/,
  /\bno (?:word on )?price\b|\bprice (?:is )?(?:tb[acd]|on request|unknown)|\bpoa\b/,
  /цен[уа] (?:уточн|пока не|по запросу)/,
  /価格[は:]?未定|[价價][格钱錢](?:待定|未定|[还還][没沒])|가격은? ?(?:미정|아직)/,
]);
