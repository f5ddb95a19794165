import { hasErrorCode } from './hasErrorCode';

/** True when the connection ended after a request was sent and before its reply was read, so it may have run. */
export function isReplyLost(error: unknown): boolean {
  return hasErrorCode(error, 'connectionLost', 'protocol', 'replyTooLarge', 'tlsFailed', 'internal');
}
