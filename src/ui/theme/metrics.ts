export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 44;
export const LIST_ROW_HEIGHT = 48;
export const CARD_PADDING = 14;
export const SIDEBAR_WIDTH = 320;

/** The widest that a form or a paragraph gets. */
export const READABLE_WIDTH = 640;
/** Centers content at `READABLE_WIDTH`. */
export const READABLE_COLUMN = { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH } as const;

export const RADIUS = { badge: 6, control: 12, button: 14, card: 16, sheet: 24 } as const;

/** Returns the `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (TOUCH_TARGET_SIZE - size) / 2);
}
