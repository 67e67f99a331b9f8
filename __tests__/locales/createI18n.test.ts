import { createI18n } from '@/locales/createI18n';

it.each([
  ['ru', 1, '1 участок'],
  ['ru', 2, '2 участка'],
  ['ru', 5, '5 участков'],
  ['ru', 11, '11 участков'],
  ['ru', 21, '21 участок'],
  ['ru', 2000, '2\u00a0000 участков'],
  ['en', 1, '1 plot'],
  ['en', 2000, '2,000 plots'],
  ['th', 1, '1 แปลง'],
  ['zh-Hans', 1, '1个地块'],
  ['zh-Hant', 1, '1筆土地'],
  ['ja', 1, '土地1件'],
  ['ko', 1, '토지 1곳'],
])('selects the %s plural form for %d: %s', (language, count, expectedText) => {
  expect(createI18n(language).t('plotList.plotCount', { count })).toBe(expectedText);
});

it('does not evaluate the translations of another language', () => {
  const evaluateThaiTranslations = jest.fn();

  jest.isolateModules(() => {
    jest.doMock('@/locales/th.json', evaluateThaiTranslations);
    jest.requireActual('@/locales/createI18n').createI18n('ja');
  });
  jest.dontMock('@/locales/th.json');

  expect(evaluateThaiTranslations).not.toHaveBeenCalled();
});

it('falls back to English for a missing key', () => {
  jest.doMock('@/locales/ko.json', () => ({}));
  const { t } = createI18n('ko');
  jest.dontMock('@/locales/ko.json');

  expect(t('actions.save')).toBe('Save');
});
