import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './Button';
import { Text } from './Text';
import { TOUCH_TARGET_SIZE } from './theme/metrics';
import { BAR_MAX_FONT_SCALE } from './theme/typography';
import { Touchable } from './Touchable';

interface HeaderButtonProps extends Pick<Action, 'label' | 'onPress' | 'isDisabled'> {
  isPrimary?: boolean;
}

/** A text button in the header of a screen or a sheet. */
export function HeaderButton({ isPrimary = false, ...action }: HeaderButtonProps): ReactNode {
  return (
    <Touchable style={styles.button} {...action}>
      <Text variant={isPrimary ? 'bodyStrong' : 'body'} color="accent" maxFontScale={BAR_MAX_FONT_SCALE}>
        {action.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
});
