export const permitCommands = {};
