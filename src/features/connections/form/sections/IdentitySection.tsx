import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../../services/ServicesContext';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { EngineTile } from '../../../../ui/EngineTile';
import { Icon } from '../../../../ui/Icon';
import { RowError } from '../../../../ui/RowError';
import { Text } from '../../../../ui/Text';
import { CARD_PADDING } from '../../../../ui/theme/metrics';
import { Touchable } from '../../../../ui/Touchable';
import { PROFILE_TYPE_NAMES } from '../../profiles/profileLabels';
import { ProfileTypeSheet } from '../../ProfileTypeSheet';
import { SAMPLE_PROFILE_ID } from '../../sample/sampleDatabase';
import { useTask } from '../../useTask';
import { applyConnectionUrl, applyProfileType } from '../formChanges';
import type { ProfileFormValues } from '../profileFormSchema';
import { ProfileInputRow } from '../ProfileInputRow';
import { useProfileField } from '../useProfileField';

export function IdentitySection({ profileId, isNew }: { profileId: string; isNew: boolean }): ReactNode {
  const { t } = useTranslation('connections');
  const { clipboard } = useServices();
  const { getValues, reset } = useFormContext<ProfileFormValues>();
  const type = useProfileField('type').value;
  const { runTask, errorText } = useTask();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const setValues = (values: ProfileFormValues): void =>
    reset(values, { keepDefaultValues: true, keepFieldsRef: true });

  async function pasteUrl(): Promise<void> {
    const url = await clipboard.getText();
    setValues(applyConnectionUrl(getValues(), url, { canChangeType: isNew }));
  }

  const typeContent = (
    <>
      <EngineTile engine={type} />
      <Text variant="bodyStrong" maxFontScale={1.6} style={styles.typeName}>
        {PROFILE_TYPE_NAMES[type]}
      </Text>
    </>
  );

  return (
    <>
      <Card>
        <View>
          <View style={styles.row}>
            {isNew ? (
              <Touchable
                label={t('editor.type')}
                aria-valuetext={PROFILE_TYPE_NAMES[type]}
                style={styles.type}
                onPress={() => setIsTypeSheetOpen(true)}
              >
                {typeContent}
                <Icon icon={ChevronDown} size={16} color="textMuted" />
              </Touchable>
            ) : (
              <View style={styles.type}>{typeContent}</View>
            )}
            {(isNew || type !== 'sqlite') && (
              <Button
                variant="soft"
                size="small"
                icon={ClipboardPaste}
                label={t('editor.pasteUrl')}
                onPress={() => runTask(pasteUrl)}
              />
            )}
          </View>
          <RowError message={errorText} />
        </View>
        {profileId !== SAMPLE_PROFILE_ID && (
          <ProfileInputRow
            name="name"
            autoCapitalize="sentences"
            placeholder={t('editor.optional')}
            nextName={type === 'sqlite' ? undefined : 'host'}
          />
        )}
      </Card>
      {isTypeSheetOpen && (
        <ProfileTypeSheet
          onSelect={(selectedType) => setValues(applyProfileType(getValues(), selectedType))}
          onClose={() => setIsTypeSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 9,
  },
  type: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  typeName: { marginLeft: 8 },
});
