import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Action, Button } from '../../../ui/Button';
import { createStyles } from '../../../ui/theme/createStyles';

type OptionalAction = Action | false | null | undefined;

/** Two buttons of equal width under an error or a plan. They stack when the text is large. */
export function ActionPair({ first, second }: { first: OptionalAction; second: OptionalAction }): ReactNode {
  const styles = useStyles();
  if (!first && !second) return null;
  return (
    <View style={styles.row}>
      {first && <Button size="small" variant="secondary" style={styles.button} {...first} />}
      {second && <Button size="small" variant="soft" style={styles.button} {...second} />}
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
  button: { flexGrow: 1, flexBasis: 120 * fontScale },
}));
