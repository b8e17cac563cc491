import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { useTranslate } from '../../session/use-account';
import { IconButton } from '../button';
import { Row } from '../layout';
import { Text } from '../text';
import { createThemedStyles, spacing } from '../theme';
import { PhotoImage } from './photo';

interface PhotoViewerProps {
  urls: string[];
  initialIndex?: number;
  onRemove?(url: string): void;
  onClose(): void;
}

const BUTTON_COLORS = { color: 'onCamera', background: 'cameraControl' } as const;

/** Full screen, with pinch and double-tap zoom. */
export function PhotoViewer({ urls, initialIndex = 0, onRemove, onClose }: PhotoViewerProps): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  // A push can open another screen, which the modal must not cover.
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const url = urls[index];
  if (!url) return null;
  const title = t('camera.photoIndex', { index: index + 1, total: urls.length });
  return (
    <Modal
      visible={isFocused}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer}>
        <ResumableZoom key={url} maxScale={6}>
          <View style={{ width, height }}>
            <PhotoImage url={url} isFullSize />
          </View>
        </ResumableZoom>
        <Row justify="space-between" style={[styles.toolbar, { top: insets.top + spacing.md }]}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} {...BUTTON_COLORS} />
          {onRemove && (
            <IconButton icon={Trash} label={t('camera.removePhoto')} onPress={() => onRemove(url)} {...BUTTON_COLORS} />
          )}
        </Row>
        {urls.length > 1 && (
          <Row justify="space-between" style={[styles.toolbar, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon={ChevronLeft}
              label={t('camera.previousPhoto')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
              {...BUTTON_COLORS}
            />
            <Text variant="label" color="onCamera">
              {title}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={t('camera.nextPhoto')}
              disabled={index === urls.length - 1}
              onPress={() => setIndex(index + 1)}
              {...BUTTON_COLORS}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.camera },
  toolbar: { position: 'absolute', left: spacing.lg, right: spacing.lg },
}));
