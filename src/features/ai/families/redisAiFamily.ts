import { highlightCommandLine } from '../../../engines/redis/command/highlightCommandLine';
import { isReadOnlyCommandLine } from '../../../engines/redis/command/isReadOnlyCommand';
import { PROFILE_TYPE_NAMES } from '../../connections/profiles/profileLabels';
import type { AiFamily } from './AiFamily';
import { fetchCachedSample } from './fetchCachedSample';
import { sampleKeyPatterns } from './sampleKeyPatterns';

export const redisAiFamily: AiFamily = {
  name: 'redis',
  dialectName: PROFILE_TYPE_NAMES.redis,
  commandInstruction:
    'Write each command as one redis-cli line, without a prompt or comments. Blocking commands, SUBSCRIBE and MONITOR are not supported.',
  fenceLanguages: ['redis', 'redis-cli'],
  isReadOnly: isReadOnlyCommandLine,
  highlightCommand: highlightCommandLine,
  loadSchema: (scope) => fetchCachedSample(scope, () => sampleKeyPatterns(scope.session.browse)),
};
