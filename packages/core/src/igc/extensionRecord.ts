/** The indices of a field in a B record, as taken by String.slice. */
export interface FieldRange {
  startIndex: number;
  endIndex: number;
}

/** The fields that hold further decimals of the minutes of latitude (LAD) and longitude (LOD). */
export interface FixExtensions {
  latDigits?: FieldRange;
  lonDigits?: FieldRange;
}

const EXTENSION_RECORD = /^I\d\d/;
const LAD_DECLARATION = /(\d\d)(\d\d)LAD/;
const LOD_DECLARATION = /(\d\d)(\d\d)LOD/;

function findFieldRange(record: string, declaration: RegExp): FieldRange | undefined {
  const match = declaration.exec(record);
  return match ? { startIndex: Number(match[1]) - 1, endIndex: Number(match[2]) } : undefined;
}

/** Parses an I record, which declares the fields that follow the 35 standard bytes of a fix. */
export function parseExtensionRecord(record: string): FixExtensions | undefined {
  if (!EXTENSION_RECORD.test(record)) {
    return undefined;
  }
  return {
    latDigits: findFieldRange(record, LAD_DECLARATION),
    lonDigits: findFieldRange(record, LOD_DECLARATION),
  };
}
