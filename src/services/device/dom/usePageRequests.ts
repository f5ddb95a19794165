import { type DOMImperativeFactory, useDOMImperativeHandle } from 'expo/dom';
import type { Ref, RefObject } from 'react';

export interface PageHandle extends DOMImperativeFactory {
  /** Takes a request as JSON text. */
  handleRequest: DOMImperativeFactory[string];
}

/**
 * Passes the native side's requests to the page's controller. Call it before the effect that emits `ready`, so that
 * the native side knows the method when it receives that event.
 */
export function usePageRequests<Request>(
  ref: Ref<PageHandle>,
  controllerRef: RefObject<{ handleRequest(request: Request): unknown } | null>,
): void {
  useDOMImperativeHandle(
    ref,
    () => ({ handleRequest: (json) => void controllerRef.current?.handleRequest(JSON.parse(String(json)) as Request) }),
    [],
  );
}
