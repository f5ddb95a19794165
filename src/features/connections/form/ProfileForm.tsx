import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormExit } from '../../../navigation/useFormExit';
import type { Profile } from '../../../storage/Profile';
import { Header } from '../../../ui/Header';
import { HeaderButton } from '../../../ui/HeaderButton';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useToast } from '../../../ui/useToast';
import { useExclusiveMutation } from '../../useExclusiveMutation';
import { saveProfile } from '../profiles/saveProfile';
import { STAGING_DIRECTORY } from '../sqlite/sqlitePaths';
import { useProfileContext } from '../useProfileContext';
import { profileFormSchema, type ProfileFormValues } from './profileFormSchema';
import { convertToProfile, convertToSecrets } from './profileFormValues';
import { CertificatesSection } from './sections/CertificatesSection';
import { IdentitySection } from './sections/IdentitySection';
import { MongodbSection } from './sections/MongodbSection';
import { SecuritySection } from './sections/SecuritySection';
import { ServerSection } from './sections/ServerSection';
import { ShellSection } from './sections/ShellSection';
import { SqliteFileSection } from './sections/SqliteFileSection';
import { SshAuthenticationSection } from './sections/SshAuthenticationSection';
import { TestBar } from './TestBar';

interface ProfileFormProps {
  profileId: string;
  isNew: boolean;
  initialValues: ProfileFormValues;
}

export function ProfileForm({ profileId, isNew, initialValues }: ProfileFormProps): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const navigation = useNavigation();
  const context = useProfileContext();
  const { files } = context;
  const { showError } = useToast();
  const form = useForm({ defaultValues: initialValues, resolver: valibotResolver(profileFormSchema) });
  const [type, tlsMode] = useWatch({ control: form.control, name: ['type', 'tlsMode'] });

  function buildProfile(values: ProfileFormValues): Profile {
    const updatedAt = new Date().toISOString();
    const createdAt = context.stores.profiles.find(profileId)?.createdAt ?? updatedAt;
    return convertToProfile(values, { id: profileId, createdAt, updatedAt });
  }

  const saving = useExclusiveMutation({
    mutationFn: (values: ProfileFormValues) => saveProfile(context, buildProfile(values), convertToSecrets(values)),
    onError: (error) => showError(error),
  });

  useFormExit({ isDirty: form.formState.isDirty, isSaved: saving.isSuccess });
  useEffect(() => () => void files.delete(STAGING_DIRECTORY).catch(showError), [files, showError]);

  return (
    <FormProvider {...form}>
      <Screen footer={<TestBar buildProfile={buildProfile} />}>
        <Header
          title={isNew ? t('editor.newTitle') : t('editor.editTitle')}
          leading={<HeaderButton label={t('shared:cancel')} onPress={navigation.goBack} />}
          actions={
            <HeaderButton
              isPrimary
              label={t('shared:save')}
              isDisabled={saving.isPending || saving.isSuccess}
              onPress={() => form.handleSubmit((values) => saving.mutate(values))()}
            />
          }
        />
        <ScrollArea>
          <IdentitySection profileId={profileId} isNew={isNew} />
          {type === 'sqlite' ? <SqliteFileSection /> : <ServerSection type={type} />}
          {type === 'mongodb' && <MongodbSection />}
          {type === 'ssh' && <SshAuthenticationSection />}
          <SecuritySection profileId={profileId} type={type} />
          {type === 'ssh' && <ShellSection />}
          {type !== 'ssh' && type !== 'sqlite' && tlsMode !== 'disable' && <CertificatesSection />}
        </ScrollArea>
      </Screen>
    </FormProvider>
  );
}
