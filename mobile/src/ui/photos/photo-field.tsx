import { getFileId } from '@plant-safety/domain/files/file-schema';
import { MAX_PHOTO_COUNT } from '@plant-safety/domain/records/field-schemas';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { PhotoCaptureSheet } from '../camera/photo-capture-sheet';
import { FieldError, type FieldBinding } from '../forms/field-frame';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { createThemedStyles, radius, spacing } from '../theme';
import { Touchable } from '../touchable';
import { Photo } from './photo';
import { PhotoViewer } from './photo-viewer';

export function PhotoField({
  value,
  onChange,
  error,
  maxCount = MAX_PHOTO_COUNT,
}: FieldBinding<string[]> & { maxCount?: number }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { files } = useServices();
  const { store } = useSession();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  function removePhoto(url: string): void {
    setViewedIndex(null);
    onChange(value.filter((candidate) => candidate !== url));
    const fileId = getFileId(url);
    const isQueued = store.getState().commands.some(({ id }) => id === fileId);
    if (!isQueued) files.deleteFile(fileId);
  }

  return (
    <>
      <Row wrap>
        {value.map((url, index) => (
          <Touchable
            key={url}
            aria-label={t('camera.photoIndex', { index: index + 1, total: value.length })}
            onPress={() => setViewedIndex(index)}
          >
            <Photo url={url} style={styles.tile} />
          </Touchable>
        ))}
        {value.length < maxCount && (
          <Touchable style={[styles.tile, styles.addButton]} onPress={() => setIsCameraOpen(true)}>
            <Icon icon={Camera} color="brand" />
            <Text variant="badge" color="brand" align="center">
              {t('camera.addPhoto')}
            </Text>
          </Touchable>
        )}
      </Row>
      <FieldError error={error} />
      {isCameraOpen && (
        <PhotoCaptureSheet onCapture={(url) => onChange([...value, url])} onClose={() => setIsCameraOpen(false)} />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          urls={value}
          initialIndex={viewedIndex}
          onRemove={removePhoto}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: 88, height: 88 },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.brandSurface,
  },
}));
