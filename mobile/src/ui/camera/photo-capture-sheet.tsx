import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import { getFileUrl } from '@plant-safety/domain/files/file-schema';
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { PhotoViewHandle } from '../../services/app-services';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { Sheet } from '../sheets/sheet';
import { createThemedStyles, spacing } from '../theme';
import { Touchable } from '../touchable';
import { useAction } from '../use-action';
import { CameraFrame } from './camera-frame';

interface PhotoCaptureSheetProps {
  /** Receives the URL that the photo has after its upload. Until then it is a local file. */
  onCapture(photoUrl: string): void;
  onClose(): void;
}

export function PhotoCaptureSheet({ onCapture, onClose }: PhotoCaptureSheetProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { camera, files, generateId } = useServices();
  const viewRef = useRef<PhotoViewHandle>(null);

  const capture = useAction(async () => {
    if (!viewRef.current) return;
    const fileId = generateId();
    try {
      await files.storePhoto(await viewRef.current.capturePhoto(), fileId);
    } catch (error) {
      throw new DomainError(0, 'photo_failed', `capture of file ${fileId} failed: ${String(error)}`);
    }
    onCapture(getFileUrl(fileId));
    onClose();
  });

  return (
    <Sheet title={t('camera.addPhoto')} isScrollable={false} onClose={onClose}>
      <View style={styles.content}>
        <CameraFrame
          renderView={(isTorchOn) => (
            <>
              <camera.PhotoView ref={viewRef} isTorchOn={isTorchOn} />
              <Touchable aria-label={t('camera.takePhoto')} style={styles.shutter} onPress={() => void capture.run()}>
                <View style={styles.shutterCenter}>{capture.isRunning && <ActivityIndicator aria-hidden />}</View>
              </Touchable>
            </>
          )}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1, paddingHorizontal: spacing.lg },
  shutter: {
    position: 'absolute',
    bottom: spacing.xxl,
    alignSelf: 'center',
    width: 84,
    height: 84,
    padding: spacing.xs,
    borderRadius: 42,
    borderWidth: 4,
    borderColor: colors.onCamera,
  },
  shutterCenter: { flex: 1, justifyContent: 'center', borderRadius: 34, backgroundColor: colors.onCamera },
}));
