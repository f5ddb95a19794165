import { AppError } from './AppError';
import { getErrorMessage } from './getErrorMessage';

/** Reports a failure of the file system, such as a full disk, as `fileAccessFailed`. */
export function throwFileError(error: unknown): never {
  throw new AppError('fileAccessFailed', `file operation failed: ${getErrorMessage(error)}`);
}
