import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../../../ui/ActionBar';
import { IconButton } from '../../../ui/IconButton';
import { TextInput } from '../../../ui/TextInput';
import { createStyles } from '../../../ui/theme/createStyles';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';
import { SchemaToggle } from './SchemaToggle';
import type { AiChatModel, DraftActions } from './useAiChat';
import type { ChatLayout } from './useChatLayout';

interface ComposerProps extends DraftActions {
  chat: AiChatModel;
  layout: ChatLayout;
}

export function Composer({ chat, layout, sendDraft, previewPrompt }: ComposerProps): ReactNode {
  const { t } = useTranslation(['ai', 'shared']);
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isSending = chat.sendState.status === 'sending';
  const isInline = layout === 'inline';
  const insets = useSafeAreaInsets();
  // In landscape the bar's background reaches the edges of the display, as the tab bar's does.
  const { left, right } = isInline ? insets : { left: 0, right: 0 };
  const inlinePadding = { paddingLeft: left + SCREEN_MARGIN, paddingRight: right + SCREEN_MARGIN };

  return (
    <View style={{ marginLeft: -left, marginRight: -right }}>
      <ActionBar
        direction={isInline ? 'row' : 'column'}
        style={isInline ? [styles.inlineBar, inlinePadding] : styles.stackedBar}
      >
        {layout !== 'inputOnly' && (
          <SchemaToggle
            value={chat.includesSchema}
            isDisabled={isSending}
            isCompact={isInline}
            previewPrompt={previewPrompt}
            onValueChange={(includesSchema) => chat.updateChat({ includesSchema })}
          />
        )}
        <View style={[styles.inputLine, isInline && styles.inlineInputLine]}>
          <TextInput
            multiline
            label={t('composer.question')}
            placeholder={t('composer.placeholder')}
            value={isSending ? '' : chat.draft}
            readOnly={isSending}
            style={[styles.input, { maxHeight: height / 5 }]}
            onChangeText={(draft) => chat.updateChat({ draft })}
          />
          {isSending ? (
            <IconButton
              variant="primary"
              icon={Square}
              iconSize={16}
              isIconFilled
              label={t('shared:stop')}
              onPress={chat.stopQuestion}
            />
          ) : (
            <IconButton
              variant="primary"
              icon={ArrowUp}
              label={t('composer.send')}
              isDisabled={chat.draft.trim() === ''}
              onPress={sendDraft}
            />
          )}
        </View>
      </ActionBar>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stackedBar: { gap: 2, paddingTop: 4 },
  inlineBar: { gap: 16, paddingVertical: 6 },
  inlineInputLine: { flex: 1 },
  inputLine: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.fill,
  },
}));
