import type { Language } from '@/core/settings/settings';

/** Characters that only one language uses. The Han characters are the commonest in listings. */
const CHARACTERS_BY_LANGUAGE: [Language, RegExp][] = [
  ['th', /[ก-ฮ]/g],
  ['ru', /[а-я]/g],
  ['ko', /[가-힣]/g],
  ['ja', /[ぁ-ヺ円価売駅]/g],
  ['zh-Hans', /[价亩亿积块总卖这电话转让农宽临业门车约]/g],
  ['zh-Hant', /[價萬總賣這寬臺灣區號縣鄉權]/g],
];

/** Returns the language of the message, or `interfaceLanguage` if its script does not tell. */
export function detectMessageLanguage(text: string, interfaceLanguage: Language): Language {
  let detectedLanguage = /[a-z]{3}/.test(text) && !/[一-龥]/.test(text) ? 'en' : interfaceLanguage;
  let highestCount = 0;
  for (const [language, regex] of CHARACTERS_BY_LANGUAGE) {
    const characterCount = text.match(regex)?.length ?? 0;
    if (characterCount > highestCount) {
      detectedLanguage = language;
      highestCount = characterCount;
    }
  }
  return detectedLanguage;
}
