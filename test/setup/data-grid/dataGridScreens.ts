import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSqliteDatabase } from '../createSqliteDatabase';
import { pressButtons } from '../pressButtons';
import { renderApp, type RenderedApp, type User } from '../renderApp';
import { renderWorkspace } from '../renderWorkspace';
import type { TestProfileOptions } from '../saveTestProfile';

export function getCell(rowIndex: number, columnName: string) {
  return screen.getByTestId(`cell-${rowIndex}-${columnName}`);
}

export async function waitForCellText(rowIndex: number, columnName: string, text: string): Promise<void> {
  await waitFor(() => expect(getCell(rowIndex, columnName)).toHaveTextContent(text));
}

async function selectTable(user: User, tableName: string): Promise<void> {
  await pressButtons(user, tableName);
  await screen.findByTestId('pager-range');
}

export async function openTable(user: User, profileName: string, tableName: string): Promise<void> {
  await pressButtons(user, profileName);
  await selectTable(user, tableName);
}

export async function renderSampleTable(tableName: string): Promise<RenderedApp> {
  const app = await renderApp();
  await openTable(app.user, 'Sample database', tableName);
  return app;
}

export async function renderSqliteTable(tableName: string, statements: string[], profileOptions?: TestProfileOptions) {
  const database = await createSqliteDatabase();
  await database.runSql(...statements);
  const app = await renderWorkspace(database, profileOptions);
  await selectTable(app.user, tableName);
  return { ...app, database };
}

export async function openCellEditor(user: User, rowIndex: number, columnName: string): Promise<void> {
  fireEvent.press(getCell(rowIndex, columnName));
  await pressButtons(user, `Edit ${columnName}`);
}

/** Queues `text`, or NULL, through the row sheet and the cell editor. */
export async function editCell(user: User, rowIndex: number, columnName: string, text: string | null): Promise<void> {
  await openCellEditor(user, rowIndex, columnName);
  if (text !== null) fireEvent.changeText(screen.getByLabelText(columnName), text);
  await pressButtons(user, text === null ? 'Set NULL' : 'Save', 'Done');
}
