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

/** Inserts the equipment P-1 to P-`count` with one creation time, as an import does. Returns the tags. */
export async function insertPumps(server, plant, count) {
  const tags = Array.from({ length: count }, (_, index) => `P-${index + 1}`);
  await server.queryDatabase(
    `insert into equipment (plant_id, id, area_id, tag, name, status, version, created_at)
     select $1, gen_random_uuid(), $2, tag, 'Pump', 'running', 1, '2027-01-01' from unnest($3::text[]) as tag`,
    [plant.id, plant.area.id, tags],
  );
  return tags;
}
