import path from 'node:path';

export const FILE_DIRECTORY = process.env.FILE_DIRECTORY ?? path.join(__dirname, '../files');
/** The demo password is public, so other devices can connect only when HOST is set. */
export const HOST = process.env.HOST ?? 'localhost';
export const PORT = Number(process.env.PORT ?? 3000);
