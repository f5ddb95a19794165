import { AppError } from '../../../errors/AppError';

export function assertKeyExists(exists: boolean): asserts exists {
  if (!exists) throw new AppError('redisKeyMissing', 'key does not exist');
}
