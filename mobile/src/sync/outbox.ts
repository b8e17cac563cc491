import { listReferencedFileIds } from '@plant-safety/domain/files/file-schema';
import { UPLOAD_COMMAND_NAME, type OutboxCommand } from '../store/plant-store';
import type { CommandDefinition } from './command-definition';
import { applyPendingCommands, listCommandChanges } from './pending-commands';
import type { SyncContext } from './sync-context';

function listUploads({ store }: SyncContext, command: OutboxCommand): OutboxCommand[] {
  const { commands } = store.getState();
  return [...new Set(listReferencedFileIds(command.body))]
    .filter((fileId) => !commands.some(({ id }) => id === fileId))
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

export async function setCommandStatus(
  context: SyncContext,
  command: OutboxCommand,
  status: OutboxCommand['status'],
  errorCode: string | null = null,
): Promise<void> {
  const updatedCommand = { ...command, status, errorCode };
  await context.database.updateCommand(updatedCommand);
  const updateList = (commands: OutboxCommand[]): OutboxCommand[] =>
    commands.map((candidate) => (candidate.id === command.id ? updatedCommand : candidate));
  // An acknowledged command still applies, so the records do not change.
  if (status === 'acknowledged') context.store.setState(({ commands }) => ({ commands: updateList(commands) }));
  else replaceCommands(context, updateList);
}

/** Deletes a command with its photos. Deleting a create also deletes the later commands of that record. */
export async function deleteCommand(context: SyncContext, command: OutboxCommand): Promise<void> {
  const ownIds = [command.id, ...listReferencedFileIds(command.body)];
  const deletedCommands = context.store
    .getState()
    .commands.filter(({ id, recordId }) => ownIds.includes(id) || (command.isCreate && recordId === command.recordId));
  const deletedIds = deletedCommands.map(({ id }) => id);
  await context.database.deleteCommands(deletedIds);
  for (const { id, name } of deletedCommands) if (name === UPLOAD_COMMAND_NAME) context.files.deleteFile(id);
  replaceCommands(context, (commands) => commands.filter(({ id }) => !deletedIds.includes(id)));
}
