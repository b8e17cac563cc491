import type { RecordChange } from '@plant-safety/domain/sync/sync-protocol';
import type { OutboxCommand } from '../store/plant-store';
import { getTable, RecordTablesBuilder, type RecordTables } from '../store/record-tables';
import { findCommandDefinition } from './command-registry';

/** Throws when `command` violates a rule. */
export function listCommandChanges(records: RecordTables, command: OutboxCommand, userId: string): RecordChange[] {
  const definition = findCommandDefinition(command.name);
  const actor = getTable(records, 'user').get(userId);
  if (!definition || !actor?.plantId) return [];
  const context = { records, actor, plantId: actor.plantId, now: command.capturedAt, commandId: command.id };
  return definition.listChanges(command.recordId, command.body, context);
}

/** Skips a command that is rejected, already applied by the server, or no longer valid. Never throws. */
export function applyPendingCommands(
  serverRecords: RecordTables,
  commands: OutboxCommand[],
  userId: string,
): RecordTables {
  const builder = new RecordTablesBuilder(serverRecords);
  for (const command of commands) {
    if (command.status === 'rejected') continue;
    try {
      for (const change of listCommandChanges(builder.tables, command, userId)) builder.applyChange(change);
    } catch {
      // The server decides; its rejection gives the user the reason.
    }
  }
  return builder.tables;
}

/** The commands whose content the server does not have, without read marks. */
export function listUnsentCommands(commands: OutboxCommand[]): OutboxCommand[] {
  return commands.filter((command) => command.status !== 'acknowledged' && command.priority !== 'silent');
}

export function countRecordsWithStatus(commands: OutboxCommand[], status: 'pending' | 'rejected'): number {
  const matchingCommands = listUnsentCommands(commands).filter((command) => command.status === status);
  return new Set(matchingCommands.map((command) => command.recordId)).size;
}

export function referencesRecord(command: OutboxCommand, recordId: string): boolean {
  return command.recordId === recordId || Object.values(command.body).includes(recordId);
}
