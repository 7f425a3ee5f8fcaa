/** Decimals in a B record: record.slice(startIndex, endIndex) divided by denominator. */
export interface FractionField {
  startIndex: number;
  endIndex: number;
  denominator: number;
}

/** The fields that hold further decimals of the minutes of latitude (LAD) and longitude (LOD). */
export interface FixExtensions {
  latDigits?: FractionField;
  lonDigits?: FractionField;
}

const EXTENSION_RECORD = /^I\d\d/;
const LAD_DECLARATION = /(\d\d)(\d\d)LAD/;
const LOD_DECLARATION = /(\d\d)(\d\d)LOD/;

function findFractionField(record: string, declaration: RegExp): FractionField | undefined {
  const match = declaration.exec(record);
  if (!match) {
    return undefined;
  }
  const startIndex = Number(match[1]) - 1;
  const endIndex = Number(match[2]);
  return { startIndex, endIndex, denominator: 10 ** (endIndex - startIndex) };
}

/** Parses an I record, which declares the fields that follow the 35 standard bytes of a fix. */
export function parseExtensionRecord(record: string): FixExtensions | undefined {
  if (!EXTENSION_RECORD.test(record)) {
    return undefined;
  }
  return {
    latDigits: findFractionField(record, LAD_DECLARATION),
    lonDigits: findFractionField(record, LOD_DECLARATION),
  };
}
