import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import { getFileId } from '@plant-safety/domain/files/file-schema';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/use-session';

interface MaterialFile {
  /** Null until the file is stored on the phone. */
  uri: string | null;
  error: Error | null;
  downloadAgain(): Promise<unknown>;
}

/** The local copy of a course's PDF. With `shouldDownload`, a missing copy is downloaded. */
export function useMaterialFile(
  courseId: string,
  materialUrl: string,
  { shouldDownload }: { shouldDownload: boolean },
): MaterialFile {
  const { files } = useServices();
  const { api, drafts } = useSession();
  // A file that is named by its id alone is a pending upload.
  const fileName = `${getFileId(materialUrl)}.pdf`;
  const uri = files.findUri(fileName);

  async function deleteReplacedFile(): Promise<void> {
    const draftKey = `course-material:${courseId}`;
    const previousFileName = drafts.findDraft<{ fileName: string }>(draftKey)?.fileName;
    if (previousFileName && previousFileName !== fileName) files.deleteFile(previousFileName);
    await drafts.saveDraft(draftKey, { fileName });
  }

  async function downloadFile(): Promise<string> {
    const content = await api.requestBytes({ path: materialUrl });
    await files.writeFile(fileName, content).catch((error: unknown) => {
      throw new DomainError(0, 'storage_failed', `writing ${fileName} failed: ${String(error)}`);
    });
    await deleteReplacedFile();
    return fileName;
  }

  const { error, isFetching, refetch } = useQuery({
    queryKey: [materialUrl],
    queryFn: downloadFile,
    enabled: shouldDownload && uri === null,
  });
  return {
    uri,
    error: isFetching ? null : error,
    downloadAgain: () => refetch({ throwOnError: true }),
  };
}
