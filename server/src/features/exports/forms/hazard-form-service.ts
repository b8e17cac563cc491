import { getFileUrl } from '@plant-safety/domain/files/file-schema';
import sharp from 'sharp';
import type { ServerDependencies } from '../../../server-dependencies';
import type { FileRow } from '../../files/file-tables';
import { getHazard } from '../../hazards/hazard-repository';
import { loadExportContext, type ReadRunner } from '../export-context';
import type { ExportFile } from '../export-file';
import { renderForms } from './form-renderer';
import { getHazardLinks } from './form-repository';
import { buildHazardForm, type PhotosByUrl } from './hazard-form';

/** About 300 dpi at the printed size. */
const PHOTO_PIXEL_SIZE = 1024;

function resizePhoto(content: Buffer): Promise<Buffer> {
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_PIXEL_SIZE, PHOTO_PIXEL_SIZE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** A lost or undecodable file is logged and omitted; the form marks its position. */
async function loadPhotos(files: FileRow[], { fileStore, logger }: ServerDependencies): Promise<PhotosByUrl> {
  const photosByUrl: PhotosByUrl = new Map();
  for (const { id, storageKey } of files) {
    try {
      photosByUrl.set(getFileUrl(id), await resizePhoto(await fileStore.readFile(storageKey)));
    } catch (error) {
      logger.warn(`file ${id} is not a readable photo: ${String(error)}`);
    }
  }
  return photosByUrl;
}

export async function exportHazardForm(
  runRead: ReadRunner,
  hazardId: string,
  dependencies: ServerDependencies,
): Promise<ExportFile> {
  const { hazard, links, exportContext } = await runRead(async (context) => {
    const hazard = await getHazard(context.transaction, hazardId);
    const links = await getHazardLinks(context.transaction, hazard);
    return { hazard, links, exportContext: await loadExportContext(context) };
  });
  const form = buildHazardForm(hazard, links, await loadPhotos(links.photoFiles, dependencies), exportContext);
  return { nameParts: [form.number], format: 'pdf', content: await renderForms(form.number, [form], exportContext) };
}
