import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../storage/Profile';
import { MenuSheet } from '../../../ui/MenuSheet';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { assertProfileUnused, deleteProfile } from '../profiles/deleteProfile';
import { duplicateProfile } from '../profiles/duplicateProfile';
import { SAMPLE_PROFILE_ID } from '../sample/sampleDatabase';
import { shareSqliteFile } from '../sqlite/sqliteFiles';
import { getSqliteFileName } from '../sqlite/sqlitePaths';
import { useProfileContext } from '../useProfileContext';
import { useProfileName } from '../useProfileName';

interface ProfileMenuProps {
  profile: Profile;
  onClose(): void;
}

export function ProfileMenu({ profile, onClose }: ProfileMenuProps): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const navigation = useNavigation();
  const context = useProfileContext();
  const confirm = useConfirm();
  const { showError } = useToast();
  const name = useProfileName()(profile);
  const sqlitePath = profile.engine === 'sqlite' ? profile.sqlitePath : null;

  function getDeletionMessage(): string {
    if (profile.id === SAMPLE_PROFILE_ID) return t('deletion.sampleMessage');
    return sqlitePath ? t('deletion.fileMessage', { fileName: getSqliteFileName(sqlitePath) }) : t('deletion.message');
  }

  async function confirmAndDelete(): Promise<void> {
    assertProfileUnused(context.stores.profiles.getState(), profile.id);
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('deletion.title', { name }),
      message: getDeletionMessage(),
      confirmLabel: t('shared:delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteProfile(context, profile.id);
  }

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        {
          label: t('shared:edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('ProfileEditor', { profileId: profile.id }),
        },
        {
          label: t('actions.duplicate'),
          icon: Copy,
          onPress: () => duplicateProfile(context, profile, t('actions.duplicateName', { name })).catch(showError),
        },
        sqlitePath !== null && {
          label: t('actions.shareDatabase'),
          icon: Share,
          onPress: () => shareSqliteFile(context, sqlitePath).catch(showError),
        },
        {
          label: t('shared:delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmAndDelete().catch(showError),
        },
      ]}
    />
  );
}
