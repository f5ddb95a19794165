import { AppError } from '../../../errors/AppError';

export function assertMemberExists(exists: boolean): asserts exists {
  if (!exists) throw new AppError('redisMemberMissing', 'the original member is not in the collection');
}

export function assertMemberIsNew(isNew: boolean): asserts isNew {
  if (!isNew) throw new AppError('redisMemberExists', 'the member is already in the collection');
}
