import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { getFileId, getFileUrl, MAX_FILE_BYTE_COUNT } from '@plant-safety/domain/files/file-schema';
import { MATERIAL_CONTENT_TYPE } from '@plant-safety/domain/training/course-schema';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { Button, IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { FieldError, type FieldBinding } from '../../ui/forms/field-frame';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';

/** Stores the picked file on the phone. Saving the course uploads it. */
export function PdfField({ url, name }: Record<'url' | 'name', FieldBinding<string | null>>): ReactElement {
  const t = useTranslate();
  const { files, generateId } = useServices();

  async function attachPdf(): Promise<void> {
    const fileId = generateId();
    const pickedDocument = await files.pickDocument([MATERIAL_CONTENT_TYPE], fileId);
    if (!pickedDocument) return;
    if (pickedDocument.byteCount > MAX_FILE_BYTE_COUNT) {
      files.deleteFile(fileId);
      throw new ValidationError(
        'file_too_large',
        `byteCount ${pickedDocument.byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`,
      );
    }
    name.onChange(pickedDocument.name);
    url.onChange(getFileUrl(fileId));
  }

  function removePdf(): void {
    if (url.value) files.deleteFile(getFileId(url.value));
    name.onChange(null);
    url.onChange(null);
  }

  if (url.value === null) {
    return (
      <Button compact variant="tinted" icon={Paperclip} label={t('training.editor.attachPdf')} onPress={attachPdf} />
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          title={name.value || t('training.material.pdf')}
          leading={<IconTile icon={FileText} tone="brand" />}
          action={
            <IconButton icon={X} color="textSecondary" label={t('training.editor.removePdf')} onPress={removePdf} />
          }
        />
      </ListCard>
      <FieldError error={url.error ?? name.error} />
    </>
  );
}
