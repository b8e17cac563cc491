import { getRecordPath, type RecordReference } from '@plant-safety/domain/records/resource-paths';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { ConfirmSheet } from '../sheets/confirm-sheet';
import { showSuccessToast } from '../toast';

interface ArchiveSheetProps extends RecordReference {
  title: string;
  text: string;
  onArchived?(): void;
  onClose(): void;
}

export function ArchiveSheet({ recordType, recordId, onArchived, ...sheetProps }: ArchiveSheetProps): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();

  async function archiveRecord(): Promise<void> {
    await runOnlineCommand({ path: `${getRecordPath(recordType, recordId)}/archive` });
    onArchived?.();
    showSuccessToast(t('common.archived'));
  }

  return <ConfirmSheet confirmLabel={t('common.archive')} isDestructive onConfirm={archiveRecord} {...sheetProps} />;
}
