import { getFileUrl } from '@plant-safety/domain/files/file-schema';
import { ApiError } from '../api/api-errors';
import { UPLOAD_COMMAND_NAME, type OutboxCommand } from '../store/plant-store';
import { deleteCommand, setCommandStatus } from './outbox';
import { referencesRecord } from './pending-commands';
import type { SyncContext } from './sync-context';

type SendResult = 'accepted' | 'rejected' | 'server_error';

/** These concern the session or the connection, not the command. */
const INTERRUPTING_STATUSES = [401, 408, 429, 502, 503, 504];

/** Throws when no command can be sent now. `rejectionCode` replaces the code of a 4xx response. */
async function settleRequest(
  context: SyncContext,
  command: OutboxCommand,
  request: Promise<unknown>,
  rejectionCode?: string,
): Promise<SendResult> {
  try {
    await request;
    return 'accepted';
  } catch (error) {
    if (!(error instanceof ApiError) || INTERRUPTING_STATUSES.includes(error.status)) throw error;
    if (error.status >= 500) return 'server_error';
    await setCommandStatus(context, command, 'rejected', rejectionCode ?? error.code);
    return 'rejected';
  }
}

function sendCommand(context: SyncContext, command: OutboxCommand): Promise<SendResult> {
  const { id, method, path, body } = command;
  return settleRequest(context, command, context.api.requestJson({ method, path, body, idempotencyKey: id }));
}

function sendUpload(context: SyncContext, upload: OutboxCommand): Promise<SendResult> {
  const { api, files } = context;
  const { id, method, path } = upload;
  const file = files.findContent(id);
  if (file) return settleRequest(context, upload, api.requestJson({ method, path, file, idempotencyKey: id }));
  // Without a local file, the photo is lost unless an earlier upload has stored it.
  const download = api.requestBytes({ path: getFileUrl(id), query: { size: 'thumbnail' } });
  return settleRequest(context, upload, download, 'photo_lost');
}

function isBlockedBy(command: OutboxCommand, blockingCommand: OutboxCommand): boolean {
  if (command.id === blockingCommand.id) return true;
  if (blockingCommand.isCreate) return referencesRecord(command, blockingCommand.recordId);
  return command.recordId === blockingCommand.recordId && command.priority !== 'urgent';
}

function findNextCommand(commands: OutboxCommand[], deferredCommands: OutboxCommand[]): OutboxCommand | undefined {
  const rejectedCreates = commands.filter(({ isCreate, status }) => isCreate && status === 'rejected');
  const blockingCommands = [...rejectedCreates, ...deferredCommands];
  const candidates: OutboxCommand[] = [];
  for (const command of commands) {
    if (command.status !== 'pending' || command.name === UPLOAD_COMMAND_NAME) continue;
    if (!blockingCommands.some((blockingCommand) => isBlockedBy(command, blockingCommand))) candidates.push(command);
    // A blocked create blocks the commands of its own record in turn.
    else if (command.isCreate) blockingCommands.push(command);
  }
  return candidates.find(({ priority }) => priority === 'urgent') ?? candidates[0];
}

/** Sends the pending commands in order. Returns false when a server error has deferred some. */
export async function sendPendingCommands(context: SyncContext): Promise<boolean> {
  const deferredCommands: OutboxCommand[] = [];
  for (;;) {
    const command = findNextCommand(context.store.getState().commands, deferredCommands);
    if (!command) return deferredCommands.length === 0;
    const result = await sendCommand(context, command);
    if (result === 'accepted') await setCommandStatus(context, command, 'acknowledged');
    if (result === 'server_error') deferredCommands.push(command);
  }
}

/** Uploads the pending photos in order. Returns false when a server error has deferred some. */
export async function sendPendingUploads(context: SyncContext): Promise<boolean> {
  const { commands } = context.store.getState();
  let isComplete = true;
  for (const upload of commands.filter(({ name, status }) => name === UPLOAD_COMMAND_NAME && status === 'pending')) {
    const result = await sendUpload(context, upload);
    if (result === 'accepted') await deleteCommand(context, upload);
    if (result === 'server_error') isComplete = false;
  }
  return isComplete;
}
