import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { NoObjectSelected } from '../workspace/NoObjectSelected';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../workspace/WorkspaceScreenFrame';
import { useDrafts } from './edit/useDrafts';
import { KeyBrowser } from './keys/KeyBrowser';
import { KeyScreen } from './viewer/KeyScreen';

export function RedisDataTab(): ReactNode {
  const { t } = useTranslation('redis');
  const { session, hasSidebar, objectName, objectVisitId } = useWorkspace();
  const drafts = useDrafts();
  const isKeyOpen = objectName !== null;
  const hasAddButton = !session.isReadOnly && !hasSidebar;

  return (
    <>
      {/* The list stays laid out under an open key, so it keeps its filter, its scan and its scroll position. */}
      <View aria-hidden={isKeyOpen} style={[StyleSheet.absoluteFill, isKeyOpen && styles.covered]}>
        <WorkspaceScreenFrame
          actions={hasAddButton && <IconButton icon={Plus} label={t('keys.add')} onPress={drafts.startNewKey} />}
        >
          {!isKeyOpen && drafts.banner}
          {hasSidebar ? <NoObjectSelected /> : <KeyBrowser />}
        </WorkspaceScreenFrame>
      </View>
      {isKeyOpen && <KeyScreen key={objectVisitId} keyId={objectName} drafts={drafts} />}
      {drafts.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  covered: { opacity: 0, pointerEvents: 'none' },
});
