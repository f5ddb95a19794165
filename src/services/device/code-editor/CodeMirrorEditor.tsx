import { memo, type ReactElement, useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import type { CodeEditorProps } from '../../CodeEditor';
import { WEB_VIEW_PROPS } from '../dom/webViewProps';
import EditorPage from './EditorPage';
import { EditorPageClient } from './EditorPageClient';

/** Expo sends every prop to the page again on each render. */
const MemoizedEditorPage = memo(EditorPage);

export function CodeMirrorEditor({ ref, options, ...state }: CodeEditorProps): ReactElement {
  const [client] = useState(() => new EditorPageClient(state));
  const { document, errorRange } = state;

  useImperativeHandle(ref, () => client, [client]);
  useLayoutEffect(() => client.setState(state));
  useEffect(() => client.openDocument(), [client, document.id]);
  useEffect(() => client.markError(), [client, document.id, errorRange]);

  return <MemoizedEditorPage {...client.pageProps} options={options} dom={WEB_VIEW_PROPS} />;
}
