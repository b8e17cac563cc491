import { createApiClient } from '../../api/api-client';
import { ApiError } from '../../api/api-errors';
import type { AppServices, SecureStore } from '../../services/app-services';

/** A session that has ended on the phone. The server sends its pushes to this phone until it is told. */
interface PendingLogout {
  serverUrl: string;
  token: string;
}

type LogoutServices = Pick<AppServices, 'fetch' | 'secureStore'>;

const STORAGE_KEY = 'pending-logouts';
/** The secure store limits the size of a value. */
const MAX_STORED_COUNT = 5;

async function listPendingLogouts(secureStore: SecureStore): Promise<PendingLogout[]> {
  return JSON.parse((await secureStore.getItem(STORAGE_KEY)) ?? '[]');
}

export async function addPendingLogout(secureStore: SecureStore, logout: PendingLogout): Promise<void> {
  const logouts = [...(await listPendingLogouts(secureStore)), logout];
  await secureStore.setItem(STORAGE_KEY, JSON.stringify(logouts.slice(-MAX_STORED_COUNT)));
}

/** Returns true when the session no longer exists on the server. */
async function sendLogout({ fetch }: LogoutServices, logout: PendingLogout): Promise<boolean> {
  try {
    await createApiClient({ fetch, ...logout }).requestJson({ method: 'POST', path: '/auth/logout' });
    return true;
  } catch (error) {
    return error instanceof ApiError && error.status === 401;
  }
}

/** Returns true when none remains. */
export async function sendPendingLogouts(services: LogoutServices): Promise<boolean> {
  const { secureStore } = services;
  for (const logout of await listPendingLogouts(secureStore)) {
    if (!(await sendLogout(services, logout))) continue;
    const remainingLogouts = (await listPendingLogouts(secureStore)).filter(({ token }) => token !== logout.token);
    await secureStore.setItem(STORAGE_KEY, JSON.stringify(remainingLogouts));
  }
  return (await listPendingLogouts(secureStore)).length === 0;
}
