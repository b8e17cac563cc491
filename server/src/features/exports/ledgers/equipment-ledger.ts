import { listEquipment } from '../../equipment/equipment-repository';
import type { Table } from '../spreadsheets/table-types';
import { compareTexts } from '../text-order';
import { createLedgerTable, type LedgerRequest } from './ledger-table';

/** The equipment import reads these headers and status names. */
export function createEquipmentLedger(request: LedgerRequest): Table {
  const { t, getAreaName } = request;
  return createLedgerTable(request, {
    sheetName: t('exports.ledgers.equipment'),
    listBatch: listEquipment,
    compareRows: (first, second) => compareTexts(first.tag, second.tag),
    columns: [
      { header: t('equipment.tag'), width: 18, isText: true, getCell: ({ tag }) => tag },
      { header: t('common.name'), width: 40, getCell: ({ name }) => name },
      { header: t('areas.area'), width: 24, getCell: ({ areaId }) => getAreaName(areaId) },
      { header: t('equipment.status'), width: 16, getCell: ({ status }) => t(`equipment.statuses.${status}`) },
    ],
  });
}
