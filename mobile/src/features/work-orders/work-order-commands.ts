export const workOrderCommands = {};
