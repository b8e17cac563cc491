import { gasTestInputSchema } from '@plant-safety/domain/permits/gas-test-schema';
import type { PermitGroup } from '@plant-safety/domain/permits/permit-group';
import { entryInputSchema, permitSuspensionSchema } from '@plant-safety/domain/permits/permit-inputs';
import { recordEntry, recordGasTest } from '@plant-safety/domain/permits/permit-observations';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { suspendPermit } from '@plant-safety/domain/permits/permit-transitions';
import type { RecordChange } from '@plant-safety/domain/sync/sync-protocol';
import { getTable } from '../../store/record-tables';
import { defineUpdateCommand, type CommandContext } from '../../sync/command-definition';

/** The pair as it was before the command. */
function getStoredGroup(permit: Permit, { records }: CommandContext): PermitGroup {
  const table = getTable(records, 'permit');
  const linkedPermit = permit.linkedPermitId ? table.get(permit.linkedPermitId) : null;
  return { permit: table.get(permit.id) ?? permit, linkedPermit: linkedPermit ?? null };
}

function listLinkedChanges({ linkedPermit }: PermitGroup): RecordChange[] {
  return linkedPermit ? [{ recordType: 'permit', recordId: linkedPermit.id, record: linkedPermit }] : [];
}

export const permitCommands = {
  suspend: defineUpdateCommand({
    recordType: 'permit',
    action: 'suspend',
    labelKey: 'permits.actions.suspend',
    priority: 'urgent',
    inputSchema: permitSuspensionSchema,
    updateRecord: (permit, input, context) => suspendPermit(getStoredGroup(permit, context), input, context).permit,
    listSideEffects: (permit, context, input) =>
      listLinkedChanges(suspendPermit(getStoredGroup(permit, context), input, context)),
    getAppendedRows: (permit) => permit.history,
  }),
  recordFailedGasTest: defineUpdateCommand({
    recordType: 'permit',
    action: 'gas-tests',
    labelKey: 'permits.conditions.gasFailed',
    priority: 'urgent',
    inputSchema: gasTestInputSchema,
    updateRecord: (permit, input, context) => recordGasTest(getStoredGroup(permit, context), input, context).permit,
    listSideEffects: (permit, context, input) =>
      listLinkedChanges(recordGasTest(getStoredGroup(permit, context), input, context)),
    getAppendedRows: (permit) => permit.gasTests,
  }),
  recordEntry: defineUpdateCommand({
    recordType: 'permit',
    action: 'entries',
    labelKey: 'permits.entries.title',
    priority: 'urgent',
    inputSchema: entryInputSchema,
    updateRecord: recordEntry,
    getAppendedRows: (permit) => permit.entries,
  }),
};
