import type { DatabaseLogin, SshServerInfo } from './TestServer';

export function formatLoginUrl(login: DatabaseLogin | SshServerInfo): string {
  const { engine, username, password, host, port } = login;
  const path = login.engine === 'ssh' ? '' : `/${login.database}`;
  const query = engine === 'mongodb' ? '?authSource=admin' : '';
  return `${engine}://${username}:${encodeURIComponent(password)}@${host}:${port}${path}${query}`;
}
