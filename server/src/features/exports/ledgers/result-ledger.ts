import type { Result } from '@plant-safety/domain/rounds/round-schema';
import type { MessageKey } from '@plant-safety/locales/translator';
import { listResultBatch } from '../export-repository';
import type { Table } from '../spreadsheets/table-types';
import { createLedgerTable, toTimeCell, type LedgerRequest } from './ledger-table';

function getOutcomeKey({ value, abnormal, drifting }: Result): MessageKey {
  if (value === null) return 'rounds.result.skipped';
  if (abnormal) return 'rounds.result.abnormal';
  return drifting ? 'rounds.result.drifting' : 'rounds.result.normal';
}

export function createResultLedger(request: LedgerRequest): Table {
  const { t, timeZone, getAreaName, getEquipmentTag, getUserName } = request;
  const formatBoolean = (value: boolean): string => t(value ? 'exports.yes' : 'exports.no');
  return createLedgerTable(request, {
    sheetName: t('exports.ledgers.results'),
    listBatch: listResultBatch,
    columns: [
      { header: t('exports.fields.time'), width: 18, getCell: (row) => toTimeCell(row.at, timeZone) },
      { header: t('areas.area'), width: 20, getCell: (row) => getAreaName(row.areaId) },
      { header: t('routes.route'), width: 26, getCell: (row) => row.routeName },
      { header: t('exports.fields.checkpoint'), width: 32, getCell: (row) => row.checkpointName },
      { header: t('equipment.title'), width: 14, getCell: (row) => getEquipmentTag(row.equipmentId) },
      { header: t('exports.fields.result'), width: 14, getCell: (row) => t(getOutcomeKey(row)) },
      {
        header: t('routes.checkpoint.kinds.numeric'),
        width: 12,
        getCell: ({ value }) => (typeof value === 'number' ? value : null),
      },
      { header: t('routes.checkpoint.unit'), width: 10, getCell: (row) => row.unit },
      { header: t('routes.checkpoint.min'), width: 10, getCell: (row) => row.min },
      { header: t('routes.checkpoint.max'), width: 10, getCell: (row) => row.max },
      { header: t('exports.fields.inspector'), width: 16, getCell: (row) => getUserName(row.userId) },
      { header: t('exports.fields.scanned'), width: 12, getCell: (row) => formatBoolean(row.scanned) },
      { header: t('exports.fields.corrected'), width: 17, getCell: (row) => formatBoolean(row.isCorrected) },
      { header: t('exports.fields.skipReason'), width: 22, getCell: (row) => row.skipReason },
      { header: t('common.note'), width: 32, getCell: (row) => row.note },
    ],
  });
}
