import { AppError } from '../../../errors/AppError';
import type { Entry } from '../collections/Collection';

/** The server no longer holds the value that an edit was based on. */
export class ValueChangedError extends AppError {
  readonly current: Entry;

  constructor(current: Entry) {
    super('redisValueChanged', 'the stored value differs from the original');
    this.current = current;
  }
}
