import { TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';

export const MAIN_KEYS = [
  'Escape',
  'hasCtrl',
  'hasAlt',
  'Tab',
  'ArrowLeft',
  'ArrowDown',
  'ArrowUp',
  'ArrowRight',
] as const;

/** The part of a row's padding that is outside the touch targets of its keys. */
const ROW_MARGIN = 6;

/** Returns the main keys that fit in one row beside the More key, each with a full touch target. */
export function getFirstSetKeys(rowWidth: number): readonly (typeof MAIN_KEYS)[number][] {
  const keyCount = Math.floor((rowWidth - ROW_MARGIN) / TOUCH_TARGET_SIZE) - 1;
  if (keyCount >= MAIN_KEYS.length) return MAIN_KEYS;
  const omittedKeys = keyCount === MAIN_KEYS.length - 1 ? ['hasAlt'] : ['ArrowLeft', 'ArrowRight'];
  return MAIN_KEYS.filter((key) => !omittedKeys.includes(key));
}
