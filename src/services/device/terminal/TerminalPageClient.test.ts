import type { TerminalViewHandle } from '../../TerminalView';
import { TerminalPageClient } from './TerminalPageClient';

function loadPage() {
  const views: TerminalViewHandle[] = [];
  const client = new TerminalPageClient({ onReady: (view) => views.push(view), onMeasure() {}, onInput() {} });
  client.pageProps.ref.current = { handleRequest() {} };
  client.pageProps.onEvent({ type: 'ready' });
  return { views, emitEvent: client.pageProps.onEvent };
}

test('a response resolves the request with its id', async () => {
  const { views, emitEvent } = loadPage();
  const results = Promise.all([views[0]?.readText('all'), views[0]?.readText('viewport')]);

  emitEvent({ type: 'response', id: 2, result: 'second' });
  emitEvent({ type: 'response', id: 1, result: 'first' });

  expect(await results).toEqual(['first', 'second']);
});

test('a reload resolves unanswered requests with null', async () => {
  const { views, emitEvent } = loadPage();
  const result = views[0]?.createSnapshot();

  emitEvent({ type: 'ready' });

  expect(await result).toBeNull();
});

test('a reload gives a new handle', () => {
  const { views, emitEvent } = loadPage();

  emitEvent({ type: 'ready' });

  expect(new Set(views).size).toBe(2);
});
