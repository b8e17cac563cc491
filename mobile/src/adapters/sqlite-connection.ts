import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../services/app-services';

export async function openSqliteDatabase(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    executeScript: (statements) => database.execAsync(statements),
    async runStatement(statement, parameters) {
      await database.runAsync(statement, parameters);
    },
    selectRows: (statement) => database.getAllAsync(statement),
    close: () => database.closeAsync(),
  };
}
