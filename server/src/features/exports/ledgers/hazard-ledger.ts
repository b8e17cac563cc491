import { listHazards } from '../../hazards/hazard-repository';
import { findFixEvent, findLastEvent } from '../history-lookup';
import type { Table } from '../spreadsheets/table-types';
import { createLedgerTable, toTimeCell, type LedgerRequest } from './ledger-table';

export function createHazardLedger(request: LedgerRequest): Table {
  const { t, timeZone, getAreaName, getEquipmentTag, getUserName } = request;
  return createLedgerTable(request, {
    sheetName: t('exports.ledgers.hazards'),
    listBatch: listHazards,
    columns: [
      { header: t('exports.fields.number'), width: 12, getCell: (row) => row.number },
      { header: t('hazards.hazard'), width: 40, getCell: (row) => row.title },
      { header: t('hazards.form.grade'), width: 12, getCell: (row) => t(`hazards.grades.${row.grade}`) },
      { header: t('exports.fields.state'), width: 20, getCell: (row) => t(`hazards.states.${row.state}`) },
      { header: t('areas.area'), width: 20, getCell: (row) => getAreaName(row.areaId) },
      { header: t('equipment.title'), width: 14, getCell: (row) => getEquipmentTag(row.equipmentId) },
      { header: t('common.description'), width: 40, getCell: (row) => row.description },
      { header: t('exports.fields.reporter'), width: 16, getCell: (row) => getUserName(row.reporterId) },
      { header: t('exports.fields.reportedAt'), width: 18, getCell: (row) => toTimeCell(row.createdAt, timeZone) },
      { header: t('exports.fields.hazardAssignee'), width: 16, getCell: (row) => getUserName(row.assigneeId) },
      { header: t('hazards.assign.dueAt'), width: 18, getCell: (row) => toTimeCell(row.dueAt, timeZone) },
      { header: t('hazards.detail.interimControl'), width: 30, getCell: (row) => row.interimControl },
      { header: t('exports.fields.clause'), width: 18, getCell: (row) => row.clause },
      { header: t('exports.fields.rectificationMeasures'), width: 30, getCell: (row) => row.rectificationMeasures },
      { header: t('exports.fields.rectificationFunds'), width: 20, getCell: (row) => row.rectificationFunds },
      { header: t('exports.fields.emergencyPlan'), width: 30, getCell: (row) => row.emergencyPlan },
      { header: t('exports.fields.fixNote'), width: 40, getCell: (row) => findFixEvent(row)?.note ?? null },
      { header: t('exports.fields.fixedAt'), width: 18, getCell: (row) => toTimeCell(findFixEvent(row)?.at, timeZone) },
      {
        header: t('exports.fields.verifier'),
        width: 16,
        getCell: (row) => getUserName(findLastEvent(row, 'verified')?.userId),
      },
      { header: t('exports.fields.closedAt'), width: 18, getCell: (row) => toTimeCell(row.closedAt, timeZone) },
    ],
  });
}
