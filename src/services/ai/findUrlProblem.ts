export type UrlProblem = 'invalidUrl' | 'credentialsInUrl' | 'httpsRequired' | 'httpNotLocal';

/** Matches the host names that `URL` produces, which has already rewritten every IP address in its canonical form. */
const LOCAL_HOST_PATTERNS = [
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[(::1|(f[cd][\da-f]{2}|fe[89ab][\da-f]):[\da-f:]*)\]$/,
  // The only names for which iOS allows HTTP under `NSAllowsLocalNetworking`.
  /^[a-z][a-z\d-]*$/,
  /\.local$/,
];

export function parseUrl(text: string): URL | null {
  if (!/^https?:\/\/[^\s\\]+$/i.test(text)) return null;
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export function findUrlProblem(text: string, { allowsLocalHttp }: { allowsLocalHttp: boolean }): UrlProblem | null {
  const url = parseUrl(text);
  if (!url) return 'invalidUrl';
  if (url.username !== '' || url.password !== '') return 'credentialsInUrl';
  if (url.protocol === 'https:') return null;
  if (!allowsLocalHttp) return 'httpsRequired';
  return LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(url.hostname)) ? null : 'httpNotLocal';
}
