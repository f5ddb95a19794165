import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { highlightSql } from '../../../engines/sql/syntax/highlightSql';
import type { SqlSyntax } from '../../../engines/sql/syntax/SqlSyntax';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { useConfirm } from '../../../ui/useConfirm';
import { QueryPreview } from '../library/QueryPreview';
import type { Risk } from './findRisks';

const MAX_LISTED_RISK_COUNT = 20;

export function useRiskConfirmation(syntax: SqlSyntax): (risks: Risk[]) => Promise<boolean> {
  const { t } = useTranslation('editor');
  const confirm = useConfirm();

  return (risks) => {
    const unlistedCount = risks.length - MAX_LISTED_RISK_COUNT;
    const irreversibleMessage = t(
      syntax.hasTransactionalDefinitions ? 'risk.irreversible' : 'risk.irreversibleCommits',
    );
    return confirm({
      icon: TriangleAlert,
      title: t('risk.title', { count: risks.length }),
      message: risks.some((risk) => risk.isIrreversible) ? irreversibleMessage : t('risk.message'),
      confirmLabel: t('risk.confirm'),
      isDestructive: true,
      content: (
        <>
          {risks.slice(0, MAX_LISTED_RISK_COUNT).map(({ sql, destructiveAction }, index) => (
            <Card key={index} isPadded>
              <Text variant="label" color="danger">
                {t(`risk.reasons.${destructiveAction ?? 'irreversible'}`)}
              </Text>
              <QueryPreview text={sql} lineCount={4} highlightText={(text) => highlightSql(text, syntax)} />
            </Card>
          ))}
          {unlistedCount > 0 && (
            <Text variant="caption" color="textMuted" align="center">
              {t('risk.unlisted', { count: unlistedCount })}
            </Text>
          )}
        </>
      ),
    });
  };
}
