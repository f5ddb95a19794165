import type { TerminalViewHandle, TerminalViewProps } from '../../TerminalView';
import type { PageHandle } from '../dom/usePageRequests';
import type { PageCall, PageEvent, PageRequest } from './pageMessages';

type Listeners = Omit<TerminalViewProps, 'appearance'>;

/** The native end of the terminal's page, which reloads whenever the system ends its process. */
export class TerminalPageClient {
  readonly pageProps = {
    ref: { current: null as PageHandle | null },
    onEvent: (event: PageEvent): void => this.handleEvent(event),
  };
  private listeners: Listeners;
  private lastRequestId = 0;
  private readonly resolvers = new Map<number, (result: unknown) => void>();

  constructor(listeners: Listeners) {
    this.listeners = listeners;
  }

  setListeners(listeners: Listeners): void {
    this.listeners = listeners;
  }

  /** Resolves null for each request that the page has not answered. */
  cancelRequests(): void {
    for (const resolve of this.resolvers.values()) resolve(null);
    this.resolvers.clear();
  }

  private sendRequest(request: PageRequest): void {
    this.pageProps.ref.current?.handleRequest(JSON.stringify(request));
  }

  private requestResult<Result>(call: PageCall): Promise<Result | null> {
    return new Promise((resolve) => {
      const id = ++this.lastRequestId;
      this.resolvers.set(id, (result) => resolve(result as Result | null));
      this.sendRequest({ ...call, id });
    });
  }

  private createHandle(): TerminalViewHandle {
    return {
      write: (segment) => this.requestResult({ type: 'write', segment }),
      createSnapshot: () => this.requestResult({ type: 'createSnapshot' }),
      readText: (scope) => this.requestResult({ type: 'readText', scope }),
      findText: (query, direction) => this.requestResult({ type: 'findText', query, direction }),
      tapPoint: (point) => this.requestResult({ type: 'tapPoint', point }),
      scrollBy: (motion) => this.sendRequest({ type: 'scrollBy', motion }),
      scrollToBottom: () => this.sendRequest({ type: 'scrollToBottom' }),
    };
  }

  private handleEvent(event: PageEvent): void {
    switch (event.type) {
      case 'ready':
        this.cancelRequests();
        return this.listeners.onReady(this.createHandle());
      case 'measured':
        return this.listeners.onMeasure(event.size);
      case 'input':
        return this.listeners.onInput(event.text);
      case 'response':
        this.resolvers.get(event.id)?.(event.result);
        this.resolvers.delete(event.id);
    }
  }
}
