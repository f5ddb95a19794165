import type { ReactNode } from 'react';
import { type Action, Button } from '../../ui/Button';
import { HeaderButton } from '../../ui/HeaderButton';
import { Sheet } from '../../ui/Sheet';
import type { SheetProps } from '../../ui/sheet/SheetProps';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { SaveFailure } from './SaveFailure';

export interface DraftControls {
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  error: Error | null;
  /** Saves, or resolves the conflict that the last save found. */
  mainAction: Pick<Action, 'label' | 'onPress'>;
  closeDraft: () => void;
}

interface DraftSheetFrameProps extends Pick<SheetProps, 'title' | 'layout' | 'children'> {
  controls: DraftControls;
}

/** The sheet of an edit that is written at once. It cannot be closed while the write is in progress. */
export function DraftSheetFrame({ controls, ...sheetProps }: DraftSheetFrameProps): ReactNode {
  const { hasUnsavedChanges, isSaving, error, mainAction, closeDraft } = controls;
  // A pinned button and the keyboard would leave no room for the text.
  const isActionInHeader = useIsShortWindow() && sheetProps.layout === 'fill';
  const failure = error && <SaveFailure error={error} />;
  const fullFooter = (
    <>
      {failure}
      <Button isLoading={isSaving} {...mainAction} />
    </>
  );

  return (
    <Sheet
      closeButton={isSaving ? undefined : 'cancel'}
      isDismissible={!isSaving}
      hasUnsavedChanges={hasUnsavedChanges}
      actions={isActionInHeader && <HeaderButton isPrimary isDisabled={isSaving} {...mainAction} />}
      footer={isActionInHeader ? failure : fullFooter}
      onClose={closeDraft}
      {...sheetProps}
    />
  );
}
