import { Fragment, type ReactNode, useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import type { Profile } from '../../../storage/Profile';
import { ActionBar } from '../../../ui/ActionBar';
import { Button } from '../../../ui/Button';
import { dismissKeyboard } from '../../../ui/dismissKeyboard';
import { Separator } from '../../../ui/Separator';
import { useConfirmWithoutTls } from '../useConfirmWithoutTls';
import type { ProfileFormValues } from './profileFormSchema';
import { convertToSecrets } from './profileFormValues';
import { TEST_STEP_INSET, TestStepRow } from './TestStepRow';
import { useProfileTest } from './useProfileTest';

export function TestBar({ buildProfile }: { buildProfile(values: ProfileFormValues): Profile }): ReactNode {
  const { t } = useTranslation('connections');
  const { handleSubmit, setValue, subscribe } = useFormContext<ProfileFormValues>();
  const { height } = useWindowDimensions();
  const { steps, runTest, clearTest } = useProfileTest();
  const confirmWithoutTls = useConfirmWithoutTls();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const stepListRef = useRef<ScrollView>(null);
  const lastStep = steps?.at(-1);

  // A result describes the values that were tested, so any edit removes it.
  useEffect(() => subscribe({ formState: { values: true }, callback: clearTest }), [subscribe, clearTest]);

  const startTest = handleSubmit((values) => {
    dismissKeyboard();
    void runTest(buildProfile(values), convertToSecrets(values));
  });

  async function retryWithoutTls(): Promise<void> {
    if (!(await confirmWithoutTls())) return;
    setValue('tlsMode', 'prefer', { shouldDirty: true });
    await startTest();
  }

  return (
    <ActionBar>
      {steps && !isKeyboardVisible && (
        <ScrollView
          ref={stepListRef}
          onContentSizeChange={() => stepListRef.current?.scrollToEnd({ animated: false })}
          alwaysBounceVertical={false}
          style={{ maxHeight: height / 3, marginVertical: -6 }}
        >
          {steps.map((step, index) => (
            <Fragment key={step.profile.id}>
              {index > 0 && <Separator inset={TEST_STEP_INSET} />}
              <TestStepRow step={step} />
            </Fragment>
          ))}
        </ScrollView>
      )}
      {lastStep?.status === 'failed' && hasErrorCode(lastStep.error, 'tlsUnsupported') && (
        <Button variant="secondary" label={t('withoutTls.offer')} onPress={retryWithoutTls} />
      )}
      {lastStep?.status === 'running' ? (
        <Button variant="secondary" label={t('test.stop')} onPress={clearTest} />
      ) : (
        <Button variant="soft" label={t('test.run')} onPress={() => startTest()} />
      )}
    </ActionBar>
  );
}
