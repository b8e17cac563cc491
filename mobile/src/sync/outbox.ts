import { listReferencedFileIds } from '@plant-safety/domain/files/file-schema';
import { RECORD_TYPES } from '@plant-safety/domain/records/resource-paths';
import { UPLOAD_COMMAND_NAME, type OutboxCommand } from '../store/plant-store';
import { getTable, type RecordTables } from '../store/record-tables';
import type { CommandDefinition } from './command-definition';
import { applyPendingCommands, listCommandChanges } from './pending-commands';
import type { SyncContext } from './sync-context';

/** Scans the whole working set, so it is not called for a newly captured photo. */
function hasFileReference(records: RecordTables, fileId: string): boolean {
  return RECORD_TYPES.some((recordType) =>
    JSON.stringify([...getTable(records, recordType).values()]).includes(fileId),
  );
}

/** A photo that is copied from another record is uploaded once, by the phone that captured it. */
function listUploads({ store, files }: SyncContext, command: OutboxCommand): OutboxCommand[] {
  const { commands, records } = store.getState();
  return [...new Set(listReferencedFileIds(command.body))]
    .filter((fileId) => !commands.some(({ id }) => id === fileId))
    .filter((fileId) => files.findUri(fileId) !== null || !hasFileReference(records, fileId))
    .map((fileId) => ({
      ...command,
      id: fileId,
      name: UPLOAD_COMMAND_NAME,
      path: `/files?id=${fileId}`,
      body: {},
      isCreate: false,
    }));
}

function replaceCommands({ store, userId }: SyncContext, update: (commands: OutboxCommand[]) => OutboxCommand[]): void {
  store.setState((state) => {
    const commands = update(state.commands);
    return { commands, records: applyPendingCommands(state.serverRecords, commands, userId) };
  });
}

/** Stores a command and the uploads of its photos. Throws, storing nothing, when it violates a rule or the disk is full. */
export async function enqueueCommand<Input extends object>(
  context: SyncContext,
  definition: CommandDefinition<Input>,
  recordId: string,
  input: Input,
): Promise<void> {
  const { store, database, clock, userId } = context;
  const { name, recordType, isCreate, priority = 'normal' } = definition;
  // A form can be submitted again while its screen closes.
  if (isCreate && getTable(store.getState().records, recordType).has(recordId)) return;
  const capturedAt = clock.getTime();
  const command: OutboxCommand = {
    id: context.generateId(),
    name,
    recordType,
    recordId,
    method: 'POST',
    path: definition.getPath(recordId),
    body: isCreate ? { ...input, id: recordId, capturedAt } : { ...input, capturedAt },
    isCreate,
    priority,
    capturedAt,
    status: 'pending',
    errorCode: null,
  };
  listCommandChanges(store.getState().records, command, userId);

  const newCommands = [command, ...listUploads(context, command)];
  await database.insertCommands(newCommands);
  store.setState(({ commands, records }) => ({
    commands: [...commands, ...newCommands],
    records: applyPendingCommands(records, [command], userId),
  }));
}

function replaceCommand(commands: OutboxCommand[], command: OutboxCommand): OutboxCommand[] {
  return commands.map((candidate) => (candidate.id === command.id ? command : candidate));
}

/** A write failure is ignored, so that a full disk does not stop the queue. Sending a command again is harmless. */
export async function setCommandStatus(
  context: SyncContext,
  command: OutboxCommand,
  status: OutboxCommand['status'],
  errorCode: string | null = null,
): Promise<void> {
  const updatedCommand = { ...command, status, errorCode };
  await context.database.updateCommand(updatedCommand).catch(() => undefined);
  if (status === 'acknowledged') {
    // An acknowledged command still applies, so the records do not change.
    context.store.setState(({ commands }) => ({ commands: replaceCommand(commands, updatedCommand) }));
  } else {
    replaceCommands(context, (commands) => replaceCommand(commands, updatedCommand));
  }
}

function listDeletedCommands({ store }: SyncContext, command: OutboxCommand): OutboxCommand[] {
  const { commands, serverRecords } = store.getState();
  const isDeleted = ({ id, name, recordId }: OutboxCommand): boolean =>
    id === command.id || (command.isCreate && recordId === command.recordId && name !== UPLOAD_COMMAND_NAME);
  const deletedCommands = commands.filter(isDeleted);
  const requiredFileIds = commands.flatMap((candidate) =>
    isDeleted(candidate) ? [] : listReferencedFileIds(candidate.body),
  );
  const unusedFileIds = deletedCommands
    .flatMap(({ body }) => listReferencedFileIds(body))
    .filter((fileId) => !requiredFileIds.includes(fileId) && !hasFileReference(serverRecords, fileId));
  return [...deletedCommands, ...commands.filter(({ id }) => unusedFileIds.includes(id))];
}

/**
 * Deletes a command with the photos that no other command or record references.
 * Deleting a create also deletes the later commands of that record.
 */
export async function deleteCommand(context: SyncContext, command: OutboxCommand): Promise<void> {
  const deletedCommands = listDeletedCommands(context, command);
  const deletedIds = deletedCommands.map(({ id }) => id);
  await context.database.deleteCommands(deletedIds);
  for (const { id, name } of deletedCommands) if (name === UPLOAD_COMMAND_NAME) context.files.deleteFile(id);
  replaceCommands(context, (commands) => commands.filter(({ id }) => !deletedIds.includes(id)));
}

export function deleteFileUnlessQueued({ store, files }: SyncContext, fileId: string): void {
  if (!store.getState().commands.some(({ id }) => id === fileId)) files.deleteFile(fileId);
}
