import { hazardCompletionSchema, hazardInputSchema } from '@plant-safety/domain/hazards/hazard-schema';
import { completeHazardFix, reportHazard, startHazardFix } from '@plant-safety/domain/hazards/hazard-transitions';
import { queuedInputSchema } from '@plant-safety/domain/records/field-schemas';
import { defineCreateCommand, defineUpdateCommand } from '../../sync/command-definition';

export const hazardCommands = {
  report: defineCreateCommand({
    recordType: 'hazard',
    labelKey: 'hazards.report',
    inputSchema: hazardInputSchema,
    createRecord: reportHazard,
  }),
  startFix: defineUpdateCommand({
    recordType: 'hazard',
    action: 'start',
    labelKey: 'hazards.fix.start',
    inputSchema: queuedInputSchema,
    updateRecord: startHazardFix,
    getAppendedRows: (hazard) => hazard.history,
  }),
  completeFix: defineUpdateCommand({
    recordType: 'hazard',
    action: 'complete',
    labelKey: 'hazards.fix.finish',
    inputSchema: hazardCompletionSchema,
    updateRecord: completeHazardFix,
    getAppendedRows: (hazard) => hazard.history,
  }),
};
