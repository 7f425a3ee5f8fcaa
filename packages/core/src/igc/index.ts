export { formatIgc, formatIgcFix, formatIgcHeader, roundToIgcPrecision } from './formatIgc';
export { getGeoidHeightM } from './geoid';
export { findGliderType, type IgcHeader } from './headerRecords';
export { IgcParseError, type IgcParseErrorCode } from './igcParseError';
export { MAX_IGC_SIZE_BYTES, MIN_FIX_COUNT } from './limits';
export { parseIgc, validateIgcSize, type IgcFile, type IgcWarning } from './parseIgc';
