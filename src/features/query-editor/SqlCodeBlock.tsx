import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { highlightSql } from '../../engines/sql/syntax/highlightSql';
import type { SqlSyntax } from '../../engines/sql/syntax/SqlSyntax';
import { CodeBlock } from '../../ui/CodeBlock';

interface SqlCodeBlockProps extends Omit<ComponentProps<typeof CodeBlock>, 'code'> {
  sql: string;
  syntax: SqlSyntax;
}

export function SqlCodeBlock({ sql, syntax, ...blockProps }: SqlCodeBlockProps): ReactNode {
  const spans = useMemo(() => highlightSql(sql, syntax), [sql, syntax]);
  return <CodeBlock code={spans} {...blockProps} />;
}
