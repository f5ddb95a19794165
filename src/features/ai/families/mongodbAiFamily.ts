import { isReadOnlyCommandText } from '../../../engines/mongodb/command/isReadOnlyCommand';
import { PROFILE_TYPE_NAMES } from '../../connections/profiles/profileLabels';
import { highlightJson } from '../../data-grid/viewers/highlightJson';
import type { AiFamily } from './AiFamily';
import { fetchCachedSample } from './fetchCachedSample';
import { sampleCollections } from './sampleCollections';

export const mongodbAiFamily: AiFamily = {
  name: 'mongodb',
  dialectName: PROFILE_TYPE_NAMES.mongodb,
  commandInstruction:
    'Write database commands as Extended JSON objects, such as {"find": "users", "limit": 5}, never as shell JavaScript.',
  fenceLanguages: ['json', 'mongodb'],
  isReadOnly: isReadOnlyCommandText,
  highlightCommand: highlightJson,
  loadSchema: (scope) =>
    fetchCachedSample(scope, () => sampleCollections({ executor: scope.session.browse, name: scope.databaseName })),
};
