import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ErrorState } from '../../ui/ErrorState';
import { Header } from '../../ui/Header';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { SkeletonList } from '../../ui/Skeleton';
import { loadFormValues } from './form/loadFormValues';
import { ProfileForm } from './form/ProfileForm';
import { createFormValues } from './form/profileFormValues';
import { useProfileContext } from './useProfileContext';

export function ProfileEditorScreen({ route, navigation }: RootScreenProps<'ProfileEditor'>): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const context = useProfileContext();
  const { params } = route;
  const isNew = 'type' in params;
  const [profileId] = useState(() => (isNew ? context.createUuid() : params.profileId));
  const initialValues = useQuery({
    queryKey: ['profileForm', route.key],
    queryFn: () => loadFormValues(context, profileId),
    initialData: isNew ? createFormValues(params.type) : undefined,
    enabled: !isNew,
    // The values include secrets, which must not stay in the cache.
    gcTime: 0,
  });

  if (initialValues.data) return <ProfileForm profileId={profileId} isNew={isNew} initialValues={initialValues.data} />;
  return (
    <Screen>
      <Header
        title={t('editor.editTitle')}
        leading={<HeaderButton label={t('shared:cancel')} onPress={navigation.goBack} />}
      />
      {initialValues.isError ? (
        <ErrorState
          title={t('editor.loadFailed')}
          error={initialValues.error}
          onRetry={() => initialValues.refetch()}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
