import { waitFor } from '@testing-library/react-native';
import { openSqlTab, runEditorText } from '../setup/editor/editorScreen';
import { pressButtons } from '../setup/pressButtons';
import { renderApp } from '../setup/renderApp';

test('a result exported as CSV reaches the share sheet with quoted commas and empty fields for NULL', async () => {
  const { user, services } = await renderApp();
  await openSqlTab(user, 'Sample database');
  await runEditorText(user, "SELECT 'Lyon, France' AS city, NULL AS phone, 7 AS visits");

  await pressButtons(user, 'Export', 'Export 1 row');

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([
      { mimeType: 'text/csv', text: 'city,phone,visits\r\n"Lyon, France",,7\r\n' },
    ]),
  );
});
