import errors from './errors.json';
import shared from './shared.json';

export const en = {
  errors,
  shared,
};
