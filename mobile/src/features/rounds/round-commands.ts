export const roundCommands = {};
