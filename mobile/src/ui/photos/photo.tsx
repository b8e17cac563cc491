import { getFileId } from '@plant-safety/domain/files/file-schema';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../services/services-context';
import { usePlantState, useSession } from '../../session/use-session';
import { Icon } from '../icon';
import { createThemedStyles, radius } from '../theme';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Shows the local file until it is uploaded. A failed load retries, because a record arrives before its photos. */
export function PhotoImage({ url, isFullSize }: { url: string; isFullSize?: boolean }): ReactElement {
  const { files } = useServices();
  const { api } = useSession();
  const [failureCount, setFailureCount] = useState(0);
  const [retryCount, setRetryCount] = useState(0);
  const fileId = getFileId(url);
  // Re-renders when the upload ends and deletes the local file.
  usePlantState(({ commands }) => commands.some(({ id }) => id === fileId));
  const localUri = files.findUri(fileId);
  const path = isFullSize ? url : `${url}?size=thumbnail`;
  const source = useMemo(() => (localUri ? { uri: localUri } : api.getImageSource(path)), [api, localUri, path]);

  useEffect(() => {
    if (failureCount === 0) return undefined;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * failureCount);
    const timer = setTimeout(() => setRetryCount(failureCount), delayMs);
    return () => clearTimeout(timer);
  }, [failureCount]);

  return (
    <Image
      key={retryCount}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      source={source}
      recyclingKey={url}
      contentFit={isFullSize ? 'contain' : 'cover'}
      onError={() => setFailureCount(retryCount + 1)}
    />
  );
}

/** A thumbnail above a placeholder. `style` sets its size. */
export function Photo({ url, style }: { url: string; style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon icon={ImageIcon} />
      <PhotoImage url={url} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
