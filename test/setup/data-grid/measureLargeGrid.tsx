import { fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DataGrid } from '../../../src/features/data-grid/grid/DataGrid';
import { getRowHeight } from '../../../src/features/data-grid/grid/gridLayout';
import type { GridRow } from '../../../src/features/data-grid/grid/GridRow';
import { I18nProvider } from '../../../src/i18n/I18nProvider';
import { ServicesContext } from '../../../src/services/ServicesContext';
import { ThemeProvider } from '../../../src/ui/theme/ThemeProvider';
import { createTestServices } from '../createTestServices';

const ROW_COUNT = 10_000;
const COLUMN_COUNT = 200;
const VIEWPORT = { width: 390, height: 528 };
/** The fitted width of a column whose cells have 10 characters. */
const COLUMN_WIDTH = 100;
const CELL_TEXT = '0123456789';

export interface GridMeasurement {
  mountedCellIds: string[];
  visibleCellCount: number;
  /** The number of rows in which a cell rendered again after an edit. */
  rerenderedRowCount: number;
}

/** An element that renders again gets a new props object. */
function getCellProps(): { testID: string }[] {
  return screen.getAllByTestId(/^cell-/).map((cell) => cell.props as { testID: string });
}

/** Renders 10,000 rows of 200 columns on a phone, scrolls to the middle and edits a cell there. */
export async function measureLargeGrid(): Promise<GridMeasurement> {
  const services = createTestServices();
  const columns = Array.from({ length: COLUMN_COUNT }, (_, index) => ({ name: `c${index}`, typeName: 'text' }));
  const rows: GridRow[] = Array.from({ length: ROW_COUNT }, () => ({ cells: columns.map(() => CELL_TEXT) }));
  const Providers = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <I18nProvider preference="en">
        <ThemeProvider preference="light">{children}</ThemeProvider>
      </I18nProvider>
    </ServicesContext>
  );
  await renderAsync(<DataGrid columns={columns} rows={rows} />, { wrapper: Providers });

  const contentOffset = { x: (COLUMN_COUNT / 2) * COLUMN_WIDTH, y: (ROW_COUNT / 2) * getRowHeight(1) };
  fireEvent(screen.getByTestId('data-grid-rows'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent.scroll(screen.getByTestId('data-grid-rows'), { nativeEvent: { contentOffset } });
  await fireEventAsync.scroll(screen.getByTestId('data-grid-columns'), { nativeEvent: { contentOffset } });
  const propsBeforeEdit = getCellProps();

  const editedRow = { cells: columns.map((_column, index) => (index === COLUMN_COUNT / 2 + 1 ? 'edited' : CELL_TEXT)) };
  const editedRows = rows.map((row, index) => (index === ROW_COUNT / 2 ? editedRow : { ...row }));
  await screen.rerenderAsync(<DataGrid columns={columns} rows={editedRows} />);
  const changedProps = getCellProps().filter((props) => !propsBeforeEdit.includes(props));

  return {
    mountedCellIds: propsBeforeEdit.map(({ testID }) => testID),
    visibleCellCount: Math.ceil(VIEWPORT.width / COLUMN_WIDTH) * Math.ceil(VIEWPORT.height / getRowHeight(1)),
    rerenderedRowCount: new Set(changedProps.map(({ testID }) => testID.split('-')[1])).size,
  };
}
