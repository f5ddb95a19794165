/** The fields that follow the command's name. The update and the delete do not run until an id is filled in. */
const FIELDS_BY_COMMAND_NAME = {
  find: ['"filter": {}', '"sort": {"_id": -1}', '"limit": 100'],
  count: ['"query": {}'],
  aggregate: ['"pipeline": [\n    {"$match": {}},\n    {"$sortByCount": "$field"}\n  ]', '"cursor": {}'],
  insert: ['"documents": [\n    {"field": "value"}\n  ]'],
  update: ['"updates": [{\n    "q": {"_id": {"$oid": ""}},\n    "u": {"$set": {"field": "value"}}\n  }]'],
  delete: ['"deletes": [{\n    "q": {"_id": {"$oid": ""}},\n    "limit": 1\n  }]'],
  createIndexes: ['"indexes": [{\n    "key": {"field": 1},\n    "name": "field_1"\n  }]'],
};

type CollectionCommandName = keyof typeof FIELDS_BY_COMMAND_NAME;

interface CommandTemplate {
  commandName: CollectionCommandName | 'explain' | 'dbStats';
  collectionName?: string;
  text: string;
}

function joinFields(fields: string[]): string {
  return `{\n  ${fields.join(',\n  ')}\n}`;
}

/** Without `collectionName`, only the commands that need no collection are listed. */
export function listCommandTemplates(collectionName: string | undefined): CommandTemplate[] {
  const statistics: CommandTemplate = { commandName: 'dbStats', text: '{"dbStats": 1}' };
  if (collectionName === undefined) return [statistics];

  const quotedName = JSON.stringify(collectionName);
  const createTemplate = (commandName: CollectionCommandName): CommandTemplate => ({
    commandName,
    collectionName,
    text: joinFields([`"${commandName}": ${quotedName}`, ...FIELDS_BY_COMMAND_NAME[commandName]]),
  });
  const explainFields = [
    `"explain": {\n    "find": ${quotedName},\n    "filter": {}\n  }`,
    '"verbosity": "queryPlanner"',
  ];
  return [
    ...(['find', 'count', 'aggregate'] as const).map(createTemplate),
    { commandName: 'explain', text: joinFields(explainFields) },
    ...(['insert', 'update', 'delete', 'createIndexes'] as const).map(createTemplate),
    statistics,
  ];
}
