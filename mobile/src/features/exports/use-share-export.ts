import { ConflictError } from '@plant-safety/domain/errors/domain-errors';
import { formatFileName } from '@plant-safety/domain/exports/export-file-name';
import { EXPORT_CONTENT_TYPES, type ExportFormat } from '@plant-safety/domain/exports/export-schema';
import { useNavigation } from 'expo-router';
import type { QueryParameters } from '../../api/api-client';
import { NetworkError } from '../../api/api-errors';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/use-session';
import { UPLOAD_COMMAND_NAME, type OutboxCommand } from '../../store/plant-store';

export interface ExportRequest {
  path: string;
  query?: QueryParameters;
  nameParts: (string | null | undefined)[];
  format: ExportFormat;
  /** The export fails while one of these records has a pending command. */
  recordIds?: (string | null)[];
}

/** Otherwise a permit that this phone has suspended would print as active. */
function assertCommandsSent(commands: OutboxCommand[], recordIds: (string | null)[]): void {
  const command = commands.find(
    ({ name, status, recordId }) =>
      status === 'pending' && name !== UPLOAD_COMMAND_NAME && recordIds.includes(recordId),
  );
  if (command)
    throw new ConflictError('unsent_changes', `record ${command.recordId} has pending command ${command.id}`);
}

/** Returns a function that sends the outbox, downloads a file and opens the share sheet with it. */
export function useShareExport(): (request: ExportRequest) => Promise<void> {
  const { api, engine, store } = useSession();
  const { files } = useServices();
  const navigation = useNavigation();

  return async ({ path, query, nameParts, format, recordIds = [] }) => {
    await engine.synchronize();
    const { isOnline, commands } = store.getState();
    if (!isOnline) throw new NetworkError(`GET ${path} requires a connection`);
    assertCommandsSent(commands, recordIds);
    const content = await api.requestBytes({ path, query });
    // The share sheet must not cover a screen that the user opened during the download.
    if (!navigation.isFocused()) return;
    await files.shareContent(formatFileName(nameParts, format), EXPORT_CONTENT_TYPES[format], content);
  };
}
