import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../engines/sql/catalog/Catalog';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { StructureRow } from './StructureRow';

interface ColumnRowProps {
  column: Column;
  isPrimaryKey: boolean;
  isForeignKey: boolean;
}

export function ColumnRow({ column, isPrimaryKey, isForeignKey }: ColumnRowProps): ReactNode {
  const { t } = useTranslation('structure');
  const styles = useStyles();
  const foreignKeyIcon = isForeignKey ? Link : undefined;
  return (
    <StructureRow
      icon={isPrimaryKey ? KeyRound : foreignKeyIcon}
      iconColor={isPrimaryKey ? 'warning' : 'accent'}
      iconLabel={t(isPrimaryKey ? 'primaryKey' : 'foreignKey')}
      title={column.name}
      details={[
        t(column.isNullable ? 'column.nullable' : 'column.notNull'),
        column.identity !== null && t('column.identity'),
        column.isGenerated && t('column.generated'),
        column.defaultExpression !== null && t('column.default', { expression: column.defaultExpression }),
      ]}
      titleAccessory={
        <Text variant="mono" color="syntaxKeyword" style={styles.type}>
          {column.typeName}
        </Text>
      }
    />
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  type: { maxWidth: '100%', marginLeft: isLargeText ? 0 : 'auto' },
}));
