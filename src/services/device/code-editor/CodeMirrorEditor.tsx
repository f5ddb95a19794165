import type { DOMProps } from 'expo/dom';
import { memo, type ReactElement, useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import type { CodeEditorProps } from '../../CodeEditor';
import EditorPage from './EditorPage';
import { EditorPageClient } from './EditorPageClient';

/** Expo sends every prop to the page again on each render. */
const MemoizedEditorPage = memo(EditorPage);

/** CodeMirror scrolls its own content, so the web view must neither scroll nor inset the page. */
const WEB_VIEW_PROPS: DOMProps = {
  style: { flex: 1 },
  scrollEnabled: false,
  bounces: false,
  hideKeyboardAccessoryView: true,
  automaticallyAdjustContentInsets: false,
  contentInsetAdjustmentBehavior: 'never',
};

export function CodeMirrorEditor({ ref, options, ...state }: CodeEditorProps): ReactElement {
  const [client] = useState(() => new EditorPageClient(state));
  const { document, errorRange } = state;

  useImperativeHandle(ref, () => client, [client]);
  useLayoutEffect(() => client.setState(state));
  useEffect(() => client.openDocument(), [client, document.id]);
  useEffect(() => client.markError(), [client, document.id, errorRange]);

  return <MemoizedEditorPage {...client.pageProps} options={options} dom={WEB_VIEW_PROPS} />;
}
