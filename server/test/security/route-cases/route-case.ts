import { ROLES } from '@plant-safety/domain/users/user-schema';

/** A valid request to records in a state in which an allowed actor succeeds. */
export interface PreparedRequest {
  params?: object;
  query?: object;
  body?: object;
  file?: Buffer;
  /** The users who have a part in the record, by actor name, such as `assignee`. */
  participants?: object;
}

export interface RouteCase {
  /** The method and the path pattern. */
  route: string;
  /** The names of the actors who receive 200. */
  allowed: readonly string[];
  prepareRequest?: (plant, server) => PreparedRequest | Promise<PreparedRequest>;
  /** Returns the client with which an allowed actor sends the request. */
  prepareClient?: (user, server) => Promise<object>;
  /** The status for the plant's other members. The default is 403. */
  deniedStatus?: number;
  /** The status for another plant's admin, unless allowed. The default is 404. */
  foreignStatus?: number;
}

export const MEMBERS = ROLES;
export const MANAGERS = ['supervisor', 'ehs', 'admin'];
export const EDITORS = ['ehs', 'admin'];
export const ADMINS = ['admin'];
export const ACCOUNTS = [...MEMBERS, 'foreignAdmin', 'nonMember'];
export const ALL_ACTORS = [...ACCOUNTS, 'deactivated', 'anonymous'];

/** For a request that names no record: another plant's admin succeeds too, within that plant. */
export function allowInOwnPlant(actorNames) {
  return [...actorNames, 'foreignAdmin'];
}

/** Prepares a request to the record that `createRecord` returns. */
export function targetRecord(createRecord, body = undefined) {
  return async (plant) => ({ params: { id: (await createRecord(plant)).id }, body });
}

/** Prepares a request without parameters whose result includes the record that `createRecord` returns. */
export function targetCollection(createRecord, query = undefined) {
  return async (plant) => {
    await createRecord(plant);
    return { query };
  };
}

/** The list and the detail of a resource that every member reads. */
export function listReadCases(path, createRecord): RouteCase[] {
  return [
    { route: `GET ${path}`, allowed: allowInOwnPlant(MEMBERS), prepareRequest: targetCollection(createRecord) },
    { route: `GET ${path}/:id`, allowed: MEMBERS, prepareRequest: targetRecord(createRecord) },
  ];
}

/** The five routes of a configuration resource, which every member reads and only `editors` write. */
export function listConfigurationCases(path, editors, buildInput, update): RouteCase[] {
  const createRecord = async (plant) => plant.admin.post(path, await buildInput(plant));
  return [
    ...listReadCases(path, createRecord),
    { route: `POST ${path}`, allowed: editors, prepareRequest: async (plant) => ({ body: await buildInput(plant) }) },
    { route: `PATCH ${path}/:id`, allowed: editors, prepareRequest: targetRecord(createRecord, update) },
    { route: `POST ${path}/:id/archive`, allowed: editors, prepareRequest: targetRecord(createRecord) },
  ];
}
