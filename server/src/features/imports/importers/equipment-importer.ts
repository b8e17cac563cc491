import { randomUUID } from 'node:crypto';
import { EQUIPMENT_STATUSES, equipmentSchema, type Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import { createEquipment, reviseEquipment } from '@plant-safety/domain/equipment/equipment-transitions';
import { keepsEquipmentUnderRepair } from '@plant-safety/domain/work-orders/equipment-repair-status';
import { listWorkingSetEquipment } from '../../equipment/equipment-repository';
import { listWorkingSetWorkOrders } from '../../work-orders/work-order-repository';
import { mapInBatches } from '../batch-iterator';
import { upsertEquipment } from '../record-writers';
import { createNameIndex, getMatchKey, isUnarchived } from '../matching/name-index';
import { createChoiceParser, listTranslations } from '../tables/cell-parsers';
import type { ImportColumns } from '../tables/header-matcher';
import type { ImportRow } from '../tables/import-row';
import { createDuplicateCheck } from '../tables/row-groups';
import { createPlan, getAction, type PlannedRecord } from './import-plan';
import type { ImportContext, Importer, ImportPlan } from './importer-types';
import { AREA_COLUMN, TAG_HEADERS } from './shared-columns';

const COLUMNS = {
  tag: { getHeader: (t) => t('equipment.tag'), aliases: TAG_HEADERS, isRequired: true },
  name: { getHeader: (t) => t('common.name'), aliases: ['Equipment name', '设备名称'], isRequired: true },
  area: AREA_COLUMN,
  status: { getHeader: (t) => t('equipment.status'), aliases: ['Equipment status', '设备状态', '运行状态'] },
} satisfies ImportColumns;

type Column = keyof typeof COLUMNS;

const STATUS_ALIASES = {
  running: ['In service', '运行', '在用'],
  stopped: ['Standby', '停机', '停用', '停运', '备用'],
  under_repair: ['维修', '检修', '检修中'],
};
/** Excel saves a long number in this form, without its last digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

const parseStatus = createChoiceParser(EQUIPMENT_STATUSES, (status) => [
  ...listTranslations((t) => t(`equipment.statuses.${status}`)),
  ...STATUS_ALIASES[status],
]);

async function planImport(context: ImportContext, rows: ImportRow<Column>[]): Promise<ImportPlan> {
  const { transaction, areas } = context;
  const storedEquipment = await listWorkingSetEquipment(context, null);
  const startedOrders = (await listWorkingSetWorkOrders(context, null)).filter(keepsEquipmentUnderRepair);
  const idsUnderRepair = new Set(startedOrders.map(({ equipmentId }) => equipmentId));
  const findEquipment = createNameIndex(storedEquipment.filter(isUnarchived), ({ tag }) => tag);
  const checkDuplicate = createDuplicateCheck<Column>('tag');

  function planRow(row: ImportRow<Column>): PlannedRecord<Equipment> | undefined {
    const tag = row.readRequiredText('tag', equipmentSchema.shape.tag);
    const name = row.readRequiredText('name', equipmentSchema.shape.name);
    const area = areas.readArea(row);
    const status = row.readValue('status', parseStatus, 'invalid_status');
    if (!tag) return undefined;

    const [stored] = findEquipment(tag);
    if (!stored && SCIENTIFIC_NOTATION_PATTERN.test(tag)) row.addError('tag', 'converted_cell');
    checkDuplicate(row, stored?.id ?? getMatchKey(tag));
    const isUnderRepair = stored && idsUnderRepair.has(stored.id);
    if (isUnderRepair && status && status !== 'under_repair') row.addError('status', 'equipment_under_repair');
    if (!name || !area) return undefined;

    const fields = { name, areaId: area.id, status: status ?? stored?.status ?? 'running' };
    const record = stored
      ? reviseEquipment(stored, fields)
      : createEquipment({ id: randomUUID(), tag, ...fields }, context);
    return { record, change: { action: getAction(stored, fields), name, tag: record.tag, areaName: area.name } };
  }

  return createPlan(await mapInBatches(rows, planRow), (equipment) => upsertEquipment(transaction, equipment));
}

export const equipmentImporter: Importer<Column> = {
  table: 'equipment',
  columns: COLUMNS,
  planImport,
  listExampleRows: (t) => [
    {
      tag: t('imports.examples.tag'),
      name: t('imports.examples.equipment'),
      area: t('imports.examples.area'),
      status: t('equipment.statuses.running'),
    },
  ],
};
