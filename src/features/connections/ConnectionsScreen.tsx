import { FlashList } from '@shopify/flash-list';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { RootScreenProps } from '../../navigation/routes';
import type { Profile } from '../../storage/Profile';
import { CardItem } from '../../ui/Card';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Message } from '../../ui/Message';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/Section';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { Text } from '../../ui/Text';
import { READABLE_COLUMN, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useToast } from '../../ui/useToast';
import { useStores } from '../StoresContext';
import { buildProfileListItems, type ProfileListItem } from './list/buildProfileListItems';
import { ConnectionsMenu } from './list/ConnectionsMenu';
import { FirstConnectionPrompt } from './list/FirstConnectionPrompt';
import { ProfileMenu } from './list/ProfileMenu';
import { ProfileRow } from './list/ProfileRow';
import { exportProfiles, importProfiles } from './profiles/transferProfiles';
import { ProfileTypeSheet } from './ProfileTypeSheet';
import { SAMPLE_PROFILE_ID } from './sample/sampleDatabase';
import { useSampleInstallation } from './sample/useSampleInstallation';
import { useProfileContext } from './useProfileContext';
import { useProfileName } from './useProfileName';

export function ConnectionsScreen({ navigation }: RootScreenProps<'Connections'>): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const getProfileName = useProfileName();
  const { showSuccess, showError } = useToast();
  const context = useProfileContext();
  const profiles = useStore(useStores().profiles);
  const sampleInstallation = useSampleInstallation();
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<'menu' | 'type' | null>(null);
  const [menuProfile, setMenuProfile] = useState<Profile | null>(null);

  const hasOwnProfiles = profiles.some((profile) => profile.id !== SAMPLE_PROFILE_ID);
  const items = buildProfileListItems(profiles, hasOwnProfiles ? searchText : '', (profile) => [
    getProfileName(profile),
    profile.environment ? t(`shared:environment.${profile.environment}`) : '',
  ]);

  function openProfile(profile: Profile): void {
    const params = { profileId: profile.id };
    if (profile.kind === 'ssh') navigation.navigate('Terminal', params);
    else if (profile.engine === 'sqlite' && profile.sqlitePath === null) navigation.navigate('ProfileEditor', params);
    else navigation.navigate('Workspace', params);
  }

  function startImport(): void {
    importProfiles(context).then(
      (count) => count !== null && showSuccess(t('transfer.imported', { count })),
      showError,
    );
  }

  function renderItem({ item: { profile, group, isFirst, isLast } }: { item: ProfileListItem }): ReactElement {
    return (
      <View style={[styles.column, isLast && styles.groupEnd]}>
        {isFirst && group !== 'sample' && <SectionHeader label={t(`groups.${group}`)} />}
        <CardItem isFirst={isFirst} isLast={isLast} separatorInset={SEPARATOR_INSET.tile}>
          <ProfileRow
            profile={profile}
            onOpen={() => openProfile(profile)}
            onShowMenu={() => setMenuProfile(profile)}
          />
        </CardItem>
      </View>
    );
  }

  return (
    <Screen>
      <Header
        leading={<IconButton icon={Settings} label={t('settings')} onPress={() => navigation.navigate('Settings')} />}
        actions={
          <>
            <IconButton icon={CircleEllipsis} label={t('shared:more')} onPress={() => setOpenSheet('menu')} />
            <IconButton icon={Plus} iconSize={26} label={t('editor.newTitle')} onPress={() => setOpenSheet('type')} />
          </>
        }
      />
      <FlashList
        data={items}
        keyExtractor={(item) => item.profile.id}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[styles.column, styles.top]}>
            <Text role="heading" variant="largeTitle" maxFontScale={1.3}>
              {t('title')}
            </Text>
            {hasOwnProfiles && (
              <SearchField label={t('shared:search')} value={searchText} onChangeText={setSearchText} />
            )}
            {sampleInstallation.isError && (
              <ErrorBanner
                title={t('sampleFailed')}
                error={sampleInstallation.error}
                action={{ label: t('shared:retry'), onPress: () => sampleInstallation.refetch() }}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View style={styles.column}>
            {!hasOwnProfiles && <FirstConnectionPrompt onAdd={() => setOpenSheet('type')} onImport={startImport} />}
            {hasOwnProfiles && items.length === 0 && (
              <View style={styles.noMatches}>
                <Message
                  icon={SearchX}
                  title={t('shared:noMatches.title')}
                  message={t('shared:noMatches.message', { query: searchText })}
                />
              </View>
            )}
          </View>
        }
      />
      {openSheet === 'menu' && (
        <ConnectionsMenu
          canExport={hasOwnProfiles}
          onImport={startImport}
          onExport={() => exportProfiles(context).catch(showError)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'type' && (
        <ProfileTypeSheet
          onSelect={(type) => navigation.navigate('ProfileEditor', { type })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {menuProfile && <ProfileMenu profile={menuProfile} onClose={() => setMenuProfile(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_COLUMN, paddingHorizontal: SCREEN_MARGIN },
  top: { gap: 10, paddingBottom: 14 },
  groupEnd: { paddingBottom: 16 },
  noMatches: { paddingTop: 48 },
});
