import {
  resultInputSchema,
  roundSubmissionSchema,
  type Result,
  type Round,
} from '@plant-safety/domain/rounds/round-schema';
import { listPreviousResults, listReadings } from '@plant-safety/domain/rounds/round-status';
import {
  appendResult,
  createResult,
  getCheckpoint,
  submitRound,
  type RoundContext,
} from '@plant-safety/domain/rounds/round-transitions';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { getTable, type RecordTables } from '../../store/record-tables';
import { defineUpdateCommand, type CommandContext } from '../../sync/command-definition';

function getRoundContext(round: Round, context: CommandContext): RoundContext {
  const route = getTable(context.records, 'route').get(round.routeId);
  if (!route) throw new Error(`the working set lacks route ${round.routeId}`);
  return { ...context, route };
}

/** The checkpoint's results in the route's other stored rounds, in time order. */
export function listStoredResults(records: RecordTables, round: Round, checkpoint: Checkpoint): Result[] {
  const otherRounds = [...getTable(records, 'round').values()].filter(
    ({ id, routeId }) => routeId === round.routeId && id !== round.id,
  );
  return listPreviousResults(otherRounds, checkpoint);
}

export const roundCommands = {
  recordResult: defineUpdateCommand({
    recordType: 'round',
    action: 'results',
    labelKey: 'rounds.saveResult',
    inputSchema: resultInputSchema,
    updateRecord(round, input, commandContext) {
      const context = getRoundContext(round, commandContext);
      const checkpoint = getCheckpoint(context.route, input.checkpointId);
      const previousResults =
        checkpoint.kind === 'numeric' ? listStoredResults(commandContext.records, round, checkpoint) : [];
      const previousReadings = listReadings(previousResults, checkpoint.unit).map(({ value }) => value);
      return appendResult(round, createResult(round, input, context, previousReadings));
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
