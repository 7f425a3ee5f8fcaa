/** The JSON file of an export. The import screen recognises an export by it. */
export const BACKUP_FILE_NAME = 'flight-logger.json';
export const BACKUP_FORMAT_VERSION = 1;
