export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 6, input: 8, card: 12, pill: 16 } as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 56 } as const;

export const CARD_SHADOW = '0 1px 3px rgba(22, 32, 42, 0.1)';

export const PRESSED_OPACITY = 0.7;

export const FIELD_HEIGHT = 50;

/** A longer error or snackbar scrolls, so that it cannot fill the screen at large text sizes. */
export const MAX_MESSAGE_HEIGHT = 160;

export const MIN_TOUCH_TARGET = 48;

/** The style of a button that holds one icon. */
export const ROUND_TOUCH_TARGET = {
  alignItems: 'center',
  justifyContent: 'center',
  width: MIN_TOUCH_TARGET,
  height: MIN_TOUCH_TARGET,
  borderRadius: MIN_TOUCH_TARGET / 2,
} as const;

/** From this font scale, rows and button pairs stack. */
export const LARGE_TEXT_FONT_SCALE = 1.3;

/** From this font scale, one word can need the whole width of a narrow screen. */
export const EXTRA_LARGE_TEXT_FONT_SCALE = 2;

/** Header and tab text stops growing at this font scale. No other text is capped. */
export const MAX_NAVIGATION_FONT_SCALE = 1.3;
