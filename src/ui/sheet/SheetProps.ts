import type { ReactNode } from 'react';

export interface SheetProps {
  /** Names the sheet for screen readers, and is shown in its header. */
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** False for content that has its own heading. */
  hasHeader?: boolean;
  /** Adds a header button that dismisses the sheet: `cancel` and `close` at the start, `done` at the end. */
  closeButton?: 'cancel' | 'close' | 'done';
  leading?: ReactNode;
  actions?: ReactNode;
  /** Buttons that stay visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** `scroll` pads the content and fits the sheet to it. `fill` gives the full height to a list that scrolls itself. */
  layout?: 'scroll' | 'fill';
  /** False ignores a swipe, a press on the backdrop and Android's Back. */
  isDismissible?: boolean;
  /** Asks for confirmation before the sheet is dismissed. */
  hasUnsavedChanges?: boolean;
}
