import Papa from 'papaparse';

/** Returns one object per data row, keyed by header. */
export function parseCsv(csv, delimiter = ',') {
  return Papa.parse(csv, {header: true, skipEmptyLines: true, delimiter}).data;
}
