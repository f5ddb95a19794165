import { FiberProvider } from 'its-fine';
import { memo, type ReactNode, use, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../../services/createRequiredContext';
import { InertContext, InertView } from '../InertView';

export interface SheetPresence {
  /** False while the sheet animates out. */
  isOpen: boolean;
  /** True while the sheet animates out, and under another sheet or the lock screen. */
  isInert: boolean;
  onExited: () => void;
}

type SheetRenderer = (presence: SheetPresence) => ReactNode;

interface SheetEntry {
  id: string;
  isOpen: boolean;
  render: SheetRenderer;
}

interface SheetStack {
  /** Puts a sheet on top of the stack, or updates the sheet that has `id`. */
  showSheet(id: string, render: SheetRenderer): void;
  /** Starts the exit animation. */
  closeSheet(id: string): void;
  removeSheet(id: string): void;
}

const [SheetStackContext, useSheetStack] = createRequiredContext<SheetStack>('SheetStackContext');
export { useSheetStack };

/** Memoized, because a sheet that is rendered inside another would otherwise update the stack without end. */
const SheetLayer = memo(function SheetLayer({ entry, isOnTop }: { entry: SheetEntry; isOnTop: boolean }) {
  const { removeSheet } = useSheetStack();
  const isInert = use(InertContext) || !isOnTop;
  return (
    <View aria-hidden={!isOnTop} collapsable={false} style={[StyleSheet.absoluteFill, !entry.isOpen && styles.closing]}>
      {entry.render({ isOpen: entry.isOpen, isInert, onExited: () => removeSheet(entry.id) })}
    </View>
  );
});

/**
 * Draws all sheets above `children`, in the app's own window. Native modals would not do: iOS presents only one from
 * a view controller, so a trust prompt, a document picker or a share sheet would fail while a sheet is open or closing.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const stack = useMemo<SheetStack>(
    () => ({
      showSheet(id, render) {
        const shownEntry = { id, render, isOpen: true };
        setEntries((current) =>
          current.some((entry) => entry.id === id)
            ? current.map((entry) => (entry.id === id ? shownEntry : entry))
            : [...current, shownEntry],
        );
      },
      closeSheet(id) {
        setEntries((current) => current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)));
      },
      removeSheet(id) {
        setEntries((current) => current.filter((entry) => entry.id !== id));
      },
    }),
    [],
  );
  const topEntry = entries.filter((entry) => entry.isOpen).at(-1);

  return (
    <FiberProvider>
      <SheetStackContext value={stack}>
        <InertView isInert={topEntry !== undefined} style={styles.content}>
          {children}
        </InertView>
        {entries.map((entry) => (
          <SheetLayer key={entry.id} entry={entry} isOnTop={entry === topEntry} />
        ))}
      </SheetStackContext>
    </FiberProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
