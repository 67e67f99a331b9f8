import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

const MIN_TEXT_CONTRAST = 4.5;
const PAGE_BACKGROUNDS = ['background', 'surface'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  onSurface: [...PAGE_BACKGROUNDS, 'surfaceVariant', 'primaryContainer', 'successContainer'],
  onSurfaceVariant: [...PAGE_BACKGROUNDS, 'surfaceVariant', 'primaryContainer'],
  primary: [...PAGE_BACKGROUNDS, 'surfaceVariant', 'primaryContainer'],
  warning: [...PAGE_BACKGROUNDS, 'warningContainer'],
  success: [...PAGE_BACKGROUNDS, 'successContainer'],
  error: [...PAGE_BACKGROUNDS, 'errorContainer'],
  onPrimary: ['primary'],
  onError: ['error'],
};
const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** WCAG 2 relative luminance. A translucent colour is blended over white. */
function getLuminance(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255);
  const [linearRed, linearGreen, linearBlue] = [red, green, blue]
    .map((channel) => channel * alpha + 1 - alpha)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linearRed + 0.7152 * linearGreen + 0.0722 * linearBlue;
}

function getContrastRatio(textColor, backgroundColor) {
  const luminances = [getLuminance(textColor), getLuminance(backgroundColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures #767676 on white as 4.54:1', () => {
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS, DARK_COLORS],
  ['dark', DARK_COLORS, LIGHT_COLORS],
])('the %s theme', (_name, colors, inverseColors) => {
  it.each(TOKEN_PAIRS)('has legible %s text on %s', (text, background) => {
    const contrastRatio = getContrastRatio(colors[text], colors[background]);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('has legible snackbar text', () => {
    const contrastRatio = getContrastRatio(colors.surface, inverseColors.surface);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('has legible overlay text over a white photo', () => {
    const contrastRatio = getContrastRatio(colors.onOverlay, colors.overlay);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
