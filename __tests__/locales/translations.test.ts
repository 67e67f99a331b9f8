import { parseNumberInput } from '@/core/numbers/parseNumberInput';
import { LANGUAGES } from '@/core/settings/settings';
import { loadTranslations } from '@/locales/loadTranslations';

const PLURAL_SUFFIX_REGEX = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = {
  th: ['other'],
  en: ['one', 'other'],
  'zh-Hans': ['other'],
  'zh-Hant': ['other'],
  ru: ['one', 'few', 'many', 'other'],
  ja: ['other'],
  ko: ['other'],
};
const ENGLISH_MESSAGES = loadMessages('en');

function listEntries(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, [...path, key]));
}

/** Returns the messages by full key, such as `calendar.months.0`. */
function loadMessages(language) {
  return Object.fromEntries(listEntries(loadTranslations(language)));
}

function getEnglishMessage(key) {
  return ENGLISH_MESSAGES[key.replace(PLURAL_SUFFIX_REGEX, '_other')];
}

function listPlaceholders(message) {
  return (message.match(/{{.*?}}/g) ?? []).sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const messages = loadMessages(language);
  const keys = Object.keys(messages);

  it('has the English keys, with exactly its own plural forms', () => {
    const expectedKeys = Object.keys(ENGLISH_MESSAGES).flatMap((key) =>
      PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX_REGEX, `_${form}`)),
    );

    expect(new Set(keys)).toEqual(new Set(expectedKeys));
  });

  it('has the English placeholders in every message', () => {
    const expectedPlaceholders = keys.map((key) => [key, listPlaceholders(getEnglishMessage(key))]);

    expect(keys.map((key) => [key, listPlaceholders(messages[key])])).toEqual(expectedPlaceholders);
  });

  it('has no empty message', () => {
    expect(keys.filter((key) => messages[key].trim() === '')).toEqual([]);
  });

  it('quotes the label of the backup row in the error that refers to it', () => {
    expect(messages['backup.error.notBackup']).toContain(messages['backup.save']);
  });
});

describe.each([
  ['th', ['1,500,000', '1.5 ล้าน']],
  ['en', ['1,500,000', '1.5M']],
  ['zh-Hans', ['1,500,000', '150万']],
  ['zh-Hant', ['1,500,000', '150萬']],
  ['ru', ['1\u00a0500\u00a0000', '1,5\u00a0млн']],
  ['ja', ['1,500,000', '150万']],
  ['ko', ['1,500,000', '150만']],
])('the price error in %s', (language, examples) => {
  it.each(examples)('suggests %s, which is valid input', (example) => {
    expect(loadMessages(language)['plotEdit.priceError.invalid']).toContain(example);
    expect(parseNumberInput(example, language)).toBe(1_500_000);
  });
});
