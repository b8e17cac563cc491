import { listRiskPoints } from '../../risk-points/risk-point-repository';
import type { Table } from '../spreadsheets/table-types';
import { compareTexts } from '../text-order';
import { createLedgerTable, type LedgerRequest } from './ledger-table';

/** The risk point import reads these headers. A list has one item per line of its cell. */
export function createRiskPointLedger(request: LedgerRequest): Table {
  const { t, getAreaName, getEquipmentTag, getUserName } = request;
  return createLedgerTable(request, {
    sheetName: t('exports.ledgers.risk-points'),
    listBatch: listRiskPoints,
    compareRows: (first, second) => second.score - first.score || compareTexts(first.name, second.name),
    columns: [
      { header: t('riskPoints.riskPoint'), width: 40, getCell: (row) => row.name },
      { header: t('areas.area'), width: 20, getCell: (row) => getAreaName(row.areaId) },
      { header: t('riskPoints.likelihood'), width: 13, getCell: (row) => row.likelihood },
      { header: t('riskPoints.severity'), width: 13, getCell: (row) => row.severity },
      { header: t('exports.fields.riskScore'), width: 13, getCell: (row) => row.score },
      { header: t('exports.fields.riskLevel'), width: 13, getCell: (row) => t(`riskPoints.levels.${row.level}`) },
      { header: t('riskPoints.measures'), width: 60, getCell: (row) => row.measures.join('\n') },
      { header: t('equipment.title'), width: 16, getCell: (row) => row.equipmentIds.map(getEquipmentTag).join('\n') },
      { header: t('riskPoints.owner'), width: 16, getCell: (row) => getUserName(row.ownerId) },
    ],
  });
}
