import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';

export function parseCsv(content) {
  return Papa.parse(content.toString(), { delimiter: ',', skipEmptyLines: true }).data;
}

/** The rows of an XLSX ledger, as objects keyed by header. */
export async function getLedger(user, pathWithQuery) {
  const [headers, ...rows] = await readSheet(await user.get(`/exports/${pathWithQuery}`));
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
}
