import { hazardCommands } from '../features/hazards/hazard-commands';
import { notificationCommands } from '../features/notifications/notification-commands';
import { permitCommands } from '../features/permits/permit-commands';
import { roundCommands } from '../features/rounds/round-commands';
import { workOrderCommands } from '../features/work-orders/work-order-commands';
import type { CommandDefinition } from './command-definition';

const commandGroups: Record<string, CommandDefinition>[] = [
  hazardCommands,
  notificationCommands,
  permitCommands,
  roundCommands,
  workOrderCommands,
];

const definitionsByName = new Map(
  commandGroups.flatMap((group) => Object.values(group)).map((definition) => [definition.name, definition]),
);

export function findCommandDefinition(name: string): CommandDefinition | undefined {
  return definitionsByName.get(name);
}
