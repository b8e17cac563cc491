import { ConflictError } from '@plant-safety/domain/errors/domain-errors';
import { listReferencedFileIds } from '@plant-safety/domain/files/file-schema';
import type { WriteMethod } from '../api/api-client';
import { ApiError, NetworkError } from '../api/api-errors';
import { UPLOAD_COMMAND_NAME } from '../store/plant-store';
import { listUnsentCommands } from './pending-commands';
import type { SyncContext } from './sync-context';
import type { SyncEngine } from './sync-engine';

export interface OnlineCommand {
  method?: WriteMethod;
  path: string;
  body?: object;
  /** The command is refused while one of these records, or one that `path` names, has an unsent command. */
  linkedRecordIds?: string[];
}

/** Runs the writes that need the server's decision: approvals, assignments, verifications and configuration. */
export class OnlineCommandRunner {
  /** Repeating a request whose response was lost reuses its key, so that it applies once. */
  private unansweredRequest: { fingerprint: string; idempotencyKey: string } | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly engine: SyncEngine,
  ) {}

  async runCommand<Result>({ method = 'POST', path, body = {}, linkedRecordIds = [] }: OnlineCommand): Promise<Result> {
    await this.engine.synchronize();
    const { isOnline, commands } = this.context.store.getState();
    if (!isOnline) throw new NetworkError(`${method} ${path} requires a connection`);
    const unsentCommand = listUnsentCommands(commands).find(
      ({ name, recordId }) =>
        name !== UPLOAD_COMMAND_NAME && (path.includes(recordId) || linkedRecordIds.includes(recordId)),
    );
    if (unsentCommand) {
      throw new ConflictError(
        'unsent_changes',
        `record ${unsentCommand.recordId} has unsent command ${unsentCommand.id}`,
      );
    }

    const uploadedFileIds = await this.uploadFiles(body);
    const result = await this.sendRequest<Result>({ method, path, body });
    for (const fileId of uploadedFileIds) this.context.files.deleteFile(fileId);
    await this.engine.synchronize();
    return result;
  }

  private async uploadFiles(body: object): Promise<string[]> {
    const uploadedFileIds: string[] = [];
    for (const id of listReferencedFileIds(body)) {
      const file = this.context.files.findContent(id);
      if (!file) continue;
      await this.context.api.requestJson({ method: 'POST', path: '/files', query: { id }, file });
      uploadedFileIds.push(id);
    }
    return uploadedFileIds;
  }

  private async sendRequest<Result>(request: OnlineCommand): Promise<Result> {
    const fingerprint = JSON.stringify(request);
    const previousKey =
      this.unansweredRequest?.fingerprint === fingerprint ? this.unansweredRequest.idempotencyKey : null;
    const idempotencyKey = previousKey ?? this.context.generateId();
    this.unansweredRequest = null;
    try {
      return await this.context.api.requestJson<Result>({ ...request, idempotencyKey });
    } catch (error) {
      // A 5xx can follow a commit whose confirmation the server did not receive.
      const isRefused = error instanceof ApiError && error.status < 500;
      if (!isRefused) this.unansweredRequest = { fingerprint, idempotencyKey };
      throw error;
    }
  }
}
