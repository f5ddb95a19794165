import type { Page } from '@playwright/test';

/** Describes each text and control that leaves the window sideways, and each text that is cut off without an ellipsis. */
export function findOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 1;

    function hasOwnText(element: Element): boolean {
      return Array.from(element.childNodes).some((node) => node.nodeType === Node.TEXT_NODE && node.nodeValue?.trim());
    }

    /** True inside a horizontal scroll view or a canvas that the user pans. */
    function canMoveSideways(element: Element | null): boolean {
      if (!element) return false;
      const { overflowX, flexDirection, touchAction, transform } = getComputedStyle(element);
      const matrix = new DOMMatrix(transform);
      const isPanned = matrix.e !== 0 || matrix.a !== 1;
      const isScrollable = overflowX === 'auto' || overflowX === 'scroll';
      // How React Native for Web renders a horizontal scroll view that only code scrolls, such as the grid's header.
      const isScrolledByCode = overflowX === 'hidden' && touchAction === 'none' && flexDirection === 'row';
      return isPanned || isScrollable || isScrolledByCode || canMoveSideways(element.parentElement);
    }

    function isOverflowing(element: Element): boolean {
      const { display, textOverflow } = getComputedStyle(element);
      const { left, right, width } = element.getBoundingClientRect();
      if (display === 'inline' || width <= TOLERANCE) return false;
      const isCutOff = hasOwnText(element) && textOverflow !== 'ellipsis' && element.scrollWidth > width + TOLERANCE;
      return isCutOff || left < -TOLERANCE || right > window.innerWidth + TOLERANCE;
    }

    return Array.from(document.querySelectorAll('#root *'))
      .filter((element) => hasOwnText(element) || element.matches('button, input, textarea, [tabindex="0"]'))
      .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
      .filter((element) => !element.closest('svg, [aria-hidden="true"]'))
      .filter((element) => isOverflowing(element) && !canMoveSideways(element))
      .map((element) => `horizontal overflow: ${(element.ariaLabel ?? element.textContent).slice(0, 80)}`);
  });
}
