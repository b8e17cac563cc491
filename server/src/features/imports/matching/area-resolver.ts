import { randomUUID } from 'node:crypto';
import type { Area } from '@plant-safety/domain/areas/area-schema';
import { nameSchema } from '@plant-safety/domain/records/field-schemas';
import type { RequestContext } from '../../../database/transaction-context';
import { listWorkingSetAreas } from '../../areas/area-repository';
import type { ImportRow } from '../tables/import-row';
import { createNameIndex, getMatchKey, isUnarchived } from './name-index';

export type NamedArea = Pick<Area, 'id' | 'name'>;

export interface AreaResolver {
  /** The area that the row names. An unknown name gets a new id and joins `missingAreas`. */
  readArea(row: ImportRow<'area'>): NamedArea | undefined;
  readonly missingAreas: NamedArea[];
}

export async function loadAreaResolver(context: RequestContext): Promise<AreaResolver> {
  const storedAreas = await listWorkingSetAreas(context, null);
  const findAreas = createNameIndex(storedAreas.filter(isUnarchived), ({ name }) => name);
  const missingAreasByKey = new Map<string, NamedArea>();

  function getMissingArea(name: string): NamedArea {
    const key = getMatchKey(name);
    const area = missingAreasByKey.get(key) ?? { id: randomUUID(), name };
    missingAreasByKey.set(key, area);
    return area;
  }

  return {
    readArea(row) {
      const name = row.readRequiredText('area', nameSchema);
      return name === undefined ? undefined : (findAreas(name)[0] ?? getMissingArea(name));
    },
    get missingAreas() {
      return [...missingAreasByKey.values()];
    },
  };
}
