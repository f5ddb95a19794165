import type { CDPSession, Page } from '@playwright/test';
import { WINDOW_SIZES } from '../../setup/windowSizes';

const SAFE_AREA_INSETS = {
  phone: { top: 47, right: 0, bottom: 34, left: 0 },
  narrow: { top: 20, right: 0, bottom: 0, left: 0 },
  landscape: { top: 0, right: 47, bottom: 21, left: 47 },
  tablet: { top: 24, right: 0, bottom: 20, left: 0 },
};

export interface Display {
  window: keyof typeof WINDOW_SIZES;
  colorScheme: 'light' | 'dark';
  fontScale: number;
  languageTag: string;
}

export const DEFAULT_DISPLAY: Display = { window: 'phone', colorScheme: 'light', fontScale: 1, languageTag: 'en-US' };

/** Changes the simulated device under the running app. A page load resets the font scale and the language. */
export async function applyDisplay(page: Page, session: CDPSession, display: Display): Promise<void> {
  await page.emulateMedia({ colorScheme: display.colorScheme });
  await page.setViewportSize(WINDOW_SIZES[display.window]);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS[display.window] });
  await page.evaluate(({ fontScale, languageTag }) => {
    document.documentElement.style.fontSize = `${fontScale * 100}%`;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    if (navigator.languages[0] === languageTag) return;
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, display);
}
