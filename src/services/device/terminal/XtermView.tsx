import { memo, type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import type { TerminalViewProps } from '../../TerminalView';
import { WEB_VIEW_PROPS } from '../dom/webViewProps';
import TerminalPage from './TerminalPage';
import { TerminalPageClient } from './TerminalPageClient';

/** Expo sends every prop to the page again on each render. */
const MemoizedTerminalPage = memo(TerminalPage);

export function XtermView({ appearance, ...listeners }: TerminalViewProps): ReactElement {
  const [client] = useState(() => new TerminalPageClient(listeners));

  useLayoutEffect(() => client.setListeners(listeners));
  useEffect(() => () => client.cancelRequests(), [client]);

  return <MemoizedTerminalPage {...client.pageProps} appearance={appearance} dom={WEB_VIEW_PROPS} />;
}
