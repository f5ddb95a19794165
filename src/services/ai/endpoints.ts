import type { RemoteProviderType } from '../AiClient';
import { findUrlProblem, type UrlProblem } from './findUrlProblem';

export type EndpointProblem = UrlProblem | 'queryInEndpoint';

/** A query is refused because it often holds a key, and an endpoint is stored outside the keychain. */
export function findEndpointProblem(endpoint: string, type: RemoteProviderType): EndpointProblem | null {
  const problem = findUrlProblem(endpoint, { allowsLocalHttp: type === 'server' });
  return problem ?? (/[?#]/.test(endpoint) ? 'queryInEndpoint' : null);
}

/** Returns the base URL of a valid endpoint, which may have been entered with the request's own path. */
export function normalizeEndpoint(endpoint: string): string {
  const { origin, pathname } = new URL(endpoint);
  return origin + pathname.replace(/(\/chat\/completions)?\/*$/, '');
}

export function getEndpointHost(endpoint: string): string {
  return new URL(endpoint).host;
}
