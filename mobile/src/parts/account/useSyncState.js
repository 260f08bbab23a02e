// Backup status for the screens.
import { backupOf, useBackups } from '../../store/activity';
import { currentShelfIdOf, pendingCountOf } from '../../store/current';
import { useRecords } from '../../store/records';
import { DEVICE } from '../../store/storedFormat';

/** An account's backup status, derived from its pending marks and from how its last backup went. */
export function useSyncState(accountId) {
  const pendingCount = useRecords((state) => pendingCountOf(state, accountId));
  const backup = useBackups((backups) => backupOf(backups, accountId));
  let status = pendingCount > 0 || backup.waiting ? 'pending' : 'synced';
  if (backup.lastError) status = 'error';
  if (accountId === DEVICE) status = 'local';
  return { ...backup, pendingCount, status };
}

export const useShownShelfId = () => useRecords(currentShelfIdOf);
