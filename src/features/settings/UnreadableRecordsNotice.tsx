import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { useToast } from '../../ui/useToast';
import { useStores } from '../StoresContext';
import { UnreadableRecordsSheet } from './UnreadableRecordsSheet';

/** Reports unreadable records once. Afterwards Settings lists them. */
export function UnreadableRecordsNotice(): ReactNode {
  const { unreadableRecords, notices } = useStores();
  const { showError } = useToast();
  const recordCount = useStore(unreadableRecords).length;
  // A copy in state lets the sheet close even when storage refuses the write.
  const [reportedCount, setReportedCount] = useState(notices.getState().reportedUnreadableCount);

  function closeNotice(): void {
    setReportedCount(recordCount);
    try {
      notices.update({ reportedUnreadableCount: recordCount });
    } catch (error) {
      showError(error);
    }
  }

  return recordCount > reportedCount ? <UnreadableRecordsSheet onClose={closeNotice} /> : null;
}
