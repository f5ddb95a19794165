import { useContextBridge } from 'its-fine';
import { type ReactNode, useId, useLayoutEffect } from 'react';
import { dismissKeyboard } from './dismissKeyboard';
import { InertContext } from './InertView';
import { useSheetStack } from './sheet/SheetHost';
import { SheetPanel } from './sheet/SheetPanel';
import type { SheetProps } from './sheet/SheetProps';

function SheetPortal(props: SheetProps): null {
  const id = useId();
  const { showSheet, closeSheet } = useSheetStack();
  const ContextBridge = useContextBridge();

  useLayoutEffect(() => {
    // Otherwise the keyboard would keep typing into an input behind the sheet.
    dismissKeyboard();
    return () => closeSheet(id);
  }, [closeSheet, id]);

  useLayoutEffect(() => {
    showSheet(id, (presence) => (
      <ContextBridge>
        <InertContext value={presence.isInert}>
          <SheetPanel {...props} {...presence} />
        </InertContext>
      </ContextBridge>
    ));
  });

  return null;
}

/**
 * A bottom sheet, or a centered dialog in a wide window. Its content sees the React context of the component that
 * renders the sheet. It animates out both when `isOpen` turns false and when it is unmounted.
 */
export function Sheet({ isOpen = true, ...props }: SheetProps & { isOpen?: boolean }): ReactNode {
  return isOpen ? <SheetPortal {...props} /> : null;
}
