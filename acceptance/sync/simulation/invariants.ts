import { isDeepStrictEqual } from 'node:util';
import { getRecordPath, RECORD_TYPES } from '@plant-safety/domain/records/resource-paths';

async function listAllItems(client, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}?limit=1000&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** The id and marker of each row that a command can write. */
async function listServerRows(supervisor) {
  const hazards = await listAllItems(supervisor, '/hazards');
  const workOrders = await listAllItems(supervisor, '/work-orders');
  const rows = [
    ...hazards.flatMap(({ title, history: [report, ...laterEvents] }) => [{ ...report, title }, ...laterEvents]),
    ...workOrders.flatMap(({ history, entries }) => [...history, ...entries]),
    ...(await listAllItems(supervisor, '/results')),
  ];
  return rows.map((row) => ({ id: row.id, marker: JSON.stringify(row).match(/<command \d+>/)?.[0] }));
}

/** Each saved command is on the server exactly once with its photos, or is rejected on its phone for a valid reason. */
async function listCommandViolations(simulation) {
  const rows = await listServerRows(simulation.supervisor);
  const violations = [];
  for (const { id, marker, definition, input, rejectionCodes, phone } of simulation.savedCommands) {
    const addViolation = (description) => violations.push(`${definition.name} ${marker} ${description}`);
    const rowCount = rows.filter((row) => row.id === id || row.marker === marker).length;
    const errorCode = phone.commands.find((command) => command.id === id)?.errorCode;
    simulation.countEvent(errorCode ? `rejected: ${errorCode}` : 'accepted');
    if (errorCode) {
      if (rowCount > 0) addViolation('is both stored and rejected');
      if (!rejectionCodes.includes(errorCode)) addViolation(`has the unexpected errorCode ${errorCode}`);
      continue;
    }
    if (rowCount !== 1) addViolation(`is stored ${rowCount} times`);
    for (const photoUrl of input.photoUrls ?? []) {
      simulation.countEvent('photo');
      const { status } = await simulation.supervisor.sendRequest('GET', photoUrl);
      if (status !== 200) addViolation(`lacks the photo ${photoUrl}`);
    }
  }
  return violations;
}

/** The phone has every record of a new snapshot, and each record on the phone equals the server's. */
async function listConvergenceViolations(phone) {
  const { api } = phone.session;
  const { changes } = await api.requestJson({ path: '/changes' });
  const snapshot = new Map(changes.map(({ recordType, record }) => [getRecordPath(recordType, record.id), record]));
  const phoneRecords = new Map(
    RECORD_TYPES.flatMap((recordType) =>
      phone.listRecords(recordType).map((record) => [getRecordPath(recordType, record.id), record]),
    ),
  );
  const violations = [];
  for (const path of new Set([...snapshot.keys(), ...phoneRecords.keys()])) {
    // A phone keeps an aged record until its next daily snapshot.
    const serverRecord = snapshot.get(path) ?? (await api.requestJson({ path }));
    if (!isDeepStrictEqual(phoneRecords.get(path), serverRecord))
      violations.push(`${path} differs on the phone of user ${phone.user.id}`);
  }
  return violations;
}

export async function listViolations(simulation) {
  const violations = await listCommandViolations(simulation);
  for (const phone of simulation.phones) {
    violations.push(...(await listConvergenceViolations(phone)));
    // The second comparison covers the records that SQLite has stored.
    await phone.restartApp({ ...phone.user, serverUrl: simulation.plant.admin.serverUrl });
    violations.push(...(await listConvergenceViolations(phone)));
  }
  return violations;
}
