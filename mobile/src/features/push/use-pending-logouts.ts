import { useEffect } from 'react';
import { useServices } from '../../services/services-context';
import { useAccount } from '../../session/use-account';
import { RetryLoop } from '../../sync/retry-loop';
import { sendPendingLogouts } from './pending-logouts';

/** At start-up and after each sign-out, retries the pending logouts until the server has received them. */
export function usePendingLogouts(): void {
  const services = useServices();
  const sessionToken = useAccount((account) => account.session?.token);

  useEffect(() => {
    const loop = new RetryLoop(async () => {
      const isComplete = await sendPendingLogouts(services);
      if (isComplete) loop.stop();
      return isComplete;
    }, 0);
    void loop.requestRun();
    const unsubscribe = services.subscribeToNetworkChanges(() => void loop.requestRun());
    return () => {
      loop.stop();
      unsubscribe();
    };
  }, [services, sessionToken]);
}
