import { EditorPageClient } from './EditorPageClient';
import type { PageRequest } from './pageMessages';

function createState(text: string) {
  return {
    document: { id: 'a', text, selection: { start: 0, end: 0 } },
    errorRange: null,
    onChange: jest.fn(),
    onFocus: jest.fn(),
    onRunShortcut: jest.fn(),
    onContentHeightChange: jest.fn(),
  };
}

function createClient() {
  const client = new EditorPageClient(createState('SELECT 1'));
  const requests: PageRequest[] = [];
  function loadPage() {
    requests.length = 0;
    client.pageProps.ref.current = { handleRequest: (json) => requests.push(JSON.parse(String(json))) };
    client.pageProps.onEvent({ type: 'ready' });
  }
  return { client, requests, loadPage };
}

test('a command given before the page loads follows the document', () => {
  const { client, requests, loadPage } = createClient();

  client.executeCommand({ type: 'insert', text: ';' });
  loadPage();

  expect(requests.map((request) => request.type)).toEqual(['open', 'markError', 'insert']);
});

test('a reloaded page gets the latest text', () => {
  const { client, requests, loadPage } = createClient();
  loadPage();
  client.setState(createState('SELECT 12'));

  loadPage();

  expect(requests[0]).toMatchObject({ type: 'open', document: { text: 'SELECT 12' } });
});

test('a reload ends a pending format request', async () => {
  const { client, loadPage } = createClient();
  loadPage();
  const layouts = client.formatSql(['SELECT 1'], 'sqlite');

  loadPage();

  expect(await layouts).toEqual([]);
});

test('edits apply in order to the opened text', () => {
  const state = createState('');
  const { onEvent } = new EditorPageClient(state).pageProps;
  const change = { id: 'a', selection: { start: 0, end: 0 }, canUndo: true, canRedo: false };
  const edits = [
    { start: 0, end: 3, text: 'SELECT' },
    { start: 8, end: 8, text: '2' },
  ];
  onEvent({ type: 'opened', change: { ...change, text: 'sel 1;' } });

  onEvent({ type: 'changed', change, edits });

  expect(state.onChange).toHaveBeenLastCalledWith({ ...change, text: 'SELECT 12;' });
});
