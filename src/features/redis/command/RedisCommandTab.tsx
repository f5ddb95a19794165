import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCommandLineCompletions } from '../../../engines/redis/command/getCommandLineCompletions';
import { highlightCommandLine } from '../../../engines/redis/command/highlightCommandLine';
import { maskCommandLinePasswords } from '../../../engines/redis/command/maskCommandLinePasswords';
import { findLineRange } from '../../../engines/redis/command/findLineRange';
import { parseName } from '../../../engines/redis/redisStrings';
import type { EditorLanguage } from '../../../services/CodeEditor';
import type { EditorFamily } from '../../query-editor/EditorFamily';
import { EditorTab } from '../../query-editor/EditorTab';
import { QueryRunner } from '../../query-editor/run/QueryRunner';
import { DatabaseChip } from '../../workspace/DatabaseChip';
import { useConfirmWrite } from '../../workspace/useConfirmWrite';
import { useDatabaseTitle } from '../../workspace/useDatabaseTitle';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getDatabaseQueryKey, listLoadedKeys } from '../redisQueries';
import { useRedisScope } from '../useRedisScope';
import { CommandSender } from './CommandSender';
import { MultiBanner } from './MultiBanner';
import { type CommandContext, type CommandOutput, prepareCommandLineRun } from './prepareCommandLineRun';
import { ReplyView } from './ReplyView';

const LANGUAGE: EditorLanguage = { name: 'commandLine', keywords: [], functionNames: [] };
const SYMBOLS = Array.from(':*"-_+\'{}\\$');
const PLACEHOLDER = 'GET user:1';
const MAX_COMPLETED_KEY_COUNT = 2000;
const TEMPLATES = [
  { name: 'scan', text: 'SCAN 0 MATCH * COUNT 100' },
  { name: 'memory', text: 'INFO memory' },
  { name: 'slowLog', text: 'SLOWLOG GET 10' },
  { name: 'clients', text: 'CLIENT LIST' },
] as const;

export function RedisCommandTab(): ReactNode {
  const { t } = useTranslation(['redis', 'editor', 'workspace']);
  const { session, objectName, closeObject } = useWorkspace();
  const scope = useRedisScope();
  const databaseName = useDatabaseTitle();
  const queryClient = useQueryClient();
  const confirmWrite = useConfirmWrite();
  const [runner] = useState(() => new QueryRunner<CommandOutput>());
  const [sender] = useState(() => new CommandSender(session.editor));

  const context: CommandContext = {
    session,
    sender,
    confirmRisk: (name) =>
      confirmWrite({
        icon: TriangleAlert,
        title: t('command.riskTitle', { name }),
        message: t(`command.risks.${name}`, { databaseName }),
        confirmLabel: t('editor:risk.confirm'),
      }),
    onDatabaseChanged: () => void queryClient.invalidateQueries({ queryKey: getDatabaseQueryKey(scope) }),
    onDatabaseSelected: closeObject,
  };

  const family: EditorFamily<CommandOutput> = {
    editorLabel: t('command.editor'),
    placeholder: PLACEHOLDER,
    language: LANGUAGE,
    symbols: SYMBOLS,
    templates: TEMPLATES.map(({ name, text }) => ({ title: t(`command.templates.${name}`), text })),
    getCompletions(text, cursorIndex) {
      const openKeys = objectName === null ? [] : [parseName(objectName)];
      const loadedKeys = listLoadedKeys(queryClient, scope).slice(0, MAX_COMPLETED_KEY_COUNT);
      return getCommandLineCompletions(text, cursorIndex, [...openKeys, ...loadedKeys]);
    },
    maskSecrets: maskCommandLinePasswords,
    highlightText: highlightCommandLine,
    findStatementRange: async (text, cursorIndex) => findLineRange(text, cursorIndex),
    secondStatementPattern: /\n[ \t]*\S/,
    prepareRun: (text) => prepareCommandLineRun(text, context),
    OutputView: ReplyView,
  };

  return (
    <EditorTab
      title={t('workspace:tabs.Command')}
      family={family}
      runner={runner}
      toolbarControl={<DatabaseChip databaseName={databaseName} />}
      banner={<MultiBanner sender={sender} />}
    />
  );
}
