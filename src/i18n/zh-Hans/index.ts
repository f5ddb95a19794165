import activity from './activity.json';
import ai from './ai.json';
import connections from './connections.json';
import dataGrid from './dataGrid.json';
import erDiagram from './erDiagram.json';
import editor from './editor.json';
import errors from './errors.json';
import exportTexts from './export.json';
import importTexts from './import.json';
import mongodb from './mongodb.json';
import redis from './redis.json';
import settings from './settings.json';
import shared from './shared.json';
import structure from './structure.json';
import terminal from './terminal.json';
import workspace from './workspace.json';

export const zhHans = {
  activity,
  ai,
  connections,
  dataGrid,
  erDiagram,
  editor,
  errors,
  export: exportTexts,
  import: importTexts,
  mongodb,
  redis,
  settings,
  shared,
  structure,
  terminal,
  workspace,
};
