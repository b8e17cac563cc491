import { useEffect } from 'react';
import { useAccount } from '../../session/use-account';
import { usePlantState, useSession } from '../../session/use-session';
import { getTable } from '../../store/record-tables';

/** Sends the phone's language to the server, which writes notifications in it. */
export function useLanguageSync(): void {
  const { api, store, userId } = useSession();
  const language = useAccount((account) => account.language);
  const isOnline = usePlantState((state) => state.isOnline);

  useEffect(() => {
    // The user record is not a dependency: two phones with different languages would overwrite each other forever.
    const serverLanguage = getTable(store.getState().records, 'user').get(userId)?.language;
    if (!isOnline || language === serverLanguage) return;
    api.requestJson({ method: 'PATCH', path: '/me', body: { language } }).catch(() => undefined);
  }, [api, store, userId, language, isOnline]);
}
