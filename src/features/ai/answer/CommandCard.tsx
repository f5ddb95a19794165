import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { CodeText } from '../../../ui/CodeText';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { useAiFamily } from '../families/useAiFamily';

export function CommandCard({ command }: { command: string }): ReactNode {
  const { t } = useTranslation('ai');
  const styles = useStyles();
  const family = useAiFamily();
  const { insertIntoEditor } = useWorkspace();
  return (
    <View role="group" aria-label={t('command.label')}>
      <Card isPadded style={styles.card}>
        <View style={styles.heading}>
          <Text variant="label" color="textMuted">
            {family.dialectName}
          </Text>
          {family.isReadOnly(command) ? (
            <Badge tone="success" label={t('command.reads')} />
          ) : (
            <Badge tone="warning" label={t('command.writes')} />
          )}
        </View>
        <CodeText selectable code={family.highlightCommand(command)} />
        <Button
          variant="soft"
          size="small"
          icon={TextCursorInput}
          label={t('command.insert')}
          onPress={() => insertIntoEditor(command)}
        />
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 11, paddingVertical: 12, borderWidth: 1, borderColor: colors.border },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
}));
