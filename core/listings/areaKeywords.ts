import { joinRegexes } from './joinRegexes';

/** The label of a length, a bound, a part of the plot, another plot, an address or a date. */
export const OTHER_AREA_LABEL_REGEX = joinRegexes([
  /(?:หมู่|ซอย|(?:หมู่|วัน|เลข)ที่|\b(?:route|highway|soi|moo))$/,
  /(?:กว้าง|ลึก|ยาว|เริ่ม(?:ต้น)?(?:ที่)?|ตั้งแต่|ขั้นต่ำ|ไม่เกิน|เกือบ|(?<!บอ)กว่า|ไม่ถึง)(?:ประมาณ)?$/,
  /(?:(?:บ่อ|สระ)(?:น้ำ|ปลา)?(?:ขนาด)?|ปลูก[ก-์]*)$|แปลงข้าง|ข้าง ?ๆ|ข้างเคียง|(?:แปลง|ล็อ[กค])ละ$/,
  /\b(?:from|up to|over|under|than|at least|minimum|nearly|almost|starting at|half an?)$/,
  /\b(?:next to|adjacent|adjoin\w*|border\w*|overlook\w*|neighbou?r\w*|backs|surrounded)\b/,
  /(?:^| )(?:от|до|по|более|больше|менее|почти|пруд)$|соседн|рядом [а-я]+$/,
  /(?:私道|セットバック|隣地|最低|至少|超[过過]|不到|将近|將近|隔壁|[鱼魚池]塘|持分).{0,5}$/,
  /(?:지분|최소|옆 ?(?:땅|필지)).{0,3}$/,
]);

export const OTHER_AREA_SUFFIX_REGEX =
  /^ (?:of )?(?:(?!with|and|near|by|on|in|at)[a-z]+ )?(?:lake|pond|park|reserve|minimum|each)\b(?! ?(?:front|view|lot))/;

export const BUILDING_LABEL_REGEX = joinRegexes([
  /บ้าน|ใช้สอย|อาคาร|โกดัง|โรง|ห้อง|ปลูกสร้าง/,
  /\b(?:\w*house|home|villa|cabin|barn|shed|shop|garage|bungalow|cottage|buil[dt]\w*|floor|living|interior)\b/,
  /дом|бан[яие]|коттедж|гараж|вилл|строени|постройк|склад|жил[ао]/,
  /建物|延べ?床|床面積|建[築筑]面[積积]|建面|建坪|古家|家屋|倉庫|[仓倉][库庫]|房|[别別]墅|[农農]舍|室[内內]|屋/,
  /건물|건평|연면적|건축 ?면적|주택(?! ?[부용]?지(?![하상]))|창고|농막|전용|집/,
]);

export const BUILDING_SUFFIX_REGEX = joinRegexes([
  /^ (?:of )?(?:(?!with|and|for|plus)[a-z-]+ )?(?:\w*house|home|villa|cabin|barn|shed|shop|garage|bungalow|cottage|building|living|floor)\b(?! (?:lot|plot|site|land))/,
  /^[の的]?(?:建物|古家|家|倉庫|[厂廠]?房|[别別]墅|[农農]舍|[仓倉][库庫])/,
  /^(?:짜리)? ?(?:건물|주택|창고|농막|집)(?! ?(?:[부용]?지|\d))/,
]);

export const LAND_LABEL_REGEX =
  /ที่ดิน|เนื้อที่|\b(?:land|lot|plot|block|site|on)\b|участ|земл|地|대지|토지|부지|[택용]지|땅/;

/** In a message with one of these, a size in a floor-area unit needs a land label. */
export const DWELLING_REGEX =
  /คอนโด|ห้องนอน|\b(?:condo|apartment|studio|bed(?:room)?s?)\b|квартир|マンション|ldk|公寓|[室房].[厅廳]|아파트|오피스텔/;

/** In a Thai message without one of these, "งาน" means a job or an event. */
export const THAI_LISTING_REGEX = /ไร่|ที่ดิน|(?:^|\s|เนื้อ|พื้น|มี)ที่|แปลง|โฉนด|ขนาด|ขาย|ราคา|บาท|ล้าน|แสน/;

/** A count of two or more plots. The area and the price may then be of one plot or of all. */
export const PLOT_COUNT_REGEX =
  /(?<![\d.,-])(?:[2-9]|[1-9]\d) ?(?:แปลง(?!นี้)|ล็อ[กค]|lots\b|plots|parcels|участк(?:а|ов)|区画)/;

export const APPROXIMATION_REGEX = /(?:[~≈約约약]|about|approx\.?|around|roughly|ประมาณ|около) ?$/;
