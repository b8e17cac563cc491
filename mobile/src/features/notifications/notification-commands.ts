import { queuedInputSchema } from '@plant-safety/domain/records/field-schemas';
import { defineUpdateCommand } from '../../sync/command-definition';

export const notificationCommands = {
  markRead: defineUpdateCommand({
    recordType: 'notification',
    action: 'read',
    labelKey: 'notifications.markRead',
    priority: 'silent',
    inputSchema: queuedInputSchema,
    updateRecord: (notification) => ({ ...notification, read: true }),
    getAppendedRows: () => [],
  }),
};
