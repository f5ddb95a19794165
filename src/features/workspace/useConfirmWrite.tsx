import { type Confirmation, useConfirm } from '../../ui/useConfirm';
import { ProductionBanner } from '../data-grid/commit/ProductionBanner';
import { useWorkspace } from './WorkspaceContext';

/** Returns a function that asks before a change that cannot be undone, with a warning on a production profile. */
export function useConfirmWrite(): (confirmation: Omit<Confirmation, 'isDestructive'>) => Promise<boolean> {
  const { profile } = useWorkspace();
  const confirm = useConfirm();
  return (confirmation) =>
    confirm({
      ...confirmation,
      isDestructive: true,
      content: (
        <>
          <ProductionBanner profile={profile} />
          {confirmation.content}
        </>
      ),
    });
}
