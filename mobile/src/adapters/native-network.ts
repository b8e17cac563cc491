import NetInfo from '@react-native-community/netinfo';

// A plant network has no internet, and the reachability probe would contact a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToNetworkChanges(listener: () => void): () => void {
  let previousConnection: string | undefined;
  // NetInfo also reports the initial state and each change of signal strength.
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const connection = `${type} ${isConnected}`;
    if (previousConnection !== undefined && connection !== previousConnection) listener();
    previousConnection = connection;
  });
}
