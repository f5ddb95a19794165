import type { Page } from '@playwright/test';

/** Describes the rows that Yoga, React Native's layout engine, lays out differently from a browser. */
export function findYogaDifferences(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isRow(element: Element): boolean {
      const { display, flexDirection } = getComputedStyle(element);
      return display === 'flex' && flexDirection === 'row';
    }

    function isGrowing(element: Element): boolean {
      return getComputedStyle(element).flexGrow !== '0';
    }

    function isShrinking(element: Element): boolean {
      return getComputedStyle(element).flexShrink !== '0';
    }

    function isContentSized(element: Element): boolean {
      const isAuto = (property: string) => String(element.computedStyleMap().get(property)) === 'auto';
      const parent = element.parentElement;
      if (!parent || element.id === 'root' || !isAuto('width')) return false;
      const { position, alignSelf } = getComputedStyle(element);
      const { alignItems, flexWrap, overflowX } = getComputedStyle(parent);
      if (position === 'absolute') return isAuto('left') || isAuto('right');
      // A horizontal scroll view offers its content no width to take.
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (isRow(parent)) return isAuto('flex-basis') && (flexWrap === 'wrap' || !isGrowing(element));
      const isStretched = ['stretch', 'normal'].includes(alignSelf === 'auto' ? alignItems : alignSelf);
      return !isStretched || isContentSized(parent);
    }

    /** React Native turns on Yoga's `StretchFlexBasis` erratum. */
    function isStretchedByChild(row: Element): boolean {
      return [...row.children].some(isGrowing) && isContentSized(row);
    }

    /** Yoga gives the only flexible child a basis of 0 if it both grows and shrinks. Use `maxWidth` to shrink it. */
    function isUnableToWrap(row: Element): boolean {
      if (getComputedStyle(row).flexWrap !== 'wrap' || row.children.length < 2) return false;
      const [child, ...otherChildren] = [...row.children].filter((item) => isGrowing(item) || isShrinking(item));
      if (!child || otherChildren.length > 0) return false;
      return isGrowing(child) && isShrinking(child) && getComputedStyle(child).flexBasis !== '0%';
    }

    return [...document.querySelectorAll('#root *:not(.cm-editor *, .xterm *)')]
      .filter((element) => element.clientWidth > 0 && isRow(element))
      .flatMap((row) => {
        const name = row.ariaLabel ?? row.textContent;
        if (isStretchedByChild(row)) return `"${name}" takes all available width on a phone`;
        return isUnableToWrap(row) ? `"${name}" does not wrap on a phone` : [];
      });
  });
}
