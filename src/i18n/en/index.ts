import connections from './connections.json';
import errors from './errors.json';
import settings from './settings.json';
import shared from './shared.json';
import workspace from './workspace.json';

export const en = {
  connections,
  errors,
  settings,
  shared,
  workspace,
};
