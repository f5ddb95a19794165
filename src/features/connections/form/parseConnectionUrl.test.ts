import fc from 'fast-check';
import { parseConnectionUrl } from './parseConnectionUrl';

test.each([
  [
    'postgresql://app:s3cret@db.example.com:6543/shop',
    { type: 'postgresql', host: 'db.example.com', port: '6543', username: 'app', password: 's3cret', database: 'shop' },
  ],
  ['postgres://db.example.com', { port: '5432', username: '', password: '', database: '', tlsMode: 'require' }],
  ['postgresql+psycopg2://db.example.com/shop', { type: 'postgresql', isSrv: false }],
  ['postgresql://[2001:db8::1]:5433/shop', { host: '2001:db8::1', port: '5433' }],
  ['jdbc:postgresql://db.example.com/shop?user=a@b&password=x', { host: 'db.example.com', username: 'a@b' }],
  ['mysql://root@db.example.com/shop', { type: 'mysql', port: '3306', username: 'root' }],
  ['mariadb://db.example.com/my%20shop', { type: 'mariadb', database: 'my shop' }],
  ['redis://:s3cret@cache.example.com/2', { type: 'redis', username: '', password: 's3cret', database: '2' }],
  ['ssh://ops@bastion.example.com:2222', { type: 'ssh', username: 'ops', host: 'bastion.example.com', port: '2222' }],
  ['sqlite:///var/data/shop.db', { type: 'sqlite', name: 'shop.db' }],
  ['mongodb+srv://app:x@cluster.example.com/?retryWrites=true', { type: 'mongodb', isSrv: true, database: '' }],
  [
    'mongodb://a.example.com,b.example.com:27018/shop?replicaSet=rs0&authSource=admin',
    { host: 'a.example.com', additionalHosts: 'b.example.com:27018', replicaSet: 'rs0', authDatabase: 'admin' },
  ],
  ['export DATABASE_URL="postgres://db.example.com/shop"\n', { host: 'db.example.com', database: 'shop' }],
])('parses %j', (url, expected) => {
  expect(parseConnectionUrl(url)).toMatchObject(expected);
});

test.each([
  ['postgres://host?sslmode=disable', 'disable'],
  ['postgres://host?sslmode=prefer', 'prefer'],
  ['postgres://host?sslmode=verify-full', 'require'],
  ['mysql://host?ssl-mode=DISABLED', 'disable'],
  ['mongodb://host/?tls=false', 'disable'],
  ['redis://host', 'disable'],
  ['rediss://host', 'require'],
])('%s has TLS mode %s', (url, expected) => {
  expect(parseConnectionUrl(url).tlsMode).toBe(expected);
});

test.each(['p@ss:/%1', 'what?#now', '100%'])('keeps the unencoded password %s', (password) => {
  expect(parseConnectionUrl(`postgres://app:${password}@host/shop`)).toMatchObject({ password, host: 'host' });
});

test('any percent-encoded credentials are read back exactly', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, text, (username, password, database) => {
      const [user, secret, path] = [username, password, database].map(encodeURIComponent);
      const values = parseConnectionUrl(`mysql://${user}:${secret}@host/${path}`);
      expect(values).toMatchObject({ username, password, database, host: 'host' });
    }),
    { seed: 4 },
  );
});

test.each(['', 'hello', 'https://example.com', 'postgres://', 'postgres:shop', 'postgres://host:70000', 'ssh://a:b'])(
  'refuses %j',
  (text) => {
    expect(() => parseConnectionUrl(text)).toThrow(expect.objectContaining({ code: 'invalidConnectionUrl' }));
  },
);

test('the error does not quote the URL', () => {
  expect(() => parseConnectionUrl('postgres://app:s3cret@host:0')).toThrow(
    /^connection URL must have a host, and a port between 1 and 65535$/,
  );
});
