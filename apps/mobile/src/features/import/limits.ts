export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

/** Per IGC file. Each saved segment has its own copy of the file. */
export const MAX_SEGMENT_COUNT = 100;
/** Above MAX_FLIGHT_COUNT, so that the export of a full logbook can be imported. */
export const MAX_ZIP_ENTRY_COUNT = 25_000;
export const MAX_ZIP_UNPACKED_BYTES = 10 * GIGABYTE;
export const MAX_BACKUP_SIZE_BYTES = 64 * MEGABYTE;
