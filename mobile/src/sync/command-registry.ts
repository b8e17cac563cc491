import { hazardCommands } from '../features/hazards/hazard-commands';
import { notificationCommands } from '../features/notifications/notification-commands';
import type { CommandDefinition } from './command-definition';

const commandGroups: Record<string, CommandDefinition>[] = [hazardCommands, notificationCommands];

const definitionsByName = new Map(
  commandGroups.flatMap((group) => Object.values(group)).map((definition) => [definition.name, definition]),
);

export function findCommandDefinition(name: string): CommandDefinition | undefined {
  return definitionsByName.get(name);
}
