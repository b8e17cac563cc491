import { pino } from 'pino';

/** For tests that cause server errors on purpose. */
export const SILENT_LOGGER = pino({ level: 'silent' });
