import type { ActionContext } from '@plant-safety/domain/records/action-context';
import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import { getRecordPath, RESOURCE_PATHS, type RecordType } from '@plant-safety/domain/records/resource-paths';
import type { RecordChange } from '@plant-safety/domain/sync/sync-protocol';
import type { MessageKey } from '@plant-safety/locales/translator';
import type { ZodType } from 'zod';
import type { OutboxCommand } from '../store/plant-store';
import { getTable, type RecordTables } from '../store/record-tables';

export interface CommandContext extends ActionContext {
  plantId: string;
  records: RecordTables;
}

interface CommandOptions<Type extends RecordType, Input> {
  recordType: Type;
  /** Names the command on the screen of waiting items. */
  labelKey: MessageKey;
  inputSchema: ZodType<Input>;
  priority?: OutboxCommand['priority'];
}

/** A write that the phone queues, and its effect on the records until the server has applied it. */
export interface CommandDefinition<Input = object> extends CommandOptions<RecordType, Input> {
  name: string;
  isCreate: boolean;
  getPath(recordId: string): string;
  /** Throws when the command violates a rule. */
  listChanges(recordId: string, body: unknown, context: CommandContext): RecordChange[];
}

interface CreateCommandOptions<Type extends RecordType, Input> extends CommandOptions<Type, Input> {
  createRecord(input: Input, context: CommandContext): RecordsByType[Type];
}

interface UpdateCommandOptions<Type extends RecordType, Input> extends CommandOptions<Type, Input> {
  /** The last segment of the request path. */
  action: string;
  updateRecord(record: RecordsByType[Type], input: Input, context: CommandContext): RecordsByType[Type];
  /** The list that the command appends to. A row with the command's id shows that the server has applied it. */
  getAppendedRows(record: RecordsByType[Type]): { id: string }[];
  /** The changes to other records. `record` is the updated one. */
  listSideEffects?(record: RecordsByType[Type], context: CommandContext, input: Input): RecordChange[];
}

/** Defines `POST /<resource>`. */
export function defineCreateCommand<Type extends RecordType, Input>(
  options: CreateCommandOptions<Type, Input>,
): CommandDefinition<Input> {
  const { recordType, inputSchema, createRecord } = options;
  return {
    ...options,
    name: `${recordType}.create`,
    isCreate: true,
    getPath: () => RESOURCE_PATHS[recordType],
    listChanges(recordId, body, context) {
      if (getTable(context.records, recordType).has(recordId)) return [];
      return [{ recordType, recordId, record: createRecord(inputSchema.parse(body), context) }];
    },
  };
}

/** Defines `POST /<resource>/:id/<action>`. */
export function defineUpdateCommand<Type extends RecordType, Input>(
  options: UpdateCommandOptions<Type, Input>,
): CommandDefinition<Input> {
  const { recordType, action, inputSchema, updateRecord, getAppendedRows, listSideEffects } = options;
  return {
    ...options,
    name: `${recordType}.${action}`,
    isCreate: false,
    getPath: (recordId) => `${getRecordPath(recordType, recordId)}/${action}`,
    listChanges(recordId, body, context) {
      const previousRecord = getTable(context.records, recordType).get(recordId);
      if (!previousRecord || getAppendedRows(previousRecord).some((row) => row.id === context.commandId)) return [];
      const input = inputSchema.parse(body);
      const record = updateRecord(previousRecord, input, context);
      return [{ recordType, recordId, record }, ...(listSideEffects?.(record, context, input) ?? [])];
    },
  };
}
