export const MAX_IGC_SIZE_BYTES = 20 * 1024 * 1024;
export const MIN_FIX_COUNT = 30;
