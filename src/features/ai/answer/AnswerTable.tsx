import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { createStyles } from '../../../ui/theme/createStyles';
import type { TextSpan } from './parseAnswer';
import { SpanText } from './SpanText';

/** The first row is the header. */
export function AnswerTable({ rows }: { rows: TextSpan[][][] }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.fill}>
      <Card separatorInset={0} style={styles.fill}>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {cells.map((spans, columnIndex) => (
              <SpanText
                key={columnIndex}
                spans={spans}
                variant={rowIndex === 0 ? 'label' : 'callout'}
                color={rowIndex === 0 ? 'textMuted' : 'text'}
                style={styles.cell}
              />
            ))}
          </View>
        ))}
      </Card>
    </ScrollView>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, width: 150 * fontScale, paddingHorizontal: 14, paddingVertical: 9 },
}));
