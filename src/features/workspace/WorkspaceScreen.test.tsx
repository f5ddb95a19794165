import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';
import { createSqliteDatabase } from '../../../test/setup/createSqliteDatabase';
import { createTestServices } from '../../../test/setup/createTestServices';
import { waitForCellText } from '../../../test/setup/data-grid/dataGridScreens';
import { runEditorText } from '../../../test/setup/editor/editorScreen';
import { pressAndroidBack } from '../../../test/setup/pressAndroidBack';
import { pressButtons } from '../../../test/setup/pressButtons';
import { renderApp } from '../../../test/setup/renderApp';
import { renderWorkspace } from '../../../test/setup/renderWorkspace';
import type { TestProfileOptions } from '../../../test/setup/saveTestProfile';
import { listStructureTexts, openDiagram, openStructure } from '../../../test/setup/schema/schemaScreens';
import { storeTestProfile } from '../../../test/setup/sessions/storeTestProfile';
import { setWindowSize } from '../../../test/setup/setWindowSize';
import { WINDOW_SIZES } from '../../../test/setup/windowSizes';
import { createStores } from '../../storage/createStores';
import { SectionedList } from '../../ui/SectionedList';

const GROUPS = "user's-group";
const GROUPS_DDL = [
  `CREATE TABLE "${GROUPS}" ("index" INTEGER PRIMARY KEY, "名前" TEXT)`,
  `CREATE INDEX "by-name" ON "${GROUPS}" ("名前")`,
  `CREATE TRIGGER audit AFTER UPDATE OF "名前" ON "${GROUPS}" BEGIN SELECT 1; END`,
];

async function openWorkspace(options?: TestProfileOptions) {
  const database = await createSqliteDatabase();
  await database.runSql(
    ...GROUPS_DDL,
    `INSERT INTO "${GROUPS}" VALUES (1, 'a')`,
    `CREATE TABLE members (group_id INTEGER REFERENCES "${GROUPS}" ON DELETE CASCADE)`,
    'CREATE TABLE notes (body TEXT)',
  );
  const app = await renderWorkspace(database, options);
  await screen.findByRole('button', { name: GROUPS });
  return app;
}

/** Android's Back, or the iOS back swipe on a screen that intercepts it. */
async function goBack(): Promise<void> {
  if (Platform.OS === 'android') return pressAndroidBack();
  const [workspaceScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  await fireEventAsync(workspaceScreen!, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

describe('frame', () => {
  test('the header shows the status, the environment and the read-only mark', async () => {
    await openWorkspace({ environment: 'production', isReadOnly: true });

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText('Production')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Read-only' })).toBeOnTheScreen();
  });

  test('the connection details put an IPv6 host in brackets', async () => {
    const services = createTestServices();
    await storeTestProfile(createStores(services), 'postgresql', { host: '::1', password: 's3cret' });
    // The session waits for its password, so it opens no socket.
    jest.spyOn(services.secretStore, 'getSecret').mockReturnValue(new Promise(() => {}));
    const { user } = await renderApp(services);

    await pressButtons(user, 'Test', 'Connection details');

    expect(screen.getByText('[::1]:5432')).toBeOnTheScreen();
  });

  test('the object list takes a tap while the keyboard is open', async () => {
    await openWorkspace();

    expect(screen.UNSAFE_getByType(SectionedList).findByType(ScrollView).props.keyboardShouldPersistTaps).toBe(
      'handled',
    );
  });

  test('going back from a table shows the object list', async () => {
    const { user } = await openWorkspace();
    await pressButtons(user, GROUPS);
    await waitForCellText(0, '名前', 'a');

    await goBack();

    expect(screen.getByRole('button', { name: 'notes' })).toBeOnTheScreen();
  });

  test.each([
    ['Stay', 'SQL'],
    ['Roll back and leave', 'Connections'],
  ])('going back in a transaction and choosing %s shows %s', async (answer, expectedHeading) => {
    const { user } = await openWorkspace();
    await user.press(screen.getByRole('tab', { name: 'SQL' }));
    await runEditorText(user, 'BEGIN');

    await goBack();
    await pressButtons(user, answer);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('a wide window shows the object list beside the open table', async () => {
    setWindowSize(WINDOW_SIZES.tablet);
    const { user } = await openWorkspace();

    await pressButtons(user, GROUPS);

    await waitForCellText(0, '名前', 'a');
    expect(screen.getByRole('button', { name: GROUPS })).toBeSelected();
  });

  test('choosing a table in the sidebar stays on the Structure tab', async () => {
    setWindowSize(WINDOW_SIZES.tablet);
    const { user } = await openWorkspace();

    await openStructure(user, 'notes');

    expect(screen.getByRole('tab', { name: 'Structure' })).toBeSelected();
  });

  test('a sheet that a header action opened stays open when the sidebar appears', async () => {
    const { user } = await openWorkspace();
    await user.press(screen.getByRole('tab', { name: 'SQL' }));
    await pressButtons(user, 'History');

    await act(async () => setWindowSize(WINDOW_SIZES.tablet));

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });
});

describe('Structure tab', () => {
  test('lists the columns, index and trigger of a table whose names need quoting', async () => {
    const { user } = await openWorkspace();

    await openStructure(user, GROUPS);
    await screen.findByRole('button', { name: 'audit' });

    expect(listStructureTexts()).toEqual([
      ...['Columns', '2', 'index', 'INTEGER', 'Not null · identity', '名前', 'TEXT', 'Nullable'],
      ...['Indexes', '1', 'by-name', '名前'],
      ...['Referenced by', '1', 'members.group_id → index', 'On delete cascade'],
      ...['Triggers', '1', 'audit', 'AFTER UPDATE OF "名前"'],
    ]);
  });

  test('a foreign key leads to the other table', async () => {
    const { user } = await openWorkspace();
    await openStructure(user, 'members');

    await pressButtons(user, `group_id → ${GROUPS}.index`);

    expect(await screen.findByRole('button', { name: 'audit' })).toBeOnTheScreen();
  });

  test('Copy puts the DDL on the clipboard', async () => {
    const { user, services } = await openWorkspace();
    await openStructure(user, GROUPS);

    await pressButtons(user, 'Show DDL', 'Copy');

    expect(await services.clipboard.getText()).toBe(`${GROUPS_DDL.join(';\n\n')};`);
  });
});

describe('ER tab', () => {
  test('tapping a table opens its rows', async () => {
    const { user } = await openWorkspace();
    await openDiagram(user);

    await pressButtons(user, GROUPS);

    await waitForCellText(0, '名前', 'a');
    expect(screen.getByRole('tab', { name: 'Data' })).toBeSelected();
  });

  test('a long press keeps only the table and its neighbors', async () => {
    const { user } = await openWorkspace();
    await openDiagram(user);

    await user.longPress(screen.getByRole('button', { name: 'members' }));

    expect(await screen.findByRole('button', { name: GROUPS })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'notes' })).toBeNull();
  });
});
