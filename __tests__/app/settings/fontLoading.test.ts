import { loadAsync } from 'expo-font';

import { renderApp } from '../../support/renderApp';
import { renderSettings } from '../../support/renderSettings';
import { selectOption } from '../../support/userActions';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  loadAsync: jest.fn(async () => {}),
}));

function listLoadedFamilies() {
  return loadAsync.mock.calls
    .flatMap(([assets]) => Object.keys(assets))
    .filter((family) => family.startsWith('Noto'));
}

beforeEach(() => {
  loadAsync.mockClear();
});

it.each([
  ['en-TH', ['NotoSans', 'NotoSansBold']],
  ['ru-RU', ['NotoSans', 'NotoSansBold']],
  ['th-TH', ['NotoSansThai', 'NotoSansThaiBold']],
  ['zh-CN', ['NotoSansSC']],
  ['zh-TW', ['NotoSansTC']],
  ['ja-JP', ['NotoSansJP']],
  ['ko-KR', ['NotoSansKR']],
])('starts in %s with only %j', async (locale, expectedFamilies) => {
  await renderApp({ locale });

  expect(listLoadedFamilies()).toEqual(expectedFamilies);
});

it('loads the font of another language when that language is chosen', async () => {
  await renderSettings();

  await selectOption('Language', '日本語');

  expect(listLoadedFamilies()).toEqual(['NotoSans', 'NotoSansBold', 'NotoSansJP']);
});
