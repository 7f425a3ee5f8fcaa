import Papa from 'papaparse';

import { addRecord, SiteFileError, type SiteFile, type SiteRecord } from './siteFile';

const DELIMITERS = [',', ';', '\t', '|'];
// A spreadsheet may have a title above the header.
const HEADER_SEARCH_ROW_COUNT = 20;

const COLUMN_NAMES: Record<keyof SiteRecord, RegExp> = {
  name: /^name$/,
  lat: /^lat(itude)?$/,
  lon: /^(lng|lon|long|longitude)$/,
  altM: /^(alt|altitude|elevation)m?$/,
  windDirs: /^wind(dirs?|directions?)$/,
  notes: /^notes$/,
  attribution: /^attribution$/,
};

function normalizeColumnName(cell: string): string {
  return cell.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findColumnIndex(header: string[], columnName: RegExp): number {
  const cells = header.filter((cell) => columnName.test(normalizeColumnName(cell)));
  if (cells.length > 1) {
    throw new SiteFileError(`The columns ${cells.join(' and ')} hold the same field; keep one`);
  }
  return header.indexOf(cells[0]);
}

function isHeader(row: string[]): boolean {
  const names = row.map(normalizeColumnName);
  const { name, lat, lon } = COLUMN_NAMES;
  return [name, lat, lon].every((columnName) => names.some((cell) => columnName.test(cell)));
}

function parseRows(text: string): string[][] {
  const delimiter = DELIMITERS.find((candidate) => {
    const options = { delimiter: candidate, preview: HEADER_SEARCH_ROW_COUNT };
    return Papa.parse<string[]>(text, options).data.some(isHeader);
  });
  if (!delimiter) {
    throw new SiteFileError(
      'Expected GeoJSON, or a CSV header row with the columns name, lat and lon',
    );
  }
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    transform: (cell) => cell.trim(),
  });
  if (errors.length > 0) {
    // A stray quote swallows the rows that follow it, so no later row can be trusted.
    throw new SiteFileError(`Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  }
  return data;
}

function createRecordReader(header: string[]): (row: string[]) => SiteRecord {
  const indexByField = Object.fromEntries(
    Object.entries(COLUMN_NAMES).map(([field, name]) => [field, findColumnIndex(header, name)]),
  );
  return (row) => {
    if (row.slice(header.length).some(Boolean)) {
      throw new SiteFileError(
        `expected ${header.length} cells, found ${row.length}; quote a cell that holds the delimiter`,
      );
    }
    const getCell = (field: keyof SiteRecord): string => row[indexByField[field]] ?? '';
    return {
      name: getCell('name'),
      lat: getCell('lat'),
      lon: getCell('lon'),
      altM: getCell('altM'),
      windDirs: getCell('windDirs'),
      notes: getCell('notes'),
      attribution: getCell('attribution'),
    };
  };
}

/** Rows are numbered as a spreadsheet shows them. */
export function parseSiteCsv(text: string): SiteFile {
  const rows = parseRows(text.replace(/\r\n?/g, '\n'));
  const headerIndex = rows.findIndex(isHeader);
  const readRecord = createRecordReader(rows[headerIndex]);
  const nameIndex = findColumnIndex(rows[headerIndex], COLUMN_NAMES.name);
  const file: SiteFile = { sites: [], rejections: [] };
  for (const [rowIndex, row] of rows.entries()) {
    if (rowIndex > headerIndex && row.some(Boolean) && !isHeader(row)) {
      const location = `Row ${rowIndex + 1} ${JSON.stringify(row[nameIndex] ?? '')}`;
      addRecord(file, location, () => readRecord(row));
    }
  }
  return file;
}
