export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { badge: 8, row: 12, card: 14, modal: 20, pill: 999 };

/** Lays out an icon, texts and controls side by side. */
export const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
} as const;

export const SCREEN_GUTTER = SPACING.lg;
export const MAX_CONTENT_WIDTH = 720;
export const MIN_TOUCH_SIZE = 48;
export const BUTTON_HEIGHT = 56;
export const ICON_SIZE = 22;
export const SMALL_ICON_SIZE = 16;
export const ANIMATION_DURATION_MS = 160;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;

/** The font scale limit for text that can neither wrap nor scroll. */
export const MAX_FIXED_FONT_SCALE = 1.3;

/** How long touches are ignored when the screen changes or a modal opens. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** How long a closing modal stays mounted. Its action is delayed as long. */
export const MODAL_CLOSE_DELAY_MS = 200;
