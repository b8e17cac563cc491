import { useTranslate } from '../../session/use-account';
import { useRecordTable } from '../../session/use-records';

/** Returns a function that joins the users' names. It omits null, unknown and repeated ids. */
export function useUserNameFormatter(): (...userIds: (string | null)[]) => string {
  const t = useTranslate();
  const users = useRecordTable('user');
  return (...userIds) =>
    [...new Set(userIds)]
      .flatMap((userId) => (userId && users.get(userId)?.name) || [])
      .join(t('common.listSeparator'));
}
