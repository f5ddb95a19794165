import { AppError } from './AppError';
import { getErrorMessage } from './getErrorMessage';
import { isReplyLost } from './isReplyLost';

/** Reports a connection lost during `request` as an unknown outcome, because repeating it could write twice. */
export async function awaitWriteReply<Reply>(request: Promise<Reply>): Promise<Reply> {
  try {
    return await request;
  } catch (error) {
    if (!isReplyLost(error)) throw error;
    throw new AppError('writeOutcomeUnknown', `the write was sent and not answered: ${getErrorMessage(error)}`);
  }
}
