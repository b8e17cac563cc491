/** Node decodes GB18030 but cannot encode it, so this inverts the decoder's two-byte range. */
export function encodeGb18030(text) {
  const decoder = new TextDecoder('gb18030');
  const bytesByCharacter = new Map();
  for (let code = 0x8140; code <= 0xfefe; code += 1) {
    const bytes = Buffer.from([code >> 8, code & 0xff]);
    bytesByCharacter.set(decoder.decode(bytes), bytes);
  }
  return Buffer.concat([...text].map((character) => bytesByCharacter.get(character) ?? Buffer.from(character)));
}

export function buildCsv(lines) {
  return Buffer.from(lines.join('\r\n'));
}

export function listPumpLines(count) {
  return ['tag,name,area', ...Array.from({ length: count }, (_, index) => `P-${index},Pump,Unit ${index % 12}`)];
}

/** `content` is bytes or CSV lines. Returns the response body. */
export async function importFile(user, kindWithQuery, content) {
  const bytes = Array.isArray(content) ? buildCsv(content) : await content;
  const response = await user.sendFile(`/imports/${kindWithQuery}`, bytes);
  return { status: response.status, ...response.body };
}

/** Imports a file and returns its errors, such as `3 tag required`. */
export async function listImportErrors(user, kind, content) {
  const { errors } = await importFile(user, kind, content);
  return errors.map(({ rowNumber, column, code }) => `${rowNumber} ${column} ${code}`);
}

export async function listRecords(plant, resource) {
  const { items } = await plant.admin.get(`/${resource}?limit=1000`);
  return items;
}

/** The sorted `[tag, name, area name]` of the plant's equipment. */
export async function listEquipmentRows(plant) {
  const areas = await listRecords(plant, 'areas');
  const equipment = await listRecords(plant, 'equipment');
  return equipment.map(({ tag, name, areaId }) => [tag, name, areas.find(({ id }) => id === areaId).name]).sort();
}
