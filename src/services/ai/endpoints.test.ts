import { findEndpointProblem, normalizeEndpoint } from './endpoints';

test.each([
  'localhost',
  '127.0.0.1',
  '10.1.2.3',
  '172.31.0.9',
  '192.168.1.20',
  'studio.local',
  'nas',
  '[::1]',
  '[fd12::1]',
])('an own server may use HTTP at %s', (host) => {
  expect(findEndpointProblem(`http://${host}:11434/v1`, 'server')).toBeNull();
});

test.each([
  ['http://example.com/v1', 'httpNotLocal'],
  ['http://203.0.113.7/v1', 'httpNotLocal'],
  ['http://172.32.0.1/v1', 'httpNotLocal'],
  ['http://3405803783/v1', 'httpNotLocal'],
  ['http://010.0.0.1/v1', 'httpNotLocal'],
  ['http://[2001:db8::1]/v1', 'httpNotLocal'],
  ['http://192.168.1.1.example.com/v1', 'httpNotLocal'],
  ['http://nas.local.example.com/v1', 'httpNotLocal'],
  ['http://192.168.1.1@example.com/v1', 'credentialsInUrl'],
  ['http://192.168.1.1\\@example.com/v1', 'invalidUrl'],
  ['https://example.com/v1?key=secret', 'queryInEndpoint'],
  ['example.com/v1', 'invalidUrl'],
  ['ftp://nas/v1', 'invalidUrl'],
  ['', 'invalidUrl'],
])('an own server at "%s" has problem %s', (endpoint, expectedProblem) => {
  expect(findEndpointProblem(endpoint, 'server')).toBe(expectedProblem);
});

test.each(['https://example.com/v1/', 'HTTPS://Example.com:443/v1', 'https://example.com/v1/chat/completions'])(
  '%s has the base URL https://example.com/v1',
  (endpoint) => {
    expect(normalizeEndpoint(endpoint)).toBe('https://example.com/v1');
  },
);
