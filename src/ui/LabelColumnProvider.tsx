import { createContext, type ReactNode, use, useCallback, useEffect, useId, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LabelColumn {
  columnWidth: number;
  setLabelWidth: (labelId: string, width: number) => void;
}

const LabelColumnContext = createContext<LabelColumn>({ columnWidth: 0, setLabelWidth: () => undefined });

/** Gives the labels inside it the width of the widest one, so that their inputs line up in every language. */
export function LabelColumnProvider({ children }: { children: ReactNode }): ReactNode {
  const [labelWidths, setLabelWidths] = useState<Record<string, number>>({});
  const setLabelWidth = useCallback((labelId: string, width: number) => {
    setLabelWidths((widths) => ({ ...widths, [labelId]: width }));
  }, []);
  const columnWidth = Math.max(0, ...Object.values(labelWidths));
  const column = useMemo(() => ({ columnWidth, setLabelWidth }), [columnWidth, setLabelWidth]);
  return <LabelColumnContext value={column}>{children}</LabelColumnContext>;
}

/** `handleLabelLayout` belongs on a view that is as wide as its text, not on the one that takes `columnWidth`. */
export function useLabelColumn(): { columnWidth: number; handleLabelLayout: (event: LayoutChangeEvent) => void } {
  const { columnWidth, setLabelWidth } = use(LabelColumnContext);
  const labelId = useId();
  useEffect(() => () => setLabelWidth(labelId, 0), [labelId, setLabelWidth]);
  return {
    columnWidth,
    handleLabelLayout: ({ nativeEvent }) => setLabelWidth(labelId, Math.ceil(nativeEvent.layout.width)),
  };
}
