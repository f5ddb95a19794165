import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { useIsShortWindow } from './useIsShortWindow';

export interface MessageProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Is drawn in place of the icon. */
  illustration?: ReactNode;
}

/** The centered icon, title and explanation that open an empty state, a report or a prompt. */
export function Message({ title, message, icon, tone, illustration }: MessageProps): ReactNode {
  const hasRoomForIcon = !useIsShortWindow();
  const picture = illustration ?? (hasRoomForIcon && icon && <IconTile icon={icon} tone={tone} />);
  return (
    <View style={styles.message}>
      {picture ? <View style={styles.picture}>{picture}</View> : null}
      <Text role="heading" variant="title" align="center" maxFontScale={1.6}>
        {title}
      </Text>
      {message ? (
        <Text variant="callout" color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'stretch', gap: 7 },
  picture: { alignItems: 'center', marginBottom: 6 },
});
