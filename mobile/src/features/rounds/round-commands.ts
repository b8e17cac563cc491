import { resultInputSchema, roundSubmissionSchema, type Round } from '@plant-safety/domain/rounds/round-schema';
import { listPreviousReadings } from '@plant-safety/domain/rounds/round-status';
import {
  appendResult,
  createResult,
  getCheckpoint,
  submitRound,
  type RoundContext,
} from '@plant-safety/domain/rounds/round-transitions';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import type { Instant } from '@plant-safety/domain/time/instant';
import { getTable, type RecordTables } from '../../store/record-tables';
import { defineUpdateCommand, type CommandContext } from '../../sync/command-definition';

function getRoundContext(round: Round, context: CommandContext): RoundContext {
  const route = getTable(context.records, 'route').get(round.routeId);
  if (!route) throw new Error(`the working set lacks route ${round.routeId}`);
  return { ...context, route };
}

export function listStoredReadings(
  records: RecordTables,
  round: Round,
  checkpoint: Checkpoint,
): { at: Instant; value: number }[] {
  if (checkpoint.kind !== 'numeric') return [];
  const otherRounds = [...getTable(records, 'round').values()].filter(
    ({ id, routeId }) => routeId === round.routeId && id !== round.id,
  );
  return listPreviousReadings(otherRounds, checkpoint);
}

export const roundCommands = {
  recordResult: defineUpdateCommand({
    recordType: 'round',
    action: 'results',
    labelKey: 'rounds.saveResult',
    inputSchema: resultInputSchema,
    updateRecord(round, input, commandContext) {
      const context = getRoundContext(round, commandContext);
      const readings = listStoredReadings(
        commandContext.records,
        round,
        getCheckpoint(context.route, input.checkpointId),
      );
      return appendResult(
        round,
        createResult(
          round,
          input,
          context,
          readings.map(({ value }) => value),
        ),
      );
    },
    getAppendedRows: (round) => round.results,
  }),
  submit: defineUpdateCommand({
    recordType: 'round',
    action: 'submit',
    labelKey: 'rounds.submit',
    inputSchema: roundSubmissionSchema,
    updateRecord: (round, input, context) => submitRound(round, input, getRoundContext(round, context)),
    // Applying a submission twice changes nothing.
    getAppendedRows: () => [],
  }),
};
