import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { DocumentDraft } from '../../../storage/createDocumentDraftStore';
import { Banner } from '../../../ui/Banner';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useStores } from '../../StoresContext';
import { useMongodbScope } from '../useMongodbScope';

interface DraftBannerProps {
  collectionName: string;
  onContinue: (draft: DocumentDraft) => void;
}

/** Offers an edit that was still open when the app ended. */
export function DraftBanner({ collectionName, onContinue }: DraftBannerProps): ReactNode {
  const { t } = useTranslation('mongodb');
  const { session, databaseName } = useMongodbScope();
  const draft = useStore(useStores().documentDrafts).find(
    (candidate) =>
      candidate.profileId === session.profile.id &&
      candidate.databaseName === databaseName &&
      candidate.collectionName === collectionName,
  );
  if (!draft) return null;
  return (
    <Banner
      tone="warning"
      icon={Pencil}
      title={t('editor.draftTitle')}
      action={{ label: t('editor.continue'), onPress: () => onContinue(draft) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: 10 },
});
