import { ApiError } from '../api/api-errors';
import { UPLOAD_COMMAND_NAME, type OutboxCommand } from '../store/plant-store';
import { deleteCommand, setCommandStatus } from './outbox';
import { referencesRecord } from './pending-commands';
import type { SyncContext } from './sync-context';

type SendResult = 'accepted' | 'rejected' | 'server_error';

/** These concern the session or the connection, not the command. */
const INTERRUPTING_STATUSES = [401, 408, 429, 502, 503, 504];

/** Throws when no command can be sent now. */
async function sendCommand(context: SyncContext, command: OutboxCommand, file?: Blob): Promise<SendResult> {
  const { id, method, path, body } = command;
  try {
    await context.api.requestJson({ method, path, idempotencyKey: id, ...(file ? { file } : { body }) });
    return 'accepted';
  } catch (error) {
    if (!(error instanceof ApiError) || INTERRUPTING_STATUSES.includes(error.status)) throw error;
    if (error.status >= 500) return 'server_error';
    await setCommandStatus(context, command, 'rejected', error.code);
    return 'rejected';
  }
}

function isBlockedBy(command: OutboxCommand, failedCommand: OutboxCommand): boolean {
  if (command.id === failedCommand.id) return true;
  if (failedCommand.isCreate) return referencesRecord(command, failedCommand.recordId);
  return command.recordId === failedCommand.recordId && command.priority !== 'urgent';
}

function findNextCommand(commands: OutboxCommand[], deferredCommands: OutboxCommand[]): OutboxCommand | undefined {
  const rejectedCreates = commands.filter(({ isCreate, status }) => isCreate && status === 'rejected');
  const failedCommands = [...rejectedCreates, ...deferredCommands];
  const candidates = commands.filter(
    (command) =>
      command.status === 'pending' &&
      command.name !== UPLOAD_COMMAND_NAME &&
      !failedCommands.some((failedCommand) => isBlockedBy(command, failedCommand)),
  );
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
    const file = context.files.findContent(upload.id);
    if (!file) {
      await setCommandStatus(context, upload, 'rejected', 'photo_lost');
      continue;
    }
    const result = await sendCommand(context, upload, file);
    if (result === 'accepted') await deleteCommand(context, upload);
    if (result === 'server_error') isComplete = false;
  }
  return isComplete;
}
