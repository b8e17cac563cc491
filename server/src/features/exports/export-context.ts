import type { Instant } from '@plant-safety/domain/time/instant';
import { getTranslator, type Translate } from '@plant-safety/locales/translator';
import type { RequestContext } from '../../database/transaction-context';
import { getPlant } from '../plants/plant-repository';

/** Returns an empty string for a null id. */
type TextLookup = (id: string | null | undefined) => string;

/** Runs `read` in a new transaction. An export takes one for each batch and renders between them. */
export type ReadRunner = <Result>(read: (context: RequestContext) => Promise<Result>) => Promise<Result>;

/** What rendering needs besides the records. It holds no transaction. */
export interface ExportContext {
  plantName: string;
  timeZone: string;
  readerName: string;
  now: Instant;
  /** In the reader's language. */
  t: Translate;
  getUserName: TextLookup;
  getAreaName: TextLookup;
  getEquipmentTag: TextLookup;
  getEquipmentName: TextLookup;
}

function createLookup<Field extends string>(rows: Record<'id' | Field, string>[], field: Field): TextLookup {
  const textsById = new Map<unknown, string>(rows.map((row) => [row.id, row[field]]));
  return (id) => textsById.get(id) ?? '';
}

/** A ledger translates the same few keys in every row. */
function cacheTranslations(translate: Translate): Translate {
  const textsByKey = new Map<string, string>();
  return (key, parameters) => {
    if (parameters) return translate(key, parameters);
    const text = textsByKey.get(key) ?? translate(key);
    textsByKey.set(key, text);
    return text;
  };
}

/** Includes deactivated users and archived areas and equipment, which old records reference. */
export async function loadExportContext({ transaction, plantId, actor, now }: RequestContext): Promise<ExportContext> {
  const plant = await getPlant(transaction, plantId);
  const users = await transaction.selectFrom('users').select(['id', 'name']).execute();
  const areas = await transaction.selectFrom('areas').select(['id', 'name']).execute();
  const equipment = await transaction.selectFrom('equipment').select(['id', 'tag', 'name']).execute();
  return {
    plantName: plant.name,
    timeZone: plant.timeZone,
    readerName: actor.name,
    now,
    t: cacheTranslations(getTranslator(actor.language)),
    getUserName: createLookup(users, 'name'),
    getAreaName: createLookup(areas, 'name'),
    getEquipmentTag: createLookup(equipment, 'tag'),
    getEquipmentName: createLookup(equipment, 'name'),
  };
}
